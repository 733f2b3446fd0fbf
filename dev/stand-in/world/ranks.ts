import { PALETTES } from './palettes';
import { formatText, type Text } from './text';
import type { Palette } from './types';

export const LOWEST_TIER = 3;
export const IMMORTAL_TIER = 24;

/** From Immortal on, RR accumulates and these thresholds decide the tier. */
export const TOP_TIER_THRESHOLDS = [
  { tier: 27, rr: 450 },
  { tier: 26, rr: 200 },
  { tier: 25, rr: 90 },
  { tier: 24, rr: 0 },
];

type Division = [name: Text, palette: Palette, tierCount: number];

const ASCENDANT: Division = [
  'ASCENDANT|ASENDEN|ASCENDENTE|ASCENDENTE|アセンダント|แอสเซนแดนต์',
  PALETTES.green,
  3,
];

const DIVISIONS: Division[] = [
  [
    'UNRANKED|TANPA PERINGKAT|SIN RANGO|SEM RANQUE|ランクなし|ไม่มีแรงก์',
    PALETTES.steel,
    1,
  ],
  ['Unused', PALETTES.steel, 2],
  ['IRON|BESI|HIERRO|FERRO|アイアン|ไอรอน', PALETTES.steel, 3],
  ['BRONZE|PERUNGGU|BRONCE|BRONZE|ブロンズ|บรอนซ์', PALETTES.bronze, 3],
  ['SILVER|PERAK|PLATA|PRATA|シルバー|ซิลเวอร์', PALETTES.white, 3],
  ['GOLD|EMAS|ORO|OURO|ゴールド|โกลด์', PALETTES.gold, 3],
  ['PLATINUM|PLATINA|PLATINO|PLATINA|プラチナ|แพลทินัม', PALETTES.cyan, 3],
  ['DIAMOND|BERLIAN|DIAMANTE|DIAMANTE|ダイヤモンド|ไดมอนด์', PALETTES.violet, 3],
  ASCENDANT,
  ['IMMORTAL|ABADI|INMORTAL|IMORTAL|イモータル|อิมมอร์ทัล', PALETTES.red, 3],
  ['RADIANT|RADIAN|RADIANTE|RADIANTE|レディアント|เรเดียนต์', PALETTES.gold, 1],
];

const createRanks = (divisions: Division[]) =>
  divisions.flatMap(([divisionName, palette, tierCount]) =>
    Array.from({ length: tierCount }, (_, index) => ({
      divisionName,
      name:
        tierCount === 1
          ? divisionName
          : formatText(
              '{0} {1}|{0} {1}|{0} {1}|{0} {1}|{0}{1}|{0} {1}',
              divisionName,
              index + 1,
            ),
      artwork: {
        shape: 'rank-badge',
        palette,
        pipCount: tierCount === 1 ? 0 : index + 1,
      },
    })),
  );

/** Indexed by tier. */
export const RANKS = createRanks(DIVISIONS);

/** The table before June 2022, in which tier 21 is Immortal. */
export const LEGACY_RANKS = createRanks(
  DIVISIONS.filter(division => division !== ASCENDANT),
);

export type Rating = { tier: number; rr: number };

/** A rating on one linear scale, at 100 points per tier. */
export const toRatingPoints = ({ tier, rr }: Rating) =>
  Math.min(tier, IMMORTAL_TIER) * 100 + rr;

export const fromRatingPoints = (points: number): Rating => {
  const rr = points - IMMORTAL_TIER * 100;
  const topTier = TOP_TIER_THRESHOLDS.find(threshold => rr >= threshold.rr);
  const clampedPoints = Math.max(points, LOWEST_TIER * 100);
  return topTier
    ? { tier: topTier.tier, rr }
    : { tier: Math.floor(clampedPoints / 100), rr: clampedPoints % 100 };
};
