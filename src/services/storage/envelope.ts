import { z } from 'zod';
import { parseJson } from '../../utils/json';
import type { RecordDefinition } from './types';

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export const encodeRecord = <Value>(
  { version }: RecordDefinition<Value>,
  value: Value,
) => JSON.stringify({ version, value });

/** Returns undefined unless `text` holds a valid value in the record's format version. */
export const decodeRecord = <Value>(
  { version, schema }: RecordDefinition<Value>,
  text: string,
): Value | undefined => {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  return envelope?.version === version
    ? schema.safeParse(envelope.value).data
    : undefined;
};
