import { ignoreError } from '../../utils/promises';

/** Runs tasks with the same key in order, and tasks with different keys concurrently. */
export const createKeyedQueue = () => {
  const tailsByKey = new Map<string, Promise<unknown>>();

  return {
    enqueueTask: <Result>(key: string, runTask: () => Promise<Result>) => {
      const result = tailsByKey.get(key)?.then(runTask) ?? runTask();
      const tail = result.catch(ignoreError).then(() => {
        if (tailsByKey.get(key) === tail) {
          tailsByKey.delete(key);
        }
      });
      tailsByKey.set(key, tail);
      return result;
    },

    waitUntilIdle: () => Promise.all(tailsByKey.values()),
  };
};
