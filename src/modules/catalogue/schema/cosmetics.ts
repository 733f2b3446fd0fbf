import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  mediaUrlSchema,
  textSchema,
} from '../../../services/api/schema';
import { createDataSchema, entrySchema, toItem } from './shared';

export const itemsSchema = createDataSchema(entrySchema.transform(toItem));

export const charmsSchema = createDataSchema(
  entrySchema
    .extend({ levels: createListSchema(z.object({ uuid: idSchema })) })
    .transform(entry => ({
      ...toItem(entry),
      levelIds: entry.levels.map(level => level.uuid),
    })),
);

export const cardsSchema = createDataSchema(
  entrySchema
    .extend({
      smallArt: mediaUrlSchema,
      wideArt: mediaUrlSchema,
      largeArt: mediaUrlSchema,
    })
    .transform(entry => ({
      ...toItem(entry),
      imageUrl: entry.smallArt ?? entry.displayIcon,
      wideImageUrl: entry.wideArt,
      tallImageUrl: entry.largeArt,
    })),
);

export const spraysSchema = createDataSchema(
  entrySchema
    .extend({ fullTransparentIcon: mediaUrlSchema })
    .transform(entry => ({
      ...toItem(entry),
      imageUrl: entry.fullTransparentIcon ?? entry.displayIcon,
    })),
);

export const titlesSchema = createDataSchema(
  entrySchema.extend({ titleText: textSchema }).transform(entry => ({
    ...toItem(entry),
    name: entry.titleText || entry.displayName,
  })),
);
