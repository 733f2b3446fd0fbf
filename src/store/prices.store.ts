import { z } from 'zod';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

const pricesSchema = z.record(z.string(), z.number());

/** The full prices in earlier shops, by first level id. It holds at most one entry per skin. */
export const getPricesStore = memoizeByOwner((scope: AccountScope) =>
  createRecordStore(
    scope.records,
    { key: 'prices', version: 1, schema: pricesSchema },
    {},
  ),
);
