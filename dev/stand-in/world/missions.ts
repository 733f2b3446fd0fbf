import { createUuid } from '../utils/random';
import { formatText, type Text } from './text';

const DEFINITIONS: [target: number, progress: number, template: Text][] = [
  [
    50,
    38,
    'Get {0} headshots|Dapatkan {0} tembakan kepala|Consigue {0} disparos a la cabeza|Acerte {0} tiros na cabeça|ヘッドショットを{0}回決める|ยิงเข้าหัว {0} ครั้ง',
  ],
  [
    25,
    9,
    'Use {0} ultimates|Gunakan {0} ultimate|Usa {0} definitivas|Use {0} ultimates|アルティメットを{0}回使う|ใช้อัลติเมต {0} ครั้ง',
  ],
  [
    100,
    100,
    'Play {0} rounds|Mainkan {0} ronde|Juega {0} rondas|Jogue {0} rodadas|{0}ラウンドをプレイする|เล่น {0} รอบ',
  ],
];

export const MISSIONS = DEFINITIONS.map(
  ([target, progress, template], index) => ({
    id: createUuid('mission', index),
    objectiveId: createUuid('objective', index),
    title: formatText(template, target),
    directive: formatText(template, '{Num}'),
    target,
    progress,
    xp: 14_400,
  }),
);
