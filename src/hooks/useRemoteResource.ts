import { Failure, toFailure } from '../services/failure';
import type { QueryState, Resource } from './types';
import { useIsOnline } from './useIsOnline';

const OFFLINE_FAILURE = new Failure('offline', 'The device has no connection');

/** For a query that calls the publisher. */
export const useRemoteResource = <Data>({
  data,
  error,
  dataUpdatedAt,
  refetch,
}: QueryState<Data>): Resource<Data> => {
  const isOnline = useIsOnline();
  const queryFailure = error ? toFailure(error) : null;

  return {
    data,
    failure: isOnline ? queryFailure : OFFLINE_FAILURE,
    updatedAt: data === undefined ? null : dataUpdatedAt,
    reload: () => refetch(),
  };
};
