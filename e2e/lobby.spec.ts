import { expect, test } from './support/fixtures';

const username = 'collector';
const POLL_INTERVAL_MS = 10_000;
const POLL_PATH = /^\/(pregame|core-game)\/v1\/\w+\/[\w-]+$/;
const RANK_PATH = /^\/mmr\/v1\/players\/[\w-]+$/;

const getBanner = page =>
  page.getByRole('button', { name: /See who is in your lobby/ });

const getRankedRows = page =>
  page
    .getByRole('group')
    .getByRole('button', { name: /(Iron|Platinum|Diamond|Ascendant) \d$/ });

const findRequests = async (standIn, pathPattern) =>
  (await standIn.getRequests()).filter(({ path }) => pathPattern.test(path));

/** Runs one poll after another until `assertState` passes. */
const pollUntil = (page, assertState) =>
  expect(async () => {
    await page.clock.fastForward(POLL_INTERVAL_MS);
    await assertState({ timeout: 2000 });
  }).toPass();

const openLobbyInGame = async ({ app, page, standIn }) => {
  await standIn.setLobbyPhase({ username, phase: 'inGame' });
  const lobby = await standIn.getLobby({ username });
  await app.signIn();
  await expect(getBanner(page)).toContainText(`In game · ${lobby.mapName}`);
  await standIn.clearRequests();
  await getBanner(page).click();
  await expect(getRankedRows(page)).toHaveCount(10);
  return lobby;
};

test('the lobby goes from none to agent select, in game and none', async ({
  app,
  page,
  standIn,
}) => {
  await page.clock.install();
  await app.signIn();
  await expect.poll(() => findRequests(standIn, POLL_PATH)).toHaveLength(2);
  await expect(getBanner(page)).toHaveCount(0);

  await standIn.setLobbyPhase({ username, phase: 'agentSelect' });
  await pollUntil(page, options =>
    expect(getBanner(page)).toContainText('Agent select', options),
  );
  expect(await findRequests(standIn, RANK_PATH)).toEqual([]);
  await getBanner(page).click();
  await expect(getRankedRows(page)).toHaveCount(5);
  await expect(page.getByText('3 of 5 locked in')).toBeVisible();

  await standIn.setLobbyPhase({ username, phase: 'inGame' });
  await pollUntil(page, options =>
    expect(getRankedRows(page)).toHaveCount(10, options),
  );
  expect(await findRequests(standIn, RANK_PATH)).toHaveLength(10);

  await app.pressButton('Back');
  await app.openTab('More');
  const ownRank = page.getByRole('button', { name: /Your rank/ });
  await expect(ownRank).toContainText('40');
  await expect(getBanner(page)).toBeVisible();
  await standIn.finishMatch({ username, ratingEarned: 22 });
  await pollUntil(page, options =>
    expect(getBanner(page)).toHaveCount(0, options),
  );
  await expect(ownRank).toContainText('62');
});

test('the next match gets fresh ranks', async ({ app, page, standIn }) => {
  await page.clock.install();
  await openLobbyInGame({ app, page, standIn });

  await standIn.finishMatch({ username });
  await pollUntil(page, options =>
    expect(page.getByText('You’re not in a match')).toBeVisible(options),
  );
  await standIn.configureAccount({ username, tier: 3 });
  await standIn.setLobbyPhase({ username, phase: 'agentSelect' });

  await pollUntil(page, options =>
    expect(getRankedRows(page).first()).toContainText('Iron 1', options),
  );
});

test('the lobby opens within 14 requests and never looks up a hidden player', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({
    username,
    hasLobbyPlayerWithoutLoadout: true,
    hasUpperCaseAgentIds: true,
  });
  const { players } = await openLobbyInGame({ app, page, standIn });
  const openSummary = name => page.getByRole('button', { name }).last().click();

  expect((await standIn.getRequests()).length).toBeLessThanOrEqual(14);
  expect(await findRequests(standIn, /loadouts|match-/)).toEqual([]);

  const { gameName, agentName, accountLevel } = players[5];
  await openSummary(`${gameName} ${agentName} · Level ${accountLevel}`);
  await expect(
    page.getByRole('group', { name: 'Loadout' }).getByRole('group'),
  ).toHaveCount(21);
  await expect(page.getByRole('group', { name: /assists/ })).toHaveCount(5);
  await app.pressButton('Back');

  await openSummary(players.find(player => !player.hasLoadout).gameName);
  await expect(page.getByText('No loadout to show')).toBeVisible();
  await app.pressButton('Back');

  await openSummary('Hidden');
  await expect(page.getByText('This player is private')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Loadout' })).toBeVisible();
  const lookups = JSON.stringify(
    await findRequests(standIn, /name-service|match-history/),
  );
  expect(
    players.slice(1).filter(({ puuid }) => !lookups.includes(puuid)),
  ).toEqual(players.filter(player => player.isIncognito));
});

test('one poll serves every tab, and stops in the background and offline', async ({
  app,
  page,
  standIn,
}) => {
  // Unlike `context.setOffline`, this leaves the stand-in reachable, so it records a stray poll.
  const setSystemState = state =>
    page.evaluate(({ isOnline = true, visibility = 'visible' }) => {
      Object.defineProperty(Navigator.prototype, 'onLine', {
        value: isOnline,
        configurable: true,
      });
      Object.defineProperty(document, 'visibilityState', {
        value: visibility,
        configurable: true,
      });
      navigator.connection.dispatchEvent(new Event('change'));
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const expectPollCount = count =>
    expect.poll(() => findRequests(standIn, POLL_PATH)).toHaveLength(2 * count);

  await page.clock.install();
  await app.signIn();
  await expectPollCount(1);
  await app.openTab('Pass');
  await app.openTab('More');

  for (const pausedState of [{ visibility: 'hidden' }, { isOnline: false }]) {
    await setSystemState(pausedState);
    await page.clock.fastForward(POLL_INTERVAL_MS);
    await expect
      .poll(async () => (await findRequests(standIn, POLL_PATH)).length % 2)
      .toBe(0);
    await standIn.clearRequests();
    await page.clock.runFor(3 * POLL_INTERVAL_MS);
    await expectPollCount(0);

    await setSystemState({});
    await expectPollCount(1);
  }
});
