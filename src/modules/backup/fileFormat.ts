import { z } from 'zod';
import { parseJson } from '../../utils/json';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './schema';
import type { Backup } from './types';

export const MAX_FILE_MEGABYTES = 100;

/** What a UTF-8 decoder makes of bytes in another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().catch(BACKUP_VERSION),
});

export const assertFileSize = (byteCount: number) => {
  if (byteCount > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new BackupError('tooLarge');
  }
};

/** A replacement character in the data is escaped, so a literal one always means a decoding error. */
export const serializeBackup = (backup: Backup) =>
  JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');

const diagnoseInvalidJson = (text: string) => {
  if (text.includes(BACKUP_FORMAT)) {
    return 'invalidJson';
  }
  // UTF-16 read as UTF-8 has a NUL between its ASCII characters.
  const isUtf16 = text.includes([...BACKUP_FORMAT].join('\0'));
  return isUtf16 ? 'wrongEncoding' : 'notBackup';
};

/** Validates the whole file, and throws a `BackupError` for its first problem. */
export const parseBackup = (text: string): Backup => {
  // `trim` also removes a byte-order mark.
  const json = parseJson(text.trim());
  if (json === undefined) {
    throw new BackupError(diagnoseInvalidJson(text));
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new BackupError('notBackup');
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError('wrongEncoding');
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new BackupError('invalidValue', path);
  }
  return result.data;
};
