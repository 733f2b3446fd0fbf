import type { z } from 'zod';
import type {
  archiveEntrySchema,
  listCursorSchema,
  matchSchema,
  matchSummarySchema,
  monthBucketSchema,
  ratingChangeSchema,
  ratingUpdateSchema,
  syncStateSchema,
} from '../../store/matchRecords';

export type Match = z.infer<typeof matchSchema>;
export type MatchPlayer = Match['players'][number];
export type MatchTeam = Match['teams'][number];
export type RoundEnding = Match['rounds'][number]['ending'];
export type PlayerStats = NonNullable<MatchPlayer['stats']>;
export type Medal = MatchPlayer['medals'][number];

export type MatchSummary = z.infer<typeof matchSummarySchema>;
export type Outcome = NonNullable<MatchSummary['outcome']>;

export type RatingChange = z.infer<typeof ratingChangeSchema>;
export type RatingUpdate = z.infer<typeof ratingUpdateSchema>;

export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;
export type MonthBucket = z.infer<typeof monthBucketSchema>;
export type MonthIndex = Record<string, string[]>;

export interface ArchiveState {
  /** Undefined until it has been read. */
  index: MonthIndex | undefined;
  /** Holds only the months that have been read. */
  bucketsByMonth: Record<string, MonthBucket>;
}

export type ListCursor = z.infer<typeof listCursorSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type PendingMatch = SyncState['pendingMatches'][number];

export type HistoryEntry = Pick<Match, 'id' | 'startedAt' | 'queueId'>;

export interface HistoryPage {
  /** Newest first. */
  entries: HistoryEntry[];
  /** How many matches the publisher lists, over all pages. */
  totalCount: number;
}

/** The newest `count` matches of one queue, or of all queues when `queueId` is null. */
export interface MatchSelection {
  queueId: string | null;
  count: number;
}

/** An archived match has a `summary`; a pending one has the fields of `PendingMatch`. */
export interface MatchListEntry
  extends
    HistoryEntry,
    Partial<Omit<PendingMatch, keyof HistoryEntry>>,
    Omit<ArchiveEntry, 'match'> {
  summary?: MatchSummary;
}

/** Each rate and mean is null when no match contributes to it. */
export interface MatchStats {
  matchCount: number;
  outcomeCounts: Record<Outcome, number>;
  winRate: number | null;
  killDeathRatio: number;
  meanCombatScore: number | null;
  headshotRate: number | null;
}

export interface ScoreboardSection {
  kind: 'own' | 'opposing' | 'blue' | 'red' | 'placings' | 'players';
  /** Best first. `position` is set in the placings. */
  rows: { player: MatchPlayer; position?: number }[];
}
