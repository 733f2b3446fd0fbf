import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { type Failure, toFailure } from '../services/failure';
import type {
  RecordDatabase,
  RecordDefinition,
} from '../services/storage/types';
import { shareInFlight } from '../utils/promises';

interface RecordState<Value> {
  /** Undefined until the record has been read. */
  value: Value | undefined;
  readFailure: Failure | null;
}

/** A zustand store that mirrors one record. Its state changes only after a successful write. */
export const createRecordStore = <Value>(
  records: RecordDatabase,
  record: RecordDefinition<Value>,
  defaultValue: Value,
) => {
  const store = createStore<RecordState<Value>>(() => ({
    value: undefined,
    readFailure: null,
  }));

  const setValue = (value: Value) => {
    store.setState({ value, readFailure: null });
    return value;
  };

  const readOnce = shareInFlight(async () => {
    try {
      return setValue((await records.read(record)) ?? defaultValue);
    } catch (error) {
      store.setState({ readFailure: toFailure(error) });
      throw error;
    }
  });

  const load = async (): Promise<Value> => {
    const { value } = store.getState();
    return value === undefined ? readOnce() : value;
  };

  const runExclusively = pLimit(1);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    /** Resolves to the current value, reading the record on first use. */
    load,

    /** `change` receives the value in memory, so the parts that it keeps retain their identity. */
    update: (change: (current: Value) => Value) =>
      runExclusively(async () => {
        const current = await load();
        const next = change(current);
        if (next === current) {
          return current;
        }
        await records.write(record, next);
        return setValue(next);
      }),
  };
};

export type RecordStore<Value> = ReturnType<typeof createRecordStore<Value>>;
