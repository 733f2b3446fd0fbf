export const UNRANKED_TIER = 0;
export const LOWEST_TIER = 3;
/** From this tier on, RR accumulates instead of resetting at each promotion. */
export const IMMORTAL_TIER = 24;
export const RADIANT_TIER = 27;
export const RR_PER_TIER = 100;

const ASCENDANT_TIER = 21;
const TIERS_PER_DIVISION = 3;

const DIVISIONS = [
  'iron',
  'bronze',
  'silver',
  'gold',
  'platinum',
  'diamond',
  'ascendant',
  'immortal',
] as const;

/** The closed beta and episodes 1 to 4, which had no Ascendant: 21 was Immortal and 24 Radiant. */
const LEGACY_ACT_IDS = new Set([
  '0df5adb9-4dcb-6899-1306-3e9860661dd3',
  '3f61c772-4560-cd3f-5d3f-a7ab5abda6b3',
  '0530b9c4-4980-f2ee-df5d-09864cd00542',
  '46ea6166-4573-1128-9cea-60a15640059b',
  '97b6e739-44cc-ffa7-49ad-398ba502ceb0',
  'ab57ef51-4e59-da91-cc8d-51a5a2b9b8ff',
  '52e9749a-429b-7060-99fe-4595426a0cf7',
  '2a27e5d2-4d30-c9e2-b15a-93b8909a442c',
  '4cb622e1-4244-6da3-7276-8daaf1c01be2',
  'a16955a5-4ad0-f761-5e9e-389df1c892fb',
  '573f53ac-41a5-3a7d-d9ce-d6a6298e5704',
  'd929bc38-4ab6-7da4-94f0-ee84f8ac141e',
  '3e47230a-463c-a301-eb7d-67bb60357d4f',
]);

/** Converts a tier that was recorded in `actId` to the current rank table. */
export const normalizeTier = (tier: number, actId: string) =>
  tier >= ASCENDANT_TIER && LEGACY_ACT_IDS.has(actId)
    ? tier + TIERS_PER_DIVISION
    : tier;

export const isRankedTier = (tier: number) => tier >= LOWEST_TIER;

/** Null for Unranked and Radiant, which are not divided. `step` is from 1 to 3. */
export const getDivision = (tier: number) => {
  const index = tier - LOWEST_TIER;
  const name = DIVISIONS[Math.floor(index / TIERS_PER_DIVISION)];
  return name ? { name, step: (index % TIERS_PER_DIVISION) + 1 } : null;
};
