import { z } from 'zod';
import { RARITIES } from '../../config/rarities';
import type { RecordDefinition } from '../../services/storage/types';
import type { RowsByTable, TableName } from './types';

const urlSchema = z.string().nullable();
const namedFields = { id: z.string(), name: z.string() };
const itemFields = { ...namedFields, imageUrl: urlSchema };

export const itemSchema = z.object(itemFields);

const rewardSchema = z.object({
  kind: z.enum([
    'skin',
    'charm',
    'card',
    'spray',
    'title',
    'flex',
    'currency',
    'unknown',
  ]),
  itemId: z.string(),
});

/** The stored row of each table. */
export const rowSchemas = {
  weapons: z.object({ ...itemFields, category: z.string() }),
  /** Stored in name order, so that no screen has to sort the largest table. */
  skins: z.object({
    ...itemFields,
    weaponId: z.string(),
    rarity: z.enum(RARITIES).nullable(),
    /** Every player has the `standard` and `random` skins, and entitlements never list them. */
    origin: z.enum(['standard', 'random', 'collectible']),
    levelIds: z.array(z.string()),
  }),
  /** Partitioned by weapon id. */
  skinDetails: z.object({
    id: z.string(),
    /** `upgrade` is an untranslated enum such as `VFX` or `Finisher`. */
    levels: z.array(
      z.object({
        ...itemFields,
        upgrade: z.string().nullable(),
        videoUrl: urlSchema,
      }),
    ),
    variants: z.array(z.object({ ...itemFields, videoUrl: urlSchema })),
  }),
  charms: z.object({ ...itemFields, levelIds: z.array(z.string()) }),
  cards: z.object({
    ...itemFields,
    wideImageUrl: urlSchema,
    tallImageUrl: urlSchema,
  }),
  sprays: itemSchema,
  titles: itemSchema,
  flexItems: itemSchema,
  currencies: itemSchema,
  bundles: itemSchema,
  agents: z.object({
    ...itemFields,
    description: z.string(),
    portraitUrl: urlSchema,
    isStarter: z.boolean(),
    role: z.object({ ...itemFields, description: z.string() }).nullable(),
    abilities: z.array(
      z.object({
        slot: z.string(),
        name: z.string(),
        description: z.string(),
        imageUrl: urlSchema,
      }),
    ),
  }),
  /** `id` is the lower-cased map path that matches carry. */
  maps: z.object({ ...itemFields, splashUrl: urlSchema }),
  /** `id` is the queue id, such as `competitive`. */
  queues: z.object(namedFields),
  /** `id` is the tier number on the current scale. */
  ranks: itemSchema,
  acts: z.object({
    ...namedFields,
    startsAt: z.number().nullable(),
    endsAt: z.number().nullable(),
  }),
  passes: z.object({
    ...namedFields,
    actId: z.string(),
    chapters: z.array(
      z.object({
        isEpilogue: z.boolean(),
        levels: z.array(z.object({ xp: z.number(), reward: rewardSchema })),
        freeRewards: z.array(rewardSchema),
      }),
    ),
  }),
  /** Skin levels that a pass, an event or an agent contract awards. */
  rewardSkinLevels: z.object({ id: z.string() }),
  missions: z.object({
    ...namedFields,
    isWeekly: z.boolean(),
    xp: z.number(),
    target: z.number(),
    objectives: z.array(z.object({ id: z.string(), target: z.number() })),
  }),
  /** `template` may contain `{Num}` and `{Num}|plural(one=..,other=..)`. */
  objectives: z.object({ id: z.string(), template: z.string() }),
};

const rowSchemasByTable: { [Name in TableName]: z.ZodType<RowsByTable[Name]> } =
  rowSchemas;

export const TABLE_KEY_PREFIX = 'tables/';

export const getEditionKeyPrefix = (editionId: string) =>
  `${TABLE_KEY_PREFIX}${editionId}/`;

export const getTableRecord = <Name extends TableName>(
  editionId: string,
  name: Name,
  partition = '',
): RecordDefinition<RowsByTable[Name][]> => ({
  key: `${getEditionKeyPrefix(editionId)}${name}/${partition}`,
  version: 1,
  schema: z.array(rowSchemasByTable[name]),
  isCache: true,
});
