import { z } from 'zod';
import { Failure } from '../failure';
import { toAllowedMediaUrl } from './hosts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The failure names the path of the first mismatch and never a value, which may be a secret. */
export const parseResponse = <Value>(
  schema: z.ZodType<Value>,
  body: unknown,
): Value => {
  const result = schema.safeParse(body);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = issue?.path.join('.') || 'the root';
    throw new Failure(
      'unreadable',
      `Unexpected response at ${path}: ${issue?.message}`,
    );
  }
  return result.data;
};

/** The publisher sends some ids in upper case. */
export const idSchema = z.string().min(1).toLowerCase();

/** An absent, empty or all-zero id means "none". */
export const optionalIdSchema = z
  .string()
  .nullish()
  .transform(id => (id && id !== NIL_UUID ? id.toLowerCase() : null));

/** Collapses line breaks and stray spaces; absent text becomes an empty string. */
export const textSchema = z
  .string()
  .nullish()
  .transform(text => text?.replace(/\s+/g, ' ').trim() ?? '');

export const mediaUrlSchema = z
  .string()
  .nullish()
  .transform(url => (url ? toAllowedMediaUrl(url) : null));

/** Epoch milliseconds, or null for an absent or invalid date and for year 1, which means "none". */
export const isoTimeSchema = z
  .string()
  .nullish()
  .transform(text => {
    // The publisher sends up to nine fractional digits; ECMAScript defines only three.
    const time = Date.parse(text?.replace(/(\.\d{3})\d+/, '$1') ?? '');
    return time > 0 ? time : null;
  });

/**
 * A required key whose value may be null. Invalid items are dropped, but a list in which
 * every item is invalid is an error: the shape has changed, and the list is not empty.
 */
export const createListSchema = <Item>(itemSchema: z.ZodType<Item>) =>
  z
    .array(z.unknown())
    .nullable()
    .transform((values, context) => {
      const items: Item[] = [];
      for (const value of values ?? []) {
        const result = itemSchema.safeParse(value);
        if (result.success) {
          items.push(result.data);
        }
      }
      if (values?.length && items.length === 0) {
        context.addIssue(`all ${values.length} items are invalid`);
      }
      return items;
    });

/** A list that may be absent or unreadable without invalidating the rest of the response. */
export const createOptionalListSchema = <Item>(itemSchema: z.ZodType<Item>) =>
  createListSchema(itemSchema).catch(() => []);
