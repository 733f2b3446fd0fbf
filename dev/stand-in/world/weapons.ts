import { createUuid } from '../utils/random';
import { MELEE_WEAPON_ID } from './ids';
import type { Text } from './text';

const DEFINITIONS: [category: string, shape: string, name: Text][] = [
  ['Rifle', 'rifle', 'Rifle|Senapan|Fusil|Fuzil|ライフル|ไรเฟิล'],
  [
    'Sniper',
    'sniper',
    'Sniper|Runduk|Francotirador|Fuzil de Precisão|スナイパー|สไนเปอร์',
  ],
  [
    'Sidearm',
    'revolver',
    'Revolver|Pistol Putar|Revólver|Revólver|リボルバー|ปืนลูกโม่',
  ],
  [
    'Shotgun',
    'shotgun',
    'Shotgun|Senapan Gentel|Escopeta|Espingarda|ショットガン|ปืนลูกซอง',
  ],
  [
    'SMG',
    'smg',
    'SMG|Mitraliur|Subfusil|Submetralhadora|サブマシンガン|ปืนกลมือ',
  ],
  ['Melee', 'knife', 'Knife|Pisau|Cuchillo|Faca|ナイフ|มีด'],
  ['Sidearm', 'pistol', 'Pistol|Pistol|Pistola|Pistola|ピストル|ปืนพก'],
  ['Sidearm', 'pistol', 'Wasp|Tawon|Avispa|Vespa|ワスプ|ตัวต่อ'],
  ['Sidearm', 'pistol', 'Cricket|Jangkrik|Grillo|Grilo|クリケット|จิ้งหรีด'],
  ['Sidearm', 'pistol', 'Moth|Ngengat|Polilla|Mariposa|モス|มอธ'],
  ['Sidearm', 'revolver', 'Beetle|Kumbang|Escarabajo|Besouro|ビートル|ด้วง'],
  ['SMG', 'smg', 'Swift|Walet|Vencejo|Andorinhão|スウィフト|นกแอ่น'],
  ['Shotgun', 'shotgun', 'Boar|Celeng|Jabalí|Javali|ボア|หมูป่า'],
  ['Rifle', 'rifle', 'Carbine|Karabin|Carabina|Carabina|カービン|คาร์บิน'],
  ['Rifle', 'rifle', 'Lynx|Kucing Hutan|Lince|Lince|リンクス|ลิงซ์'],
  ['Rifle', 'rifle', 'Jackal|Jakal|Chacal|Chacal|ジャッカル|หมาใน'],
  ['Rifle', 'rifle', 'Otter|Berang-berang|Nutria|Lontra|オッター|นาก'],
  ['Sniper', 'sniper', 'Heron|Bangau|Garza|Garça|ヘロン|นกกระสา'],
  ['Sniper', 'sniper', 'Falcon|Alap-alap|Halcón|Falcão|ファルコン|เหยี่ยว'],
  ['Heavy', 'rifle', 'Bison|Banteng|Bisonte|Bisão|バイソン|กระทิง'],
  ['Heavy', 'shotgun', 'Rhino|Badak|Rinoceronte|Rinoceronte|ライノ|แรด'],
];

export const WEAPONS = DEFINITIONS.map(([category, shape, name], index) => {
  const isMelee = category === 'Melee';
  return {
    id: isMelee ? MELEE_WEAPON_ID : createUuid('weapon', index),
    name,
    category,
    shape,
    isMelee,
  };
});

export type Weapon = (typeof WEAPONS)[number];
