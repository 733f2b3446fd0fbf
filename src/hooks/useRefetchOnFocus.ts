import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tabs stay mounted, so their stale queries need this to refetch. `queryKeys` must be a constant. */
export const useRefetchOnFocus = (queryKeys: readonly QueryKey[]) => {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      for (const queryKey of queryKeys) {
        void queryClient.refetchQueries(
          { queryKey, type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    }, [queryClient, queryKeys]),
  );
};
