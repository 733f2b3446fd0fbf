import { SCREEN_TOUR, setUpTour, visitScreen } from '../dev/shared/screenTour';
import { getTranslator } from '../src/i18n';
import {
  findAxeViolations,
  findSmallTargets,
} from './support/accessibilityChecks';
import { expect, test } from './support/fixtures';

test('every screen passes axe in dark and light, with 44-point targets', async ({
  app,
  page,
  standIn,
}) => {
  test.slow();
  const t = getTranslator('en');
  let isDark = true;

  const checkScreen = async (name: string) => {
    expect.soft(await findSmallTargets(page), name).toEqual([]);
    expect.soft(await findAxeViolations(page), name).toEqual([]);
    // Only contrast depends on the theme, so one switch for each screen covers both.
    isDark = !isDark;
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect
      .soft(await findAxeViolations(page, ['color-contrast']), name)
      .toEqual([]);
  };

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await setUpTour(standIn);
  await app.launch();
  await expect(page.getByRole('button')).toBeVisible();
  await checkScreen('Welcome');

  await app.signIn();
  for (const screen of SCREEN_TOUR) {
    if (screen.name === screen.tab && screen.tab !== 'Shop') {
      // A relaunch unmounts the earlier tabs, which axe and each theme switch would also process.
      await app.launch();
    }
    await visitScreen(page, t, screen);
    await checkScreen(screen.name);
  }
});
