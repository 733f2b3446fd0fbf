import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import type { AccountScope } from './types';

interface StoredQueryDefinition<Value> {
  /** The query key; its segments also form the record key. */
  key: readonly string[];
  version: number;
  /** Validates the stored value, which is our reduced type and never a raw response. */
  schema: z.ZodType<Value>;
  staleTime: number;
  fetchValue(scope: AccountScope): Promise<Value>;
}

/** Defines a query whose latest result is also stored, so that it can be shown offline. */
export const defineStoredQuery = <Value>({
  key,
  version,
  schema,
  staleTime,
  fetchValue,
}: StoredQueryDefinition<Value>) => {
  const record = {
    key: `cache/${key.join('/')}`,
    version,
    schema: z.object({ fetchedAt: z.number(), value: schema }),
    isCache: true,
  };

  const storeValue = async (scope: AccountScope, value: Value) => {
    const entry = { fetchedAt: Date.now(), value };
    await scope.records.writeCache(record, entry);
    return entry;
  };

  const getFetchOptions = (scope: AccountScope) =>
    queryOptions({
      queryKey: key,
      queryFn: async () => storeValue(scope, await fetchValue(scope)),
      staleTime,
    });

  const getReadOptions = (scope: AccountScope) =>
    queryOptions({
      queryKey: [record.key],
      queryFn: async () => (await scope.records.read(record)) ?? null,
      staleTime: STALE_TIMES.never,
    });

  return {
    key,
    getFetchOptions,
    getReadOptions,

    /** Resolves to the value in memory while it is fresh, and fetches it otherwise. */
    getFreshValue: async (scope: AccountScope) =>
      (await scope.queryClient.fetchQuery(getFetchOptions(scope))).value,

    /** Replaces the value with one that was obtained another way, such as the response to a write. */
    setValue: async (scope: AccountScope, value: Value) => {
      scope.queryClient.setQueryData(key, await storeValue(scope, value));
    },
  };
};

export type StoredQuery<Value> = ReturnType<typeof defineStoredQuery<Value>>;
