import { expect, test } from './support/fixtures';

const UNREADABLE_TITLE = 'Couldn’t read the game’s reply';

test('the pass shows its level, its full track and a preview of each kind of reward', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Pass');

  await expect(page.getByRole('heading', { name: 'Level 27' })).toBeVisible();
  await expect(page.getByText('Chapter 6 · 33 days left')).toBeVisible();
  await expect(page.getByText('8,600 XP to')).toBeVisible();
  await expect(page.getByText('53,650 / 107,500')).toBeVisible();
  await expect(page.getByText('20,344 XP a day')).toBeVisible();

  const sheet = page.getByRole('dialog');
  for (const [level, kind, status] of [
    [27, 'Player card', 'Earned'],
    [28, 'Charm', '8,600 XP to go'],
    [29, 'Weapon skin', '30,850 XP to go'],
    [30, 'Spray', '53,850 XP to go'],
    [31, 'Currency', '77,600 XP to go'],
    [32, 'Title', '102,100 XP to go'],
    [33, 'Flex', '127,350 XP to go'],
  ] as const) {
    await app.pressButton(new RegExp(`^Level ${level}, .*Premium pass`));
    await expect(sheet).toContainText(`${kind} · Level ${level}`);
    await expect(sheet).toContainText(status);
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toHaveCount(0);
  }

  await app.pressButton('Full track');
  await expect(
    page.getByRole('button', { name: /^Level 5, .*, Free, Earned$/ }),
  ).toBeVisible();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: 'Epilogue' })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('weekly missions show their progress and timer, also offline', async ({
  app,
  page,
  context,
}) => {
  await app.signIn();
  await app.openTab('Pass');

  await expect(page.getByText('Resets in')).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Get 50 headshots' }),
  ).toHaveAttribute('aria-valuenow', '76');
  await expect(page.getByText('Done', { exact: true })).toHaveCount(1);
  await expect(page.getByRole('heading', { name: 'Level 27' })).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByRole('status')).toHaveText([/^Offline, last updated/]);
  await expect(page.getByText('38 / 50')).toBeVisible();
});

test('a new act that the catalogue lacks replaces the stored pass', async ({
  app,
  page,
  standIn,
}) => {
  await app.signIn('immortal');
  await app.openTab('Pass');
  await expect(page.getByText('Pass complete')).toBeVisible();
  await expect(page.getByText('XP a day')).toHaveCount(0);

  await standIn.configureAccount({
    username: 'immortal',
    isActUnknownToCatalogue: true,
    omitsRefillTime: true,
  });
  await app.launch();
  await app.openTab('Pass');

  await expect(page.getByText('A new pass has started')).toBeVisible();
  await expect(page.getByText('Pass complete')).toHaveCount(0);
  await expect(page.getByText(/^Ends in 3[23]d/)).toBeVisible();
});

test('unreadable missions leave the pass readable, and a retry restores them', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.overrideReply({
    urlIncludes: '/contracts/v1/contracts/',
    body: { Contracts: [], Missions: { Weekly: [] } },
  });
  await app.signIn('newcomer');
  await app.openTab('Pass');

  await expect(page.getByRole('heading', { name: 'Level 0' })).toBeVisible();
  await expect(page.getByText('Play a match to earn a reward')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText([UNREADABLE_TITLE]);

  await standIn.clearOverrides();
  await app.pressButton('Try again');

  await expect(page.getByText('0 / 50')).toBeVisible();
});
