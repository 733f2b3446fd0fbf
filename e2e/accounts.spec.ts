import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../dev/stand-in/client/logins';
import { expect, test } from './support/fixtures';
import { readDeviceStorage } from './support/readDeviceStorage';

const COLLECTOR = TEST_LOGINS.find(login => login.username === 'collector');

const removeAccount = async (page: Page, gameName: string) => {
  await page.getByRole('button', { name: `Options for ${gameName}` }).click();
  for (const name of [gameName, `Remove ${gameName}?`]) {
    await page
      .getByRole('dialog', { name, exact: true })
      .getByRole('button', { name: 'Remove account' })
      .click();
  }
};

test('acceptance 6: Account limit', async ({ app, page }) => {
  await app.signIn('collector');
  for (const username of ['newcomer', 'immortal', 'placements', 'cyrillic']) {
    await app.addAccount(username);
  }
  await app.openSettings();
  await expect(page.getByText('5 of 5')).toBeVisible();

  await app.pressButton('Add account');

  await expect(page.getByText('Up to five accounts')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a switch draws the cached shop with no response and no frame of the other account', async ({
  app,
  page,
  standIn,
}) => {
  const revealFirstOffer = async (username: string) => {
    const { name } = (await standIn.getShop({ username })).offers[0];
    await app.pressButton(/^Reveal offer 1/);
    await expect(page.getByText(name)).toBeVisible();
    return name;
  };
  await app.signIn('collector');
  const collectorSkin = await revealFirstOffer('collector');
  await app.addAccount('immortal');
  const immortalSkin = await revealFirstOffer('immortal');
  await standIn.holdReplies();
  await app.launch();
  await expect(page.getByText(immortalSkin)).toBeVisible();
  await page.evaluate(() => {
    window.recordedFrames = new Set();
    new MutationObserver(() =>
      window.recordedFrames.add(
        document.querySelector('[aria-label^="Switch account"]')?.ariaLabel +
          document.body.textContent,
      ),
    ).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });

  await app.switchAccount('collector');

  await expect(page.getByText(collectorSkin)).toBeVisible();
  const frames = await page.evaluate(() => [...window.recordedFrames]);
  const mixedFrames = frames.filter(frame =>
    frame.includes(
      frame.startsWith('Switch account, now Marrowlight')
        ? immortalSkin
        : collectorSkin,
    ),
  );
  expect(frames.length).toBeGreaterThan(1);
  expect(mixedFrames).toEqual([]);
});

test('a removed account leaves no data, and removing the last returns to Welcome', async ({
  app,
  page,
}) => {
  await app.signIn('collector');
  for (const tab of ['Loadout', 'Matches', 'Pass', 'More']) {
    await app.openTab(tab);
  }
  await expect(
    page.getByRole('button', { name: 'Your rank Diamond 2' }),
  ).toBeVisible();
  await app.addAccount('newcomer');
  await app.openSettings();
  expect(await readDeviceStorage(page)).toContain(COLLECTOR.gameName);

  await removeAccount(page, COLLECTOR.gameName);

  await expect(page.getByText('Marrowlight removed')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(
    new RegExp(`${COLLECTOR.puuid}|${COLLECTOR.gameName}`),
  );

  await removeAccount(page, 'second wind');

  await expect(
    page.getByRole('button', { name: 'Sign in with game account' }),
  ).toBeVisible();
});

test.describe('when a renewal is refused after a delay', () => {
  test.beforeEach(async ({ app, standIn }) => {
    await app.signIn('collector');
    await app.addAccount('immortal');
    await standIn.refuseCookies({ username: 'immortal' });
    await standIn.holdReplies({
      urlIncludes: '/api/v1/authorization',
      username: 'immortal',
    });
    await standIn.expireTokens();
    await app.openTab('More');
  });

  test('switching back to the account opens the sign-in page above the same tab', async ({
    app,
    page,
    standIn,
  }) => {
    const avatar = page.getByRole('radio', { name: 'Marrowlight' });
    await avatar.click();
    await expect(avatar).toBeChecked();
    await standIn.releaseReplies();
    await app.openSettings();

    await app.pressButton(/^Tiny Anvil.*Sign in again/);
    await app.submitSignInPage('immortal');

    await expect(page.getByRole('tab', { selected: true })).toHaveText('More');
    await expect(page.getByText('Immortal 3')).toBeVisible();
  });

  test('the page for adding another account is not restarted', async ({
    app,
    page,
    standIn,
  }) => {
    await app.openSettings();
    await app.pressButton('Add account');
    const usernameField = page.frameLocator('iframe').getByLabel('Username');
    await usernameField.fill('newcomer');

    await standIn.releaseReplies();
    await expect(page.getByText('Sign in again').first()).toBeAttached();

    await expect(usernameField).toHaveValue('newcomer');
  });
});
