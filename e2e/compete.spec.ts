import { expect, test } from './support/fixtures';

test('the Premier team shows its division, record, members and matches', async ({
  app,
  page,
  standIn,
}) => {
  const history = await standIn.getMatches({ username: 'premier', count: 100 });
  const matches = history.filter(match => match.queueId === 'premier');
  const winCount = matches.filter(match => match.outcome === 'win').length;
  await app.signIn('premier');
  await app.openTab('More');
  await app.pressButton(/^Premier team/);

  await expect(page.getByRole('heading', { name: 'Late Buses' })).toBeVisible();
  await expect(page.getByText('Advanced 3')).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^Won–lost/ }),
  ).toHaveAccessibleName(`Won–lost ${winCount}–${matches.length - winCount}`);
  await expect(page.getByRole('listitem')).toHaveCount(6);
  await expect(page.getByRole('listitem').first()).toHaveText(
    'Night FerryYou · Owner',
  );
  const matchRows = page.getByRole('button', { name: /^(Victory|Defeat),/ });
  await expect(matchRows).toHaveCount(matches.length);
  await expect(matchRows.last()).toContainText('Soft Boiled');

  await matchRows.first().click();

  await expect(page.getByRole('heading', { name: 'Your team' })).toBeVisible();
});

test('esports has a live match, a league filter and results by day', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('More');
  await app.pressButton(/^Esports/);
  const matchCards = page.getByRole('group', { name: 'versus' });

  await expect(
    page.getByRole('group', { name: /^Live, .*, 1–0, EMEA, Playoffs$/ }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'EMEA' }).click();
  await expect(matchCards).toHaveCount(4);
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'TBD versus TBD' }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(matchCards).toHaveCount(3);
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('esports names stay offline after a language change, and follow it once online', async ({
  app,
  page,
  context,
}) => {
  await app.signIn();
  await app.openTab('More');
  await app.pressButton(/^Esports/);
  await expect(page.getByRole('radio', { name: 'China' })).toBeVisible();
  await app.pressButton('Back');

  await context.setOffline(true);
  await app.pressButton(/^Settings/);
  await app.pressButton(/^Language/);
  await page.getByRole('radio', { name: 'Indonesia' }).click();
  await app.pressButton('Kembali');
  await app.pressButton(/^Esport/);
  await expect(page.getByRole('radio', { name: 'Jadwal' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'China' })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('radio', { name: 'Tiongkok' })).toBeVisible();
});

test('a changed shape gives Premier and esports a retry card each, before their empty pages', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({
    username: 'collector',
    isEsportsOffSeason: true,
  });
  await app.signIn();
  await app.openTab('More');

  for (const [menuName, urlIncludes, emptyTitle] of [
    [/^Premier team/, '/premier/', 'You’re not in a team'],
    [/^Esports/, '/esports-service/', 'Between seasons'],
  ] as const) {
    await standIn.setFault({ kind: 'changedShape', urlIncludes });
    await app.pressButton(menuName);
    await expect(page.getByRole('alert')).toContainText(
      'Couldn’t read the game’s reply',
    );

    await standIn.setFault(null);
    await app.pressButton('Try again');
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await app.pressButton('Back');
  }
});

test('a long Premier season shows ten matches at a time', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.configureAccount({ username: 'premier', matchCount: 44 });
  await app.signIn('premier');
  await app.openTab('More');
  await app.pressButton(/^Premier/);
  const matchRows = page.getByRole('button', { name: /^(Victory|Defeat),/ });
  await expect(matchRows).toHaveCount(10);

  await app.pressButton('Show more matches');

  await expect(matchRows).toHaveCount(15);
});
