import { z } from 'zod';
import {
  createListSchema,
  createOptionalListSchema,
  idSchema,
  isoTimeSchema,
  mediaUrlSchema,
  optionalIdSchema,
  textSchema,
} from '../../../services/api/schema';
import {
  createDataSchema,
  engineEnumSchema,
  entrySchema,
  toItem,
} from './shared';

/** Thai and Japanese, whose scripts start at U+0E00, can attach the numeral without a space. */
const ROMAN_NUMERAL_PATTERN = /^[\u0e00-\u9fff]*[IVX]+$/;

/** Rank and season names arrive in capitals: `DIAMOND 2`, `ACT III`. */
const titleCaseSchema = textSchema.transform(text =>
  text.replace(/\S+/g, word =>
    ROMAN_NUMERAL_PATTERN.test(word)
      ? word
      : word.slice(0, 1) + word.slice(1).toLowerCase(),
  ),
);

const describedEntrySchema = entrySchema.extend({ description: textSchema });

const abilitySchema = describedEntrySchema
  .omit({ uuid: true })
  .extend({ slot: z.string() })
  .transform(({ slot, displayName, description, displayIcon }) => ({
    slot,
    name: displayName,
    description,
    imageUrl: displayIcon,
  }));

export const agentsSchema = createDataSchema(
  describedEntrySchema
    .extend({
      // Drops the unplayable duplicate of an agent.
      isPlayableCharacter: z.literal(true),
      isBaseContent: z.boolean().catch(false),
      fullPortrait: mediaUrlSchema,
      role: describedEntrySchema.nullable().catch(null),
      abilities: createOptionalListSchema(abilitySchema),
    })
    .transform(entry => ({
      ...toItem(entry),
      description: entry.description,
      portraitUrl: entry.fullPortrait ?? entry.displayIcon,
      isStarter: entry.isBaseContent,
      role: entry.role && {
        ...toItem(entry.role),
        description: entry.role.description,
      },
      abilities: entry.abilities,
    })),
);

export const mapsSchema = createDataSchema(
  z
    .object({
      mapUrl: idSchema,
      displayName: textSchema,
      listViewIcon: mediaUrlSchema,
      splash: mediaUrlSchema,
    })
    .transform(entry => ({
      id: entry.mapUrl,
      name: entry.displayName,
      imageUrl: entry.listViewIcon ?? entry.splash,
      splashUrl: entry.splash ?? entry.listViewIcon,
    })),
);

export const queuesSchema = createDataSchema(
  z
    .object({
      queueId: idSchema,
      displayName: textSchema,
      dropdownText: textSchema,
    })
    .transform(entry => ({
      id: entry.queueId,
      name: entry.dropdownText || entry.displayName,
    })),
);

const rankSchema = z
  .object({
    tier: z.number(),
    tierName: titleCaseSchema,
    largeIcon: mediaUrlSchema,
  })
  .transform(entry => ({
    id: String(entry.tier),
    name: entry.tierName,
    imageUrl: entry.largeIcon,
  }));

/** The response lists every historical rank scale, the current one last. */
export const ranksSchema = createDataSchema(
  z.object({ tiers: createListSchema(rankSchema) }),
).transform(scales => scales.at(-1)?.tiers ?? []);

export const actsSchema = createDataSchema(
  z.object({
    uuid: idSchema,
    parentUuid: optionalIdSchema,
    displayName: titleCaseSchema,
    type: engineEnumSchema,
    startTime: isoTimeSchema,
    endTime: isoTimeSchema,
  }),
).transform(seasons =>
  seasons
    .filter(season => season.type === 'Act')
    .map(act => {
      const episode = seasons.find(season => season.uuid === act.parentUuid);
      return {
        id: act.uuid,
        name: episode
          ? `${episode.displayName} ${act.displayName}`
          : act.displayName,
        startsAt: act.startTime,
        endsAt: act.endTime,
      };
    }),
);
