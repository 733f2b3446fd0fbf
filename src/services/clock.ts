import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time';
import type { RecordDatabase } from './storage/types';

/** The `Date` header has whole seconds; following smaller changes would make the countdown jitter. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

const offsetRecord = {
  key: 'clockOffset',
  version: 1,
  schema: z.number(),
  isCache: true,
};

/** Device time corrected by the server offset, which is stored for offline launches. */
export const createClock = (records: RecordDatabase) => {
  const offsetStore = createStore<number>(() => 0);

  return {
    load: async () =>
      offsetStore.setState((await records.read(offsetRecord)) ?? 0),

    getTime: () => Date.now() + offsetStore.getState(),

    toDeviceTime: (serverTime: number) => serverTime - offsetStore.getState(),

    setServerTime: (serverTime: number) => {
      const offsetMs = serverTime - Date.now();
      if (Math.abs(offsetMs - offsetStore.getState()) > OFFSET_TOLERANCE_MS) {
        offsetStore.setState(offsetMs);
        void records.writeCache(offsetRecord, offsetMs);
      }
    },

    subscribeToOffset: offsetStore.subscribe,
  };
};

export type Clock = ReturnType<typeof createClock>;
