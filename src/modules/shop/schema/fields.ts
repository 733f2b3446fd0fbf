import { z } from 'zod';
import { CURRENCIES, CURRENCY_IDS } from '../../../config/currencies';
import { ITEM_TYPE_IDS } from '../../../config/itemTypes';
import { idSchema } from '../../../services/api/schema';
import { DAY_MS, SECOND_MS } from '../../../utils/time';
import type { Description, ShopItem } from '../types';

const ITEM_KINDS = ['skin', 'charm', 'card', 'spray', 'title', 'flex'] as const;

export const NO_DESCRIPTION: Description = {
  catalogueId: null,
  name: null,
  rarity: null,
  imageUrl: null,
};

export const itemKindSchema = idSchema.transform(
  (typeId): ShopItem['kind'] =>
    ITEM_KINDS.find(kind => ITEM_TYPE_IDS[kind] === typeId) ?? 'unknown',
);

const MAX_REMAINING_SECONDS = (3650 * DAY_MS) / SECOND_MS;

/** A negative value means that the section has ended. */
export const remainingSecondsSchema = z
  .number()
  .max(MAX_REMAINING_SECONDS)
  .transform(seconds => Math.max(seconds, 0));

export const amountSchema = z.number().nonnegative();

/** `amount` is null when the cost is absent, invalid or in an unknown currency. */
export const costSchema = z
  .record(idSchema, amountSchema)
  .catch({})
  .transform(amountsById => {
    const currency =
      CURRENCIES.find(name => CURRENCY_IDS[name] in amountsById) ?? 'points';
    return { currency, amount: amountsById[CURRENCY_IDS[currency]] ?? null };
  });
