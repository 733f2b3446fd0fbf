import type { AccountScope } from '../../services/account/types';
import { createQueryClient } from '../../services/api/queryClient';
import { decodeRecord, encodeRecord } from '../../services/storage/envelope';
import type { RecordDatabase } from '../../services/storage/types';
import { BackupError } from './BackupError';
import { countUtf8Bytes } from './byteCount';

const MAX_RECORD_BYTES = 1_000_000;

const createDryRunRecords = (records: RecordDatabase): RecordDatabase => {
  const textsByKey = new Map<string, string>();

  const read: RecordDatabase['read'] = async record => {
    const text = textsByKey.get(record.key);
    return text === undefined
      ? records.read(record)
      : decodeRecord(record, text);
  };

  const write: RecordDatabase['write'] = async (record, value) => {
    const text = encodeRecord(record, value);
    if (countUtf8Bytes(text) > MAX_RECORD_BYTES) {
      throw new BackupError('recordTooLarge', record.key);
    }
    if (decodeRecord(record, text) === undefined) {
      throw new BackupError('invalidValue', record.key);
    }
    textsByKey.set(record.key, text);
  };

  return {
    ...records,
    read,
    write,
    writeCache: write,
    update: async (record, change) => {
      const current = await read(record);
      const next = change(current);
      if (next !== current) {
        await write(record, next);
      }
      return next;
    },
  };
};

/**
 * A scope with its own stores that reads the account's records but keeps its writes in memory.
 * A write throws a `BackupError` if its value is too large or could not be read back.
 */
export const createDryRunScope = (scope: AccountScope): AccountScope => ({
  ...scope,
  records: createDryRunRecords(scope.records),
  queryClient: createQueryClient(),
});
