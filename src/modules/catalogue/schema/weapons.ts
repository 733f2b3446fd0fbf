import type { z } from 'zod';
import type { Rarity } from '../../../config/rarities';
import {
  createListSchema,
  mediaUrlSchema,
  optionalIdSchema,
} from '../../../services/api/schema';
import { sortByName } from '../../../utils/search';
import type { Skin, SkinDetail, TableChunk } from '../types';
import {
  createDataSchema,
  engineEnumSchema,
  entrySchema,
  toItem,
} from './shared';

const RARITIES_BY_TIER_ID = new Map<string | null, Rarity>([
  ['12683d76-48d7-84a3-4e09-6985794f0445', 'select'],
  ['0cebb8be-46d7-c12a-d306-e9907bfc5a25', 'deluxe'],
  ['60bca009-4182-7998-dee7-b8a2558dc369', 'premium'],
  ['e046854e-406c-37f4-6607-19a9ba8426fc', 'exclusive'],
  ['411e4a55-4e59-7757-41f0-86a53f101bb5', 'ultra'],
]);

const ORIGINS_BY_THEME_ID = new Map<string | null, Skin['origin']>([
  ['5a629df4-4765-0214-bd40-fbb96542941f', 'standard'],
  ['0d7a5bfb-4850-098e-1821-d989bbfd58a8', 'random'],
]);

const skinEntrySchema = entrySchema.extend({
  themeUuid: optionalIdSchema,
  contentTierUuid: optionalIdSchema,
  levels: createListSchema(
    entrySchema.extend({
      levelItem: engineEnumSchema,
      streamedVideo: mediaUrlSchema,
    }),
  ),
  chromas: createListSchema(
    entrySchema.extend({
      fullRender: mediaUrlSchema,
      streamedVideo: mediaUrlSchema,
    }),
  ),
});

type SkinEntry = z.infer<typeof skinEntrySchema>;

const getOrigin = (entry: SkinEntry) =>
  ORIGINS_BY_THEME_ID.get(entry.themeUuid) ?? 'collectible';

const getImageUrl = (entry: SkinEntry, level = entry.levels[0]) => {
  const renderUrl = entry.chromas[0]?.fullRender ?? entry.displayIcon;
  // The icons of standard skins are placeholders.
  return getOrigin(entry) === 'standard'
    ? renderUrl
    : (level?.displayIcon ?? entry.levels[0]?.displayIcon ?? renderUrl);
};

const toSkin = (entry: SkinEntry, weaponId: string): Skin => ({
  id: entry.uuid,
  name: entry.displayName,
  imageUrl: getImageUrl(entry),
  weaponId,
  rarity: RARITIES_BY_TIER_ID.get(entry.contentTierUuid) ?? null,
  origin: getOrigin(entry),
  levelIds: entry.levels.map(level => level.uuid),
});

const toSkinDetail = (entry: SkinEntry): SkinDetail => ({
  id: entry.uuid,
  levels: entry.levels.map(level => ({
    id: level.uuid,
    name: level.displayName || entry.displayName,
    imageUrl: getImageUrl(entry, level),
    upgrade: level.levelItem,
    videoUrl: level.streamedVideo,
  })),
  variants: entry.chromas.map(chroma => ({
    id: chroma.uuid,
    name: chroma.displayName || entry.displayName,
    imageUrl: chroma.fullRender ?? getImageUrl(entry),
    videoUrl: chroma.streamedVideo,
  })),
});

export const weaponsSchema = createDataSchema(
  entrySchema.extend({
    category: engineEnumSchema,
    skins: createListSchema(skinEntrySchema),
  }),
).transform((weapons): TableChunk[] => [
  {
    name: 'weapons',
    rows: weapons.map(weapon => ({
      ...toItem(weapon),
      category: weapon.category ?? '',
    })),
  },
  {
    name: 'skins',
    rows: sortByName(
      weapons.flatMap(weapon =>
        weapon.skins.map(entry => toSkin(entry, weapon.uuid)),
      ),
    ),
  },
  ...weapons.map((weapon): TableChunk => ({
    name: 'skinDetails',
    partition: weapon.uuid,
    rows: weapon.skins.map(toSkinDetail),
  })),
]);
