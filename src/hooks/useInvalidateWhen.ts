import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Invalidates a query each time `isOutdated` becomes true. `queryKey` must be a constant. */
export const useInvalidateWhen = (isOutdated: boolean, queryKey: QueryKey) => {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isOutdated) {
      void queryClient.invalidateQueries(
        { queryKey },
        { cancelRefetch: false },
      );
    }
  }, [isOutdated, queryClient, queryKey]);
};
