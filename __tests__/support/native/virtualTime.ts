import { setImmediate as flushTasks } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import axios from 'axios';

const STEP_MS = 500;
/** Longer than a request's 15-second timeout, and shorter than two in a row. */
const DEFAULT_TIMEOUT_MS = 20_000;

const pendingRequests = new Set<Promise<unknown>>();

/** Fakes the timers. They advance only between HTTP exchanges, so a slow machine changes no result. */
export const setUpVirtualTime = () => {
  const sendRequest = axios.getAdapter('fetch');
  axios.defaults.adapter = config => {
    const request = sendRequest(config).finally(() =>
      pendingRequests.delete(request),
    );
    pendingRequests.add(request);
    return request;
  };

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
};

export const waitForResponses = async () => {
  do {
    await Promise.allSettled([...pendingRequests]);
    await flushTasks();
  } while (pendingRequests.size > 0);
};

export const advanceTime = async (durationMs: number) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(async () => {
      await waitForResponses();
      jest.advanceTimersByTime(STEP_MS);
      await waitForResponses();
    });
  }
};

/** Advances the time until `assert` stops throwing, and resolves to its result. */
export const advanceUntil = async <Result>(
  assert: () => Result,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> => {
  for (let elapsedMs = STEP_MS; ; elapsedMs += STEP_MS) {
    await advanceTime(STEP_MS);
    try {
      return assert();
    } catch (error) {
      if (elapsedMs >= timeoutMs) {
        throw error;
      }
    }
  }
};
