import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AccountScope } from '../../services/account/types';
import { isFailure } from '../../services/failure';
import { getSyncStore } from '../../store/matches.store';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { getNextIndex } from './cursor';
import { syncHistoryPage, syncRatingPage } from './pages';
import { archivePendingMatch, isDue } from './pendingMatches';

const START_DELAY_MS = 15 * SECOND_MS;
const STEP_DELAY_MS = SECOND_MS;
const IDLE_DELAY_MS = 3 * SECOND_MS;
const FAILURE_DELAY_MS = MINUTE_MS;

/** Sends at most one request. Resolves to false when nothing is due. */
export const runBackfillStep = async (scope: AccountScope) => {
  const state = await getSyncStore(scope).load();
  const dueMatch = state.pendingMatches.find(isDue);
  const ratingIndex = getNextIndex(state.ratingCursor);
  const historyIndex = getNextIndex(state.historyCursor);

  if (dueMatch) {
    await archivePendingMatch(scope, dueMatch.id);
  } else if (historyIndex !== null) {
    await syncHistoryPage(scope, historyIndex);
  } else if (ratingIndex !== null) {
    await syncRatingPage(scope, ratingIndex);
  } else {
    return false;
  }
  return true;
};

/** Resolves to the delay before the next attempt. It yields to whatever a screen is loading. */
const attemptStep = async (scope: AccountScope) => {
  const canRun =
    focusManager.isFocused() &&
    onlineManager.isOnline() &&
    scope.queryClient.isFetching() === 0;
  try {
    return canRun && (await runBackfillStep(scope))
      ? STEP_DELAY_MS
      : IDLE_DELAY_MS;
  } catch (error) {
    return isFailure(error, 'notFound') ? IDLE_DELAY_MS : FAILURE_DELAY_MS;
  }
};

/** Archives every match that the publisher still lists, until the returned function is called. */
export const startBackfill = (scope: AccountScope) => {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout>;

  const scheduleStep = (delayMs: number) => {
    if (!isStopped) {
      timer = setTimeout(() => attemptStep(scope).then(scheduleStep), delayMs);
    }
  };
  scheduleStep(START_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};
