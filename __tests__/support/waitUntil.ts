import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4000;

export const waitUntil = async (predicate: () => unknown) => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await predicate()) {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting for ${predicate}`);
};
