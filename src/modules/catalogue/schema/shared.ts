import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  mediaUrlSchema,
  textSchema,
} from '../../../services/api/schema';
import type { CatalogueItem } from '../types';

export const entrySchema = z.object({
  uuid: idSchema,
  displayName: textSchema,
  displayIcon: mediaUrlSchema,
});

export const toItem = (entry: z.infer<typeof entrySchema>): CatalogueItem => ({
  id: entry.uuid,
  name: entry.displayName,
  imageUrl: entry.displayIcon,
});

/** Reads `Value` from an engine enum of the form `EType::Value`. */
export const engineEnumSchema = z
  .string()
  .nullish()
  .transform(value => value?.split('::').at(-1) ?? null);

/** No catalogue table is ever empty, so an empty response must not replace a stored one. */
export const createDataSchema = <Row>(rowSchema: z.ZodType<Row>) =>
  z
    .object({
      data: createListSchema(rowSchema).refine(
        rows => rows.length > 0,
        'the table is empty',
      ),
    })
    .transform(body => body.data);
