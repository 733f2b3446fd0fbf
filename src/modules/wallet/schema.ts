import { z } from 'zod';
import { CURRENCY_IDS } from '../../config/currencies';
import { idSchema } from '../../services/api/schema';
import type { Wallet } from './types';

export const walletSchema = z
  .object({ Balances: z.record(idSchema, z.number().nullable()).nullable() })
  .transform(({ Balances }): Wallet => ({
    points: Balances?.[CURRENCY_IDS.points] ?? 0,
    radianite: Balances?.[CURRENCY_IDS.radianite] ?? 0,
    credits: Balances?.[CURRENCY_IDS.credits] ?? 0,
  }));
