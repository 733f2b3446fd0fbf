import type { Offer, Snapshot } from '../shop/types';

/** A snapshot, and how much of it the player may see. */
export interface HistoryEntry {
  snapshot: Snapshot;
  /** The rotation is still running. */
  isCurrent: boolean;
  /** The skin level ids of the offers that must show only their rarity. */
  faceDownIds: readonly string[];
}

export interface HistoryDay {
  /** `YYYY-MM-DD` */
  date: string;
  entries: HistoryEntry[];
}

export interface SkinSighting {
  /** The number of snapshots that hold the skin. */
  count: number;
  /** When the latest of them was first fetched, in server time. */
  lastSeenAt: number;
  isInCurrentShop: boolean;
  /** The skin's latest offer. */
  offer: Offer;
}
