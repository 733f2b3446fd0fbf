import type { z } from 'zod';

export interface RecordDefinition<Value> {
  key: string;
  /** The format version stored with the value. */
  version: number;
  schema: z.ZodType<Value>;
  /** The value can be fetched or derived again, so an invalid one is not quarantined. */
  isCache?: boolean;
}

/** Typed, versioned records. Every method rejects with a `storage` failure when the database fails. */
export interface RecordDatabase {
  /** Resolves to undefined for a missing record, and for an invalid one, which is first quarantined unless it is a cache. */
  read<Value>(record: RecordDefinition<Value>): Promise<Value | undefined>;
  write<Value>(record: RecordDefinition<Value>, value: Value): Promise<void>;
  /** Like `write`, for a value that can be fetched again: a failure is reported but not thrown. */
  writeCache<Value>(
    record: RecordDefinition<Value>,
    value: Value,
  ): Promise<void>;
  /** An atomic read-modify-write. Nothing is written when `change` returns its argument. */
  update<Value>(
    record: RecordDefinition<Value>,
    change: (current: Value | undefined) => Value,
  ): Promise<Value>;
  remove(key: string): Promise<void>;
  /** The keys that start with `prefix`, in ascending order. */
  listKeys(prefix: string): Promise<string[]>;
  /** Waits for the operations in progress; later ones reject with an `aborted` failure. */
  close(): Promise<void>;
}
