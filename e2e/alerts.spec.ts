import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../dev/stand-in/client/logins';
import { expect, test } from './support/fixtures';

const username = 'collector';
const { puuid } = TEST_LOGINS.find(login => login.username === username);
const COLLECTOR_LINK = `buyphase://shop?account=${puuid}`;

const readNotifications = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('notifications')));

const runBackgroundTask = (page: Page) =>
  page.evaluate(() => window.phoneSystem.runBackgroundTask());

const openLink = (page: Page, link: string) =>
  page.evaluate(url => window.phoneSystem.openLink(url), link);

const expectCollectorShop = async (page: Page) => {
  await expect(
    page.getByRole('button', { name: 'Switch account, now Marrowlight' }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Shop', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

test('a wishlist hit with the app closed raises one notification and one snapshot', async ({
  app,
  page,
  standIn,
}) => {
  await app.signIn(username);
  await app.pressButton('Reveal all');
  await app.pressButton(/^Add Cinderfall Rifle to/);
  await app.pressButton('Turn on alerts');
  await expect(page.getByText('Wishlist alerts are on')).toBeVisible();

  await page.evaluate(() => window.phoneSystem.closeApp());
  await expect(page.getByRole('tablist')).toHaveCount(0);
  await standIn.rotateShop({ username, skinId: 'Cinderfall Rifle' });
  await runBackgroundTask(page);
  await runBackgroundTask(page);
  expect(await readNotifications(page)).toMatchObject([
    { body: 'A skin on your wishlist is in your shop', link: COLLECTOR_LINK },
  ]);

  // From here on, the screens can show only what the task stored.
  await standIn.setFault({ kind: 'serverError', urlIncludes: '/storefront' });
  await app.launch();
  await app.pressButton('Shop history');
  await expect(page.getByText('4 to reveal')).toHaveCount(1);
  await app.pressButton('Back');
  await app.openSettings();
  await expect(page.getByRole('listitem')).toHaveText(
    /^Marrowlight.*\d\d:\d\d$/,
  );
});

test('a link opens its account’s shop', async ({ app, page }) => {
  await app.signIn(username);

  await test.step('from a sheet on a pushed screen', async () => {
    await app.openTab('More');
    await app.openSettings();
    await app.pressButton(/^Language/);
    await expect(page.getByRole('dialog')).toBeVisible();
    await openLink(page, COLLECTOR_LINK);
    await expectCollectorShop(page);
  });

  await test.step('from another tab', async () => {
    await app.openTab('More');
    await openLink(page, COLLECTOR_LINK);
    await expectCollectorShop(page);
  });

  await test.step('from another account', async () => {
    await app.addAccount('immortal');
    await app.openTab('More');
    await openLink(page, COLLECTOR_LINK);
    await expectCollectorShop(page);
  });

  await test.step('on a cold start', async () => {
    await app.switchAccount('immortal');
    await page.goto(`${app.url}&link=${encodeURIComponent(COLLECTOR_LINK)}`);
    await expectCollectorShop(page);
  });
});

test('a reminder that the system blocks starts once it is allowed', async ({
  app,
  page,
}) => {
  const blockedNotice = page.getByText('Your phone is blocking');
  await app.signIn(username);
  await page.evaluate(() =>
    localStorage.setItem('notificationPermission', 'denied'),
  );
  await app.openSettings();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(blockedNotice).toBeVisible();
  expect(await readNotifications(page)).toEqual([]);

  await app.pressButton('Allow');
  await app.launch();
  await app.openSettings();

  await expect(
    page.getByRole('switch', { name: 'Daily reminder' }),
  ).toBeChecked();
  await expect(blockedNotice).toHaveCount(0);
  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([{ title: 'New shop is ready' }]);
});
