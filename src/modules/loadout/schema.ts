import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  optionalIdSchema,
} from '../../services/api/schema';
import { findGun } from './changes';
import { BLANK_TITLE_ID, DEFAULT_CARD_ID } from './defaultItems';
import type { Gun, Loadout, LoadoutChange } from './types';

const rawObjectSchema = z.record(z.string(), z.unknown());

const rawLoadoutSchema = z.looseObject({
  Guns: z.array(z.unknown()),
  Identity: rawObjectSchema,
});

type RawLoadout = z.infer<typeof rawLoadoutSchema>;

const charmHolderSchema = z.object({ CharmInstanceID: optionalIdSchema });

const gunSchema = charmHolderSchema
  .extend({
    ID: idSchema,
    SkinID: idSchema,
    SkinLevelID: idSchema,
    ChromaID: idSchema,
    CharmID: optionalIdSchema,
    CharmLevelID: optionalIdSchema,
  })
  .transform((row): Gun => ({
    weaponId: row.ID,
    skin: {
      skinId: row.SkinID,
      levelId: row.SkinLevelID,
      variantId: row.ChromaID,
    },
    charm:
      row.CharmID && row.CharmLevelID && row.CharmInstanceID
        ? {
            charmId: row.CharmID,
            levelId: row.CharmLevelID,
            instanceId: row.CharmInstanceID,
          }
        : null,
  }));

const knownFieldsSchema = z.object({
  Version: z.number(),
  Guns: createListSchema(gunSchema),
  Identity: z.object({
    PlayerCardID: optionalIdSchema,
    PlayerTitleID: optionalIdSchema,
  }),
});

const listReservedInstanceIds = (raw: RawLoadout, guns: Gun[]) =>
  raw.Guns.flatMap(
    row => charmHolderSchema.safeParse(row).data?.CharmInstanceID ?? [],
  ).filter(id => !guns.some(gun => gun.charm?.instanceId === id));

/** Keeps the response beside its parsed form, because a write must return the keys that are not parsed. */
export const loadoutDocumentSchema = rawLoadoutSchema.transform(
  (raw, context) => {
    const { data, error } = knownFieldsSchema.safeParse(raw);
    if (error) {
      error.issues.forEach(issue => context.addIssue({ ...issue }));
      return z.NEVER;
    }
    const loadout: Loadout = {
      version: data.Version,
      guns: data.Guns,
      cardId: data.Identity.PlayerCardID ?? DEFAULT_CARD_ID,
      titleId: data.Identity.PlayerTitleID ?? BLANK_TITLE_ID,
      reservedInstanceIds: listReservedInstanceIds(raw, data.Guns),
    };
    return { raw, loadout };
  },
);

export type LoadoutDocument = z.infer<typeof loadoutDocumentSchema>;

const patchRawGun = (row: unknown, change: LoadoutChange) => {
  const gun = gunSchema.safeParse(row).data;
  const gunChange = gun && findGun(change.guns, gun.weaponId);
  if (!gunChange) {
    return row;
  }

  const { skin, charm } = gunChange;
  const patchedRow = { ...rawObjectSchema.parse(row) };
  if (skin) {
    patchedRow.SkinID = skin.skinId;
    patchedRow.SkinLevelID = skin.levelId;
    patchedRow.ChromaID = skin.variantId;
  }
  if (charm) {
    patchedRow.CharmInstanceID = charm.instanceId;
    patchedRow.CharmID = charm.charmId;
    patchedRow.CharmLevelID = charm.levelId;
  } else if (charm === null) {
    delete patchedRow.CharmInstanceID;
    delete patchedRow.CharmID;
    delete patchedRow.CharmLevelID;
  }
  return patchedRow;
};

/** A copy of `raw` that differs only in the keys that `change` sets. */
export const patchRawLoadout = (
  raw: RawLoadout,
  change: LoadoutChange,
): RawLoadout => ({
  ...raw,
  Guns: raw.Guns.map(row => patchRawGun(row, change)),
  Identity: {
    ...raw.Identity,
    ...(change.cardId && { PlayerCardID: change.cardId }),
    ...(change.titleId && { PlayerTitleID: change.titleId }),
  },
});
