import { ignoreError } from '../../utils/promises';
import type { KeyValueDatabase } from '../device/types';
import { Failure } from '../failure';
import { decodeRecord, encodeRecord } from './envelope';
import { createKeyedQueue } from './keyedQueue';
import type { RecordDatabase, RecordDefinition } from './types';

/** The prefix of the keys under which unreadable values of `key` are kept. */
export const getQuarantinePrefix = (key: string) => `quarantine/${key}/`;

export const createRecordDatabase = (
  database: KeyValueDatabase,
  onWriteFailure: () => void,
): RecordDatabase => {
  const queue = createKeyedQueue();
  let isClosed = false;

  const runOperation = <Result>(
    key: string,
    operation: () => Promise<Result>,
  ) =>
    queue.enqueueTask(key, async () => {
      if (isClosed) {
        throw new Failure(
          'aborted',
          `The database was closed before key "${key}" was accessed`,
        );
      }
      return operation();
    });

  const readText = (key: string) =>
    database.getItem(key).catch(error => {
      throw new Failure('storage', `Reading key "${key}" failed: ${error}`);
    });

  /** A null `text` deletes the key. */
  const writeText = (key: string, text: string | null) =>
    (text === null
      ? database.removeItem(key)
      : database.setItem(key, text)
    ).catch(error => {
      onWriteFailure();
      throw new Failure('storage', `Writing key "${key}" failed: ${error}`);
    });

  const readValue = async <Value>(record: RecordDefinition<Value>) => {
    const text = await readText(record.key);
    if (text === null) {
      return undefined;
    }
    const value = decodeRecord(record, text);
    if (value === undefined && !record.isCache) {
      // The text is kept under another key, so that the next write cannot destroy it.
      await writeText(`${getQuarantinePrefix(record.key)}${Date.now()}`, text);
      await writeText(record.key, null);
    }
    return value;
  };

  const write: RecordDatabase['write'] = (record, value) =>
    runOperation(record.key, () =>
      writeText(record.key, encodeRecord(record, value)),
    );

  return {
    read: record => runOperation(record.key, () => readValue(record)),

    write,

    writeCache: (record, value) => write(record, value).catch(ignoreError),

    update: (record, change) =>
      runOperation(record.key, async () => {
        const current = await readValue(record);
        const next = change(current);
        if (next !== current) {
          await writeText(record.key, encodeRecord(record, next));
        }
        return next;
      }),

    remove: key => runOperation(key, () => writeText(key, null)),

    listKeys: prefix =>
      runOperation(prefix, async () => {
        const keys = await database.getAllKeys().catch(error => {
          throw new Failure('storage', `Listing keys failed: ${error}`);
        });
        return keys.filter(key => key.startsWith(prefix)).sort();
      }),

    close: async () => {
      isClosed = true;
      await queue.waitUntilIdle();
    },
  };
};
