import type { z } from 'zod';
import type { backupSchema } from './schema';

export type Backup = z.infer<typeof backupSchema>;
export type AccountBackup = Backup['accounts'][number];
export type SectionReveals = AccountBackup['reveals'][number];

export interface MergeResult {
  addedCounts: Record<'snapshots' | 'wishlist' | 'presets' | 'matches', number>;
  /** Presets left out because the account is at its limit. */
  skippedPresetCount: number;
}

export interface AccountReport extends Pick<
  AccountBackup,
  'id' | 'gameName' | 'tag'
> {
  /** Null for an account that must be signed in first. */
  result: MergeResult | null;
}
