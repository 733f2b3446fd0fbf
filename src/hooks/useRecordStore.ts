import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { RecordStore } from '../store/createRecordStore';
import { ignoreError } from '../utils/promises';
import type { Resource } from './types';

export const useRecordStore = <Value>(
  store: RecordStore<Value>,
): Resource<Value> => {
  const { value, readFailure } = useStore(store);
  const reload = useCallback(() => store.load().catch(ignoreError), [store]);

  useEffect(() => {
    void reload();
  }, [reload]);

  return { data: value, failure: readFailure, updatedAt: null, reload };
};
