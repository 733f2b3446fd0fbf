import { getCyclic } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { MODIFIERS, NOUNS } from './accessoryWords';
import { AGENT_SHAPES, ALL_PALETTES, SKIN_TONES } from './palettes';
import { formatText, type Text } from './text';

const STARTER_COUNT = 5;

const NAMES: Text[] = [
  'Vesper|Senja|Véspero|Vésper|ヴェスパー|เวสเปอร์',
  'Petal|Kelopak|Pétalo|Pétala|ペタル|เพทัล',
  'Flint|Batu Api|Pedernal|Sílex|フリント|ฟลินต์',
  'Rime|Embun|Escarcha|Geada|ライム|ไรม์',
  'Thicket|Belukar|Maleza|Mata|シケット|ทิกเก็ต',
  'Glint|Kilau|Destello|Brilho|グリント|กลินต์',
  'Ashen|Kelabu|Cenizo|Cinzento|アッシェン|แอชเชน',
  'Sonar|Gaung|Sónar|Radar|ソナー|โซนาร์',
  'Dusk|Petang|Ocaso|Poente|ダスク|ดัสก์',
  'Sorrel|Rosela|Alazán|Alazão|ソレル|ซอร์เรล',
  'Rivet|Paku|Remache|Rebite|リベット|ริเว็ต',
  'Dune|Gumuk|Médano|Duna|デューン|ดูน',
  'Quill|Pena|Pluma|Pluminha|クイル|ควิลล์',
  'Coral|Karang|Arrecife|Recife|コーラル|คอรัล',
  'Wick|Sumbu|Mecha|Pavio|ウィック|วิก',
  'Brook|Kali|Arroyo|Riacho|ブルック|บรูก',
  'Nettle|Jelatang|Ortiga|Urtiga|ネトル|เนตเทิล',
  'Amber|Ambar|Ámbar|Âmbar|アンバー|แอมเบอร์',
  'Chalk|Kapur|Tiza|Giz|チョーク|ชอล์ก',
  'Drizzle|Gerimis|Llovizna|Garoa|ドリズル|ดริซเซิล',
  'Rook|Gagak|Grajo|Gralha|ルーク|รุก',
  'Garnet|Delima|Granate|Granada|ガーネット|การ์เน็ต',
  'Latch|Gerendel|Cerrojo|Trinco|ラッチ|แลตช์',
  'Acorn|Biji|Bellota|Bolota|エイコーン|เอคอร์น',
];

const ROLE_TEXTS: [name: Text, description: Text][] = [
  [
    'Duelist|Duelis|Duelista|Duelista|デュエリスト|ดูเอลลิสต์',
    'Takes the first fight.|Membuka pertarungan.|Busca el primer duelo.|Busca o primeiro duelo.|最初の撃ち合いを担う。|เปิดฉากการปะทะ',
  ],
  [
    'Controller|Pengendali|Controlador|Controlador|コントローラー|คอนโทรลเลอร์',
    'Cuts off sight lines.|Menutup garis pandang.|Corta las líneas de visión.|Corta as linhas de visão.|射線を遮る。|ตัดแนวการมองเห็น',
  ],
  [
    'Initiator|Inisiator|Iniciador|Iniciador|イニシエーター|อินิชิเอเตอร์',
    'Finds the enemy first.|Menemukan musuh lebih dulu.|Encuentra antes al enemigo.|Encontra o inimigo primeiro.|敵を先に見つける。|ค้นหาศัตรูก่อนใคร',
  ],
  [
    'Sentinel|Penjaga|Centinela|Sentinela|センチネル|เซนทิเนล',
    'Guards the flank.|Menjaga sisi tim.|Vigila los flancos.|Vigia os flancos.|裏取りを防ぐ。|ระวังด้านข้างให้ทีม',
  ],
];

const ROLES = ROLE_TEXTS.map(([name, description], index) => ({
  id: createUuid('role', index),
  name,
  description,
}));

const ABILITY_DESCRIPTIONS: Record<string, Text> = {
  Ability1:
    'THROW {0} to blind every player who looks at it.|LEMPAR {0} untuk membutakan pemain yang melihatnya.|LANZA {0} para cegar a quien lo mire.|LANCE {0} para cegar quem olhar.|{0}を投げ、見たプレイヤーの視界を奪う。|ขว้าง{0}เพื่อทำให้ผู้ที่มองตาพร่า',
  Ability2:
    'PLACE {0} to block vision for twelve seconds.|PASANG {0} untuk menutup pandangan selama dua belas detik.|COLOCA {0} para bloquear la visión doce segundos.|POSICIONE {0} para bloquear a visão por doze segundos.|{0}を設置し、12秒間視界を遮る。|วาง{0}เพื่อบังสายตาสิบสองวินาที',
  Grenade:
    'FIRE {0} to slow enemies where it lands.|TEMBAKKAN {0} untuk memperlambat musuh.|DISPARA {0} para ralentizar a los enemigos.|DISPARE {0} para desacelerar os inimigos.|{0}を放ち、着弾点の敵を減速させる。|ยิง{0}เพื่อทำให้ศัตรูช้าลง',
  Ultimate:
    'UNLEASH {0} to reveal every enemy on the map.|LEPASKAN {0} untuk mengungkap semua musuh.|DESATA {0} para revelar a todos los enemigos.|LIBERE {0} para revelar todos os inimigos.|{0}を解き放ち、すべての敵の位置を暴く。|ปลดปล่อย{0}เพื่อเผยตำแหน่งศัตรูทั้งหมด',
  Passive:
    '{0} softens every fall.|{0} meredam setiap jatuh.|{0} amortigua las caídas.|{0} amortece as quedas.|{0}が落下の衝撃を和らげる。|{0}ช่วยลดแรงกระแทกเมื่อตก',
};

const BIOGRAPHY =
  '{0} reads a round before it starts, and is already standing where it will be decided.|{0} membaca ronde sebelum dimulai dan selalu berada di titik penentu.|{0} lee la ronda antes de que empiece y espera donde se decidirá.|{0} lê a rodada antes de começar e espera onde ela será decidida.|{0}は開始前にラウンドを読み、勝負の場所で待ち構える。|{0}อ่านเกมออกก่อนเริ่มรอบ และรออยู่ตรงจุดตัดสินเสมอ';

const createAbilities = (agentIndex: number) => {
  const hasPassive = agentIndex % 5 === 4;
  const abilities = Object.entries(ABILITY_DESCRIPTIONS)
    .filter(([slot]) => slot !== 'Passive' || hasPassive)
    .map(([slot, description], slotIndex) => {
      const name = formatText(
        '{0} {1}|{1} {0}|{1} {0}|{1} {0}|{0}{1}|{1}{0}',
        getCyclic(MODIFIERS, agentIndex + 13),
        getCyclic(NOUNS, agentIndex + 11 + slotIndex * 2),
      );
      return { slot, name, description: formatText(description, name) };
    });
  // The real catalogue lists slots in no fixed order.
  return createRandom('abilities', agentIndex).pickMany(abilities);
};

export const AGENTS = NAMES.map((name, index) => {
  const id = createUuid('agent', index);
  const paletteCycle = Math.floor(index / ALL_PALETTES.length);
  return {
    kind: 'agent' as const,
    id,
    grantId: id,
    name,
    description: formatText(BIOGRAPHY, name),
    role: getCyclic(ROLES, index),
    isStarter: index < STARTER_COUNT,
    abilities: createAbilities(index),
    artwork: {
      shape: getCyclic(AGENT_SHAPES, index + paletteCycle),
      palette: getCyclic(ALL_PALETTES, index),
      skinTone: getCyclic(SKIN_TONES, index + paletteCycle),
    },
  };
});

export type Agent = (typeof AGENTS)[number];
