import { focusManager } from '@tanstack/react-query';
import { fetchLobbyState } from '../../../src/modules/lobby/api';
import { startLobbyPolling } from '../../../src/modules/lobby/polling';
import { ratingUpdatesQuery } from '../../../src/modules/matches/api';
import { contractsQuery } from '../../../src/modules/pass/api';
import { ownRankQuery } from '../../../src/modules/rank/api';
import { createQueryClient } from '../../../src/services/api/queryClient';

// Fake timers cannot drive the stand-in's sockets.
jest.mock('../../../src/modules/lobby/api');

const RESULT_KEYS = [
  ratingUpdatesQuery.key,
  ownRankQuery.key,
  contractsQuery.key,
];

let scope;
let stopPolling;

const setLobby = lobby =>
  jest.mocked(fetchLobbyState).mockResolvedValue({ lobby });

const cacheResults = () =>
  RESULT_KEYS.forEach(key => scope.queryClient.setQueryData(key, {}));

const listInvalidatedKeys = () =>
  RESULT_KEYS.filter(key => scope.queryClient.getQueryState(key).isInvalidated);

const enterAndLeavePhase = async phase => {
  setLobby({ phase, matchId: 'match' });
  stopPolling = startLobbyPolling(scope);
  await jest.advanceTimersByTimeAsync(0);
  setLobby(null);
  await scope.queryClient.refetchQueries({ type: 'active' });
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  focusManager.setFocused(true);
  scope = { queryClient: createQueryClient() };
  cacheResults();
});

afterEach(() => {
  stopPolling();
  jest.useRealTimers();
});

test('does not poll when it starts in the background', async () => {
  focusManager.setFocused(false);
  stopPolling = startLobbyPolling(scope);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(fetchLobbyState).not.toHaveBeenCalled();
});

test('invalidates matches, rank and pass when a match ends', async () => {
  await enterAndLeavePhase('inGame');

  expect(listInvalidatedKeys()).toEqual(RESULT_KEYS);
});

test('invalidates them again once the publisher has the results', async () => {
  await enterAndLeavePhase('inGame');
  cacheResults();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(listInvalidatedKeys()).toEqual(RESULT_KEYS);
});

test('invalidates nothing when agent select is abandoned', async () => {
  await enterAndLeavePhase('agentSelect');

  expect(listInvalidatedKeys()).toEqual([]);
});
