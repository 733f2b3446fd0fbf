import { getRarityRank } from '../../config/rarities';
import { sortDescendingBy } from '../../utils/collections';
import type { SkinFilters, SkinListing } from './types';

export const DEFAULT_SKIN_FILTERS: SkinFilters = {
  sortOrder: 'rarity',
  ownership: 'all',
  rarities: [],
  weaponIds: [],
};

const sortKeyGetters: Record<
  SkinFilters['sortOrder'],
  (skin: SkinListing) => number
> = {
  name: () => 0,
  rarity: skin => getRarityRank(skin.rarity),
  price: skin => skin.price?.amount ?? 0,
};

const matchesSelection = <Value>(selection: readonly Value[], value: Value) =>
  selection.length === 0 || selection.includes(value);

const matchesFilters = (
  skin: SkinListing,
  { ownership, rarities, weaponIds }: SkinFilters,
) =>
  (ownership === 'all' || skin.isOwned === (ownership === 'owned')) &&
  matchesSelection(rarities, skin.rarity) &&
  matchesSelection(weaponIds, skin.weaponId);

/** `skins` must be in name order, which skins with equal sort keys keep. */
export const applySkinFilters = (
  skins: readonly SkinListing[],
  filters: SkinFilters,
) =>
  sortDescendingBy(
    skins.filter(skin => matchesFilters(skin, filters)),
    sortKeyGetters[filters.sortOrder],
  );

export const countActiveFilters = ({
  ownership,
  rarities,
  weaponIds,
}: SkinFilters) =>
  Number(ownership !== 'all') + rarities.length + weaponIds.length;
