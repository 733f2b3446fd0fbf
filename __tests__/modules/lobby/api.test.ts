import { fetchLobbyState } from '../../../src/modules/lobby/api';
import { setUpHarness } from '../../support/harness';

const username = 'collector';
const harness = setUpHarness();

/** Signs in and returns a function that runs one poll in the given phase. */
const createPoll = async () => {
  const scope = await harness.launchSignedIn();
  let state;
  return async phase => {
    await harness.standIn.setLobbyPhase({ username, phase });
    await harness.standIn.clearRequests();
    state = await fetchLobbyState(scope, state);
    return {
      ...state,
      requestCount: (await harness.standIn.getRequests()).length,
    };
  };
};

const PHASES = ['none', 'agentSelect', 'inGame'];

test.each(PHASES.flatMap(from => PHASES.map(to => [from, to])))(
  'a poll from %s to %s stays within its request budget',
  async (from, to) => {
    const runPoll = await createPoll();
    await runPoll(from);
    const { lobby, requestCount } = await runPoll(to);

    expect(lobby?.phase ?? 'none').toBe(to);
    expect(requestCount).toBeLessThanOrEqual(from === to ? 2 : 3);
  },
);

test('keeps the lobby through a 404 as agent select ends', async () => {
  const runPoll = await createPoll();
  const { lobby } = await runPoll('agentSelect');
  await harness.standIn.configureAccount({ username, isPregameEnding: true });

  expect((await runPoll('agentSelect')).lobby).toEqual(lobby);
});

test.each([
  { State: 'POST_GAME', ProvisioningFlow: 'Matchmaking' },
  { State: 'IN_PROGRESS', ProvisioningFlow: 'ShootingRange' },
])('has no lobby, and stays within 2 requests, for %j', async fields => {
  const runPoll = await createPoll();
  await harness.standIn.overrideReply({
    urlIncludes: '/core-game/v1/matches/',
    body: { MatchID: 'match', Players: [], ...fields },
  });
  await runPoll('inGame');

  expect(await runPoll('inGame')).toMatchObject({
    lobby: null,
    requestCount: 2,
  });
});

test.each(['agentSelect', 'inGame'])('keeps no secret of %s', async phase => {
  const runPoll = await createPoll();

  expect(JSON.stringify(await runPoll(phase))).not.toContain(
    'stand-in-lobby-secret',
  );
});
