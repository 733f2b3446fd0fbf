import type { Page } from '@playwright/test';
import { SCREEN_TOUR, setUpTour, visitScreen } from '../dev/shared/screenTour';
import { getTranslator } from '../src/i18n';
import { findEnglishLabels } from './support/findEnglishLabels';
import { expect, test } from './support/fixtures';

const TEXT_COLORS = { light: 'rgb(23, 15, 46)', dark: 'rgb(247, 244, 255)' };
const TEAL_ON_LIGHT = 'rgb(0, 103, 95)';

const getTitle = (page: Page) => page.getByRole('heading').first();

test('the theme follows the system until one is chosen', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openSettings();
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS.light);

  await page.getByRole('radio', { name: 'True black' }).click();

  await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS.dark);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('the first frame of a launch has the chosen theme and accent', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openSettings();
  for (const name of ['Light', 'Teal']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const title = document.querySelector('[role=heading]');
      const tabLabel = document.querySelector('[aria-selected=true] [dir]');
      if (title && tabLabel) {
        window.firstFrameColors ??= [title, tabLabel].map(
          element => getComputedStyle(element).color,
        );
      }
    }).observe(document, { childList: true, subtree: true }),
  );

  await app.launch();

  await expect
    .poll(() => page.evaluate(() => window.firstFrameColors))
    .toEqual([TEXT_COLORS.light, TEAL_ON_LIGHT]);
});

test('acceptance 12: Language', async ({ app, page, standIn }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await setUpTour(standIn);
  await app.signIn();
  await app.openSettings();
  expect(await findEnglishLabels(page)).toContain('Accent colour');

  await app.pressButton(/^Language/);
  await page.getByRole('radio', { name: 'ไทย' }).click();

  await expect(getTitle(page)).toHaveText('การตั้งค่า');
  await expect.poll(() => findEnglishLabels(page)).toEqual([]);
  const leaderboard = await standIn.getLeaderboard({ region: 'eu' });
  const playerNames = leaderboard.map(row => row.gameName);
  for (const screen of SCREEN_TOUR) {
    await visitScreen(page, getTranslator('th'), screen);
    await expect
      .poll(() => findEnglishLabels(page, playerNames), screen.name)
      .toEqual([]);
  }
});
