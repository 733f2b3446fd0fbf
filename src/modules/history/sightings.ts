import type { Shop, Snapshot } from '../shop/types';
import type { HistoryEntry, SkinSighting } from './types';

/**
 * Unrevealed offers stay face down while the Shop shows their snapshot. A running snapshot that
 * the Shop has not stored yet, such as an imported one, is face down as a whole.
 */
export const createHistoryEntries = (
  snapshots: readonly Snapshot[],
  shop: Shop | null,
  now: number,
): HistoryEntry[] =>
  snapshots.map(snapshot => {
    const isCurrent = snapshot.nextResetAt > now;
    const isInShop = snapshot.id === shop?.snapshot.id;
    if (!isCurrent && !isInShop) {
      return { snapshot, isCurrent, faceDownIds: [] };
    }
    const revealedIds = isInShop ? shop.revealedIds.daily : [];
    const faceDownIds = snapshot.offers
      .map(offer => offer.skinLevelId)
      .filter(id => !revealedIds.includes(id));
    return { snapshot, isCurrent, faceDownIds };
  });

/** Keyed by first level id; face-down offers are left out. `entries` must be newest first. */
export const countSightings = (
  entries: readonly HistoryEntry[],
): ReadonlyMap<string, SkinSighting> => {
  const sightings = new Map<string, SkinSighting>();
  for (const { snapshot, isCurrent, faceDownIds } of entries) {
    for (const offer of snapshot.offers) {
      if (faceDownIds.includes(offer.skinLevelId)) {
        continue;
      }
      const sighting = sightings.get(offer.skinLevelId) ?? {
        count: 0,
        lastSeenAt: snapshot.fetchedAt,
        isInCurrentShop: isCurrent,
        offer,
      };
      sighting.count += 1;
      sightings.set(offer.skinLevelId, sighting);
    }
  }
  return sightings;
};

/** Most seen first; a tie goes to the skin seen last. */
export const rankSightings = (entries: readonly HistoryEntry[]) =>
  [...countSightings(entries).values()].sort(
    (first, second) =>
      second.count - first.count || second.lastSeenAt - first.lastSeenAt,
  );
