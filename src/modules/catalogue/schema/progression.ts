import { z } from 'zod';
import {
  createOptionalListSchema,
  idSchema,
  optionalIdSchema,
  textSchema,
} from '../../../services/api/schema';
import type { PassReward, TableChunk } from '../types';
import { createDataSchema, engineEnumSchema } from './shared';

const REWARD_KINDS_BY_TYPE = new Map<string, PassReward['kind']>([
  ['EquippableSkinLevel', 'skin'],
  ['EquippableCharmLevel', 'charm'],
  ['PlayerCard', 'card'],
  ['Spray', 'spray'],
  ['Title', 'title'],
  ['Totem', 'flex'],
  ['Currency', 'currency'],
]);

const rewardSchema = z
  .object({ type: z.string(), uuid: idSchema })
  .transform((reward): PassReward => ({
    kind: REWARD_KINDS_BY_TYPE.get(reward.type) ?? 'unknown',
    itemId: reward.uuid,
  }));

// Chapters and levels are strict arrays: dropping one would shift every later level.
const chapterSchema = z.object({
  isEpilogue: z.boolean().catch(false),
  levels: z.array(
    z.object({
      xp: z.number(),
      reward: rewardSchema.catch({ kind: 'unknown', itemId: '' }),
    }),
  ),
  freeRewards: createOptionalListSchema(rewardSchema),
});

export const contractsSchema = createDataSchema(
  z.object({
    uuid: idSchema,
    displayName: textSchema,
    content: z.object({
      relationType: engineEnumSchema,
      relationUuid: optionalIdSchema,
      chapters: z.array(chapterSchema),
    }),
  }),
).transform((contracts): TableChunk[] => [
  {
    name: 'passes',
    rows: contracts.flatMap(({ uuid, displayName, content }) =>
      content.relationType === 'Season' && content.relationUuid
        ? [
            {
              id: uuid,
              name: displayName,
              actId: content.relationUuid,
              chapters: content.chapters,
            },
          ]
        : [],
    ),
  },
  {
    name: 'rewardSkinLevels',
    rows: contracts
      .flatMap(contract => contract.content.chapters)
      .flatMap(chapter => [
        ...chapter.levels.map(level => level.reward),
        ...chapter.freeRewards,
      ])
      .filter(reward => reward.kind === 'skin')
      .map(reward => ({ id: reward.itemId })),
  },
]);

export const missionsSchema = createDataSchema(
  z
    .object({
      uuid: idSchema,
      title: textSchema,
      type: engineEnumSchema,
      xpGrant: z.number().catch(0),
      progressToComplete: z.number(),
      objectives: createOptionalListSchema(
        z.object({ objectiveUuid: idSchema, value: z.number() }),
      ),
    })
    .transform(entry => ({
      id: entry.uuid,
      name: entry.title,
      isWeekly: entry.type === 'Weekly',
      xp: entry.xpGrant,
      target: entry.progressToComplete,
      objectives: entry.objectives.map(({ objectiveUuid, value }) => ({
        id: objectiveUuid,
        target: value,
      })),
    })),
);

export const objectivesSchema = createDataSchema(
  z
    .object({ uuid: idSchema, directive: textSchema })
    .transform(entry => ({ id: entry.uuid, template: entry.directive })),
);
