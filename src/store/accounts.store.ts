import { z } from 'zod';
import { REGIONS } from '../config/regions';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

export const accountSchema = z.object({
  id: z.string(),
  /** Selects the account's database. A database cannot be deleted, so its name holds no player id. */
  slot: z.number(),
  gameName: z.string(),
  tag: z.string(),
  region: z.enum(REGIONS),
  avatarUrl: z.string().nullable(),
  needsSignIn: z.boolean(),
  addedAt: z.number(),
});

const accountListSchema = z.object({
  accounts: z.array(accountSchema),
  activeId: z.string().nullable(),
  /** Slots that may hold data of an account that is not in `accounts`. */
  slotsToClear: z.array(z.number()),
});

export type AccountList = z.infer<typeof accountListSchema>;

export const EMPTY_ACCOUNT_LIST: AccountList = {
  accounts: [],
  activeId: null,
  slotsToClear: [],
};

export const ACCOUNT_LIST_KEY = 'accounts';

export const getAccountsStore = memoizeByOwner((services: Services) =>
  createRecordStore(
    services.deviceRecords,
    { key: ACCOUNT_LIST_KEY, version: 1, schema: accountListSchema },
    EMPTY_ACCOUNT_LIST,
  ),
);
