import { z } from 'zod';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

/** A copy of the JSON in the widget's write-only storage; null when its content is unknown. */
export const getWidgetJsonStore = memoizeByOwner((services: Services) =>
  createRecordStore(
    services.deviceRecords,
    {
      key: 'widgetJson',
      version: 1,
      schema: z.string().nullable(),
      isCache: true,
    },
    null,
  ),
);
