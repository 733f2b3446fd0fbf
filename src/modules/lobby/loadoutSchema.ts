import { z } from 'zod';
import { ITEM_TYPE_IDS } from '../../config/itemTypes';
import {
  createListSchema,
  idSchema,
  optionalIdSchema,
} from '../../services/api/schema';
import type { PlayerLoadout } from './types';

const SKIN_SOCKET_ID = 'bcef87d6-209b-46c6-8b19-fbe40bd95abc';
const CHARM_SOCKET_ID = '77258665-71d1-4623-bc72-44db9bd5b3b3';

const socketSchema = z.object({ Item: z.object({ ID: optionalIdSchema }) });

const weaponSchema = z.object({
  Sockets: z.record(idSchema, socketSchema).nullish(),
});

const loadoutSchema = z
  .object({
    Subject: optionalIdSchema,
    Items: z.record(idSchema, weaponSchema).nullable(),
  })
  .transform(({ Subject, Items }): PlayerLoadout => ({
    puuid: Subject,
    weapons: Object.entries(Items ?? {}).map(([weaponId, { Sockets }]) => ({
      weaponId,
      skinId: Sockets?.[SKIN_SOCKET_ID]?.Item.ID ?? null,
      variantId: Sockets?.[ITEM_TYPE_IDS.variant]?.Item.ID ?? null,
      charmId: Sockets?.[CHARM_SOCKET_ID]?.Item.ID ?? null,
    })),
  }));

const inGameLoadoutSchema = z
  .object({ Subject: optionalIdSchema, Loadout: loadoutSchema })
  .transform(({ Subject, Loadout }): PlayerLoadout => ({
    ...Loadout,
    puuid: Loadout.puuid ?? Subject,
  }));

export const lobbyLoadoutsSchema = z
  .object({ Loadouts: createListSchema(inGameLoadoutSchema.or(loadoutSchema)) })
  .transform(body => body.Loadouts);
