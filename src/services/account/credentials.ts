import { z } from 'zod';
import type { Keystore } from '../device/types';
import { Failure } from '../failure';
import { decodeRecord, encodeRecord } from '../storage/envelope';
import type { RecordDefinition } from '../storage/types';
import type { Credentials } from './types';

const cookieJarSchema = z.record(z.string(), z.string());

const credentialsSchema = z.object({
  accessToken: z.string(),
  entitlementToken: z.string(),
  expiresAt: z.number(),
  cookies: cookieJarSchema,
  previousCookies: cookieJarSchema,
});

const getCredentialsRecord = (
  accountId: string,
): RecordDefinition<Credentials> => ({
  key: accountId,
  version: 1,
  schema: credentialsSchema,
});

/** Resolves to undefined when the entry is missing or invalid. */
export const readCredentials = async (
  keystore: Keystore,
  accountId: string,
) => {
  const record = getCredentialsRecord(accountId);
  const text = await keystore.read(record.key).catch(() => {
    throw new Failure('storage', 'Reading the keystore entry failed');
  });
  return text === null ? undefined : decodeRecord(record, text);
};

export const writeCredentials = (
  keystore: Keystore,
  accountId: string,
  credentials: Credentials,
) => {
  const record = getCredentialsRecord(accountId);
  return keystore
    .write(record.key, encodeRecord(record, credentials))
    .catch(() => {
      throw new Failure('storage', 'Writing the keystore entry failed');
    });
};
