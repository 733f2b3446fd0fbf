import { z } from 'zod';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

/** The part of a loadout that the app can change. It excludes the privacy settings. */
export const equipmentSchema = z.object({
  guns: z.array(
    z.object({
      weaponId: z.string(),
      skin: z.object({
        skinId: z.string(),
        levelId: z.string(),
        variantId: z.string(),
      }),
      charm: z
        .object({
          charmId: z.string(),
          levelId: z.string(),
          instanceId: z.string(),
        })
        .nullable(),
    }),
  ),
  cardId: z.string(),
  titleId: z.string(),
});

/** Newest first. */
export const presetsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    loadout: equipmentSchema,
    createdAt: z.number(),
  }),
);

export const getPresetsStore = memoizeByOwner((scope: AccountScope) =>
  createRecordStore(
    scope.records,
    { key: 'presets', version: 1, schema: presetsSchema },
    [],
  ),
);
