import type { AccountScope } from '../../services/account/types';
import { getWishlistStore } from '../../store/wishlist.store';
import { mergeSnapshots } from '../history/archive';
import { mergePrices } from '../history/prices';
import { invalidateMatches } from '../matches/api';
import { mergeArchive } from '../matches/archive';
import { addWishlistItems } from '../wishlist/edits';
import { mergePresets } from './mergePresets';
import { restoreReveals } from './reveals';
import type { AccountBackup, MergeResult } from './types';

const mergeWishlist = async (scope: AccountScope, backup: AccountBackup) => {
  const storedItems = await getWishlistStore(scope).load();
  const mergedItems = await addWishlistItems(scope, backup.wishlist);
  return mergedItems.length - storedItems.length;
};

const mergeHistory = async (scope: AccountScope, backup: AccountBackup) => {
  for (const reveals of backup.reveals) {
    await restoreReveals(scope, reveals);
  }
  await mergePrices(scope, backup.prices);
  return mergeSnapshots(scope, backup.snapshots);
};

const mergeMatches = (scope: AccountScope, backup: AccountBackup) =>
  mergeArchive(scope, backup.matches).finally(() => {
    void invalidateMatches(scope);
  });

/** Only adds what the account lacks, so an interrupted merge can be repeated. */
export const mergeAccount = async (
  scope: AccountScope,
  backup: AccountBackup,
): Promise<MergeResult> => {
  const presetCounts = await mergePresets(scope, backup.presets);
  return {
    addedCounts: {
      presets: presetCounts.addedCount,
      wishlist: await mergeWishlist(scope, backup),
      snapshots: await mergeHistory(scope, backup),
      matches: await mergeMatches(scope, backup),
    },
    skippedPresetCount: presetCounts.skippedCount,
  };
};
