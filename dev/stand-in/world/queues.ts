import type { Text } from './text';

export const GAME_MODES = {
  Bomb: 'Standard|Standar|Estándar|Padrão|スタンダード|มาตรฐาน',
  Swiftplay:
    'Swiftplay|Main Cepat|Modo rápido|Frenético|スイフトプレイ|สวิฟต์เพลย์',
  QuickBomb:
    'Spike Rush|Serbu Spike|Fiebre de la Spike|Disputa da Spike|スパイクラッシュ|สไปก์รัช',
  Deathmatch:
    'Deathmatch|Laga Maut|Combate a muerte|Mata-Mata|デスマッチ|เดธแมตช์',
  HURM: 'Team Deathmatch|Laga Maut Tim|Combate a muerte por equipos|Mata-Mata em Equipe|チームデスマッチ|ทีมเดธแมตช์',
  GunGame:
    'Escalation|Eskalasi|Carrera armamentística|Disparada|エスカレーション|เอสคาเลชัน',
};

type Queue = {
  name: Text;
  mode: keyof typeof GAME_MODES;
  pointsToWin: number;
  hasRounds: boolean;
};

export const QUEUES = {
  competitive: {
    name: 'Competitive|Kompetitif|Competitivo|Competitivo|コンペティティブ|แข่งขันจัดอันดับ',
    mode: 'Bomb',
    pointsToWin: 13,
    hasRounds: true,
  },
  unrated: {
    name: 'Unrated|Tanpa Peringkat|No competitivo|Sem Classificação|アンレート|ไม่จัดอันดับ',
    mode: 'Bomb',
    pointsToWin: 13,
    hasRounds: true,
  },
  premier: {
    name: 'Premier|Premier|Premier|Premier|プレミア|พรีเมียร์',
    mode: 'Bomb',
    pointsToWin: 13,
    hasRounds: true,
  },
  swiftplay: {
    name: GAME_MODES.Swiftplay,
    mode: 'Swiftplay',
    pointsToWin: 5,
    hasRounds: true,
  },
  spikerush: {
    name: GAME_MODES.QuickBomb,
    mode: 'QuickBomb',
    pointsToWin: 4,
    hasRounds: true,
  },
  deathmatch: {
    name: GAME_MODES.Deathmatch,
    mode: 'Deathmatch',
    pointsToWin: 40,
    hasRounds: false,
  },
  hurm: {
    name: GAME_MODES.HURM,
    mode: 'HURM',
    pointsToWin: 100,
    hasRounds: false,
  },
  ggteam: {
    name: GAME_MODES.GunGame,
    mode: 'GunGame',
    pointsToWin: 12,
    hasRounds: false,
  },
} satisfies Record<string, Queue>;

export type QueueId = keyof typeof QUEUES;

export const getModePath = (queueId: QueueId) => {
  const { mode } = QUEUES[queueId];
  return `/Game/GameModes/${mode}/${mode}GameMode.${mode}GameMode_C`;
};
