import { z } from 'zod';
import type { AccountScope } from '../services/account/types';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

const alertSettingsSchema = z.object({
  /** Null until the player has chosen, in Settings or at the first wishlisted skin. */
  wishlistHits: z.boolean().nullable(),
  resetReminder: z.boolean(),
});

export type AlertKind = keyof z.infer<typeof alertSettingsSchema>;

/** Which kinds of alert are on, for all accounts. */
export const getAlertSettingsStore = memoizeByOwner((services: Services) =>
  createRecordStore(
    services.deviceRecords,
    { key: 'alertSettings', version: 1, schema: alertSettingsSchema },
    { wishlistHits: null, resetReminder: false },
  ),
);

const shopCheckSchema = z.object({
  /** Device time. */
  succeededAt: z.number().nullable(),
  /** The hits still on sale that have raised a notification. */
  notifiedListingKeys: z.array(z.string()),
});

/** The result of the account's latest successful background check. */
export const getShopCheckStore = memoizeByOwner((scope: AccountScope) =>
  createRecordStore(
    scope.records,
    { key: 'shopCheck', version: 1, schema: shopCheckSchema, isCache: true },
    { succeededAt: null, notifiedListingKeys: [] },
  ),
);
