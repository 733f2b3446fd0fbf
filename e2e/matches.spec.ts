import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sumBy } from '../src/utils/collections';
import { getPictureDifference } from './support/comparePictures';
import { expect, test } from './support/fixtures';

const username = 'collector';

const getRows = (page: Page) => page.getByRole('button', { name: /kills \d+/ });

test('acceptance 9: Offline', async ({ app, context, page, standIn }) => {
  const rifle = page.getByRole('button', { name: /^Rifle,/ });
  await standIn.configureAccount({ username, matchCount: 3 });
  await app.signIn();
  await app.openTab('Matches');
  await expect(getRows(page)).toHaveCount(3);
  await app.openTab('Loadout');
  await expect(rifle).toBeVisible();
  await app.launch();
  await expect(page.getByRole('tablist')).toBeVisible();

  await context.setOffline(true);
  await app.openTab('Matches');

  await expect(getRows(page)).toHaveCount(3);
  await expect(
    page.getByRole('status').filter({ hasText: 'Offline' }),
  ).toHaveText(/^Offline, last updated \d\d:\d\d$/);

  await app.openTab('Loadout');
  await rifle.click();
  await expect(
    page.getByRole('dialog').getByRole('radio', { name: /free/ }).first(),
  ).toBeDisabled();
});

test.describe(() => {
  // The card is then drawn on screen with the same pixels as in the PNG.
  test.use({ viewport: { width: 392, height: 844 }, deviceScaleFactor: 3 });

  test('acceptance 10: Share match', async ({ app, page, standIn }) => {
    await standIn.configureAccount({ username, matchCount: 1 });
    const [{ mapName, ratingEarned, players, teams }] =
      await standIn.getMatches({
        username,
      });
    const { kills, deaths, assists, teamId } = players[0];
    await app.signIn();
    await app.openTab('Matches');
    await getRows(page).click();

    await app.pressButton('Share');
    const download = page.waitForEvent('download');
    await app.pressButton('Share image');
    const png = readFileSync(await (await download).path());

    const card = page.getByRole('figure');
    for (const text of [
      `Victory on ${mapName}`,
      `13–${teams.find(team => !team.won).numPoints}`,
      `+${ratingEarned}`,
      `${kills} / ${deaths} / ${assists}`,
      `${teamId} team`,
    ]) {
      await expect(card).toContainText(text);
    }
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
    expect(
      await getPictureDifference(page, [png, await card.screenshot()]),
    ).toBeLessThan(10);
  });
});

test('the header sums up twenty matches, and older ones load on scroll', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username, matchCount: 22 });
  const matches = await standIn.getMatches({ username, count: 22 });
  const recentMatches = matches.slice(0, 20);
  const winCount = recentMatches.filter(
    match => match.outcome === 'win',
  ).length;
  const ratio =
    sumBy(recentMatches, match => match.players[0].kills) /
    sumBy(recentMatches, match => match.players[0].deaths);
  await app.signIn();
  await app.openTab('Matches');

  await expect(page.getByText('Last 20 matches')).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Win rate' }),
  ).toContainText(`${winCount * 5}%`);
  await expect(
    page.getByRole('group', { name: `K/D ${ratio.toFixed(2)}` }),
  ).toBeVisible();

  await getRows(page).first().hover();
  const { kills, deaths, assists } = matches[21].players[0];
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getRows(page).allInnerTexts()).toContainEqual(
      expect.stringContaining(`${kills} / ${deaths} / ${assists}`),
    );
  }).toPass();
});

test('the mode filter narrows the history and the results by map', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username, matchCount: 5 });
  const { mapName } = (await standIn.getMatches({ username })).find(
    match => match.queueId === 'deathmatch',
  );
  await app.signIn();
  await app.openTab('Matches');

  await page.getByRole('radio', { name: 'Deathmatch' }).click();
  await expect(getRows(page)).toHaveText([/#\d+ of \d+/]);
  await expect(
    page.getByRole('group', { name: 'Avg combat score –' }),
  ).toBeVisible();

  await app.pressButton('Results by agent and map');
  await page.getByRole('radio', { name: 'By map' }).click();
  await page.getByRole('radio', { name: 'Deathmatch' }).click();
  await expect(page.getByRole('group', { name: /Won/ })).toHaveText([
    new RegExp(`^${mapName}Won 0, lost 1`),
  ]);
});

test('Progress shows a promotion as a gain, and is the only view that requests XP', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username, matchCount: 0, tier: 19, rr: 96 });
  const { xp } = await standIn.finishMatch({ username, ratingEarned: 19 });
  const countXpRequests = async () =>
    (await standIn.getRequests()).filter(({ path }) =>
      path.startsWith('/contracts/v1/players/'),
    ).length;
  await app.signIn();
  await app.openTab('Matches');
  await expect(getRows(page)).toContainText('+19 RR');
  expect(await countXpRequests()).toBe(0);

  await page.getByRole('radio', { name: 'Progress' }).click();

  await expect(
    page.getByRole('button', { name: 'Promoted, Diamond 3, 15 RR' }),
  ).toContainText(`+19 RR+${xp.toLocaleString('en-GB')} XP`);
  expect(await countXpRequests()).toBe(1);
});

test('the scoreboard shows agents until the names arrive', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username, matchCount: 1 });
  const [{ players, teams }] = await standIn.getMatches({ username });
  const ownTeam = page.getByRole('list', { name: 'Your team' });
  await app.signIn();
  await standIn.setFault({ kind: 'serverError', urlIncludes: 'name-service' });
  await app.openTab('Matches');
  await getRows(page).click();

  await expect(ownTeam).toContainText(players[1].agentName);
  await expect(page.getByText('Hidden')).toHaveCount(0);
  await expect(
    ownTeam.getByRole('listitem', { name: 'Marrowlight, You' }),
  ).toContainText('Ace');
  await expect(page.getByRole('listitem', { name: /^Round \d+/ })).toHaveCount(
    teams[0].roundsPlayed,
  );

  await expect(page.getByText('Couldn’t load player names')).toBeVisible();
  await standIn.setFault(null);
  await app.pressButton('Try again');
  await expect(ownTeam).toContainText(players[1].gameName);
});

test('a match that failed is retried from its row', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username, matchCount: 3 });
  const [{ id }] = await standIn.getMatches({ username });
  await standIn.setFault({ kind: 'serverError', urlIncludes: id });
  await app.signIn();
  await app.openTab('Matches');
  await expect(getRows(page)).toHaveCount(2);
  const failedRow = page.getByRole('button', {
    name: 'This match hasn’t loaded',
  });
  await expect(failedRow).toBeVisible();

  await standIn.setFault(null);
  await failedRow.click();

  await expect(getRows(page)).toHaveCount(3);
});
