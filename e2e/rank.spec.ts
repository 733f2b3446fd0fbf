import { expect, test } from './support/fixtures';

const openFromMore = async (app, username, buttonName) => {
  await app.signIn(username);
  await app.openTab('More');
  await app.pressButton(buttonName);
};

test('acceptance 8: calculator', async ({ app, page }) => {
  await openFromMore(app, 'collector', /Your rank/);
  await expect(page.getByRole('heading', { name: 'Diamond 2' })).toBeVisible();
  await expect(
    page.getByText('Peak Ascendant 1 · Episode 14 Act I'),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: /RR change per match/ }),
  ).toBeVisible();
  const gain = page.getByRole('textbox', { name: 'Average gain' });

  await gain.fill('20');
  await expect(page.getByRole('status')).toHaveText(
    '3 matchesto reach Diamond 3',
  );

  await app.pressButton('Lower the gain');
  await expect(page.getByRole('status')).toContainText('4 matches');

  await gain.fill('0');
  await expect(page.getByRole('alert')).toHaveText('Enter 1–50');
  await expect(page.getByRole('status')).not.toContainText('matches');
});

test('an Immortal aims at the next threshold of their region', async ({
  app,
  page,
}) => {
  await openFromMore(app, 'immortal', /Your rank/);
  await page.getByRole('textbox', { name: 'Average gain' }).fill('17,5');

  await expect(page.getByText('312 / 450 RR')).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(
    '8 matchesto reach Radiant',
  );
});

test('the leaderboard pages, finds a name#tag and survives a refusing region', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({
    username: 'immortal',
    isRefusedByForeignShards: true,
  });
  await openFromMore(app, 'immortal', /Leaderboard/);
  const search = page.getByRole('searchbox');
  const ownRow = page.getByRole('group', { name: /Tiny Anvil, You, #777/ });

  await page.getByRole('group', { name: /^6, Hidden/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(
      page.getByRole('group', { name: /^1[1-9]\d,/ }).first(),
    ).toBeVisible({ timeout: 500 });
  }).toPass();

  await search.fill('tiny anvil#778');
  await expect(page.getByText('No player found')).toBeVisible();
  await search.fill('tiny anvil#777');
  await expect(ownRow).toBeVisible();

  await standIn.clearRequests();
  await page.getByRole('radio', { name: 'Europe' }).click();
  await app.pressButton('Show my region');
  await expect(ownRow).toBeVisible();
  const requests = await standIn.getRequests();
  expect(requests.filter(({ host }) => host.startsWith('auth.'))).toEqual([]);
});
