import { z } from 'zod';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

/** The device time of the latest export; null before the first. */
export const getLastExportStore = memoizeByOwner((services: Services) =>
  createRecordStore<number | null>(
    services.deviceRecords,
    { key: 'lastExportAt', version: 1, schema: z.number() },
    null,
  ),
);
