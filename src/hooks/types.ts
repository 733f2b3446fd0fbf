import type { Failure } from '../services/failure';

/** What a screen needs to know about data that loads. `data` and `failure` can both be set. */
export interface Resource<Data> {
  /** Undefined until a stored or fetched value is available. */
  data: Data | undefined;
  /** Why the latest load failed; its kind is `offline` whenever the device is offline. */
  failure: Failure | null;
  /** When `data` was fetched; null for data that never goes stale. */
  updatedAt: number | null;
  /** Never rejects: a failed reload sets `failure`. */
  reload(): Promise<unknown>;
}

/** The part of a `useQuery` or `useInfiniteQuery` result that makes a `Resource`. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}
