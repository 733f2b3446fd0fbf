import { useQuery } from '@tanstack/react-query';
import { useScope } from '../services/account/context';
import type { StoredQuery } from '../services/account/storedQuery';
import type { Resource } from './types';
import { useRemoteResource } from './useRemoteResource';

/** Shows the stored value until a fetched one arrives. With `enabled: false` nothing is fetched. */
export const useStoredQuery = <Value>(
  query: StoredQuery<Value>,
  { enabled = true } = {},
): Resource<Value> => {
  const scope = useScope();
  const fetched = useQuery({ ...query.getFetchOptions(scope), enabled });
  const stored = useQuery({
    ...query.getReadOptions(scope),
    enabled: fetched.data === undefined,
  });
  const entry = fetched.data ?? stored.data;

  const resource = useRemoteResource({
    data: entry?.value,
    dataUpdatedAt: entry?.fetchedAt ?? 0,
    error: fetched.error,
    refetch: fetched.refetch,
  });

  // An immediate failure must not show an error card while the stored value is being read.
  const isReading = !entry && stored.isPending;
  return isReading ? { ...resource, failure: null } : resource;
};
