import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 720 } });

test('the control panel drives the phone and the stand-in', async ({
  app,
  page,
}) => {
  const phone = page.frameLocator('iframe');
  const signInButton = phone.getByRole('button', { name: 'Sign in with' });
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });
  await app.launch();

  await test.step('requests are listed', async () => {
    await signInButton.click();
    await phone
      .frameLocator('iframe')
      .getByRole('button', { name: 'collector', exact: true })
      .click();
    await expect(page.getByText('auth.riotgames.com/userinfo')).toBeAttached();
    await expect(phone.getByRole('tablist')).toBeVisible();
  });

  await test.step('a fault reaches the app', async () => {
    await page.getByLabel('Fault').selectOption('Maintenance');
    await expect(page.getByText('Fault: done')).toBeVisible();
    await phone.getByRole('tab', { name: 'More' }).click();
    await expect(
      phone.getByRole('button', { name: 'Down for maintenance' }),
    ).toBeVisible();
  });

  await test.step('airplane mode reaches the app', async () => {
    await page.getByLabel('Airplane mode').click();
    await expect(
      phone.getByRole('button', { name: 'You’re offline' }),
    ).toBeVisible();
  });

  await test.step('the widget counts down to its expired state', async () => {
    await app.pressButton('Close app');
    await phone.locator('body').evaluate(() =>
      localStorage.setItem(
        'widget',
        JSON.stringify({
          resetAt: Date.now() + 3_600_000,
          title: 'Cinderfall Rifle',
          expiredTitle: 'New shop is ready',
        }),
      ),
    );
    await expect(lockScreen).toContainText(/00:59:\d\dCinderfall Rifle/);
    await page.clock.setFixedTime(Date.now() + 3_600_000);
    await expect(lockScreen).toContainText('New shop is ready');
  });

  await test.step('a notification launches the closed app with its link', async () => {
    await phone
      .locator('body')
      .evaluate(() =>
        localStorage.setItem(
          'notifications',
          JSON.stringify([{ title: 'Wishlist hit', link: 'buyphase://shop' }]),
        ),
      );
    await app.pressButton('Wishlist hit');
    await expect(phone.getByRole('tablist')).toBeVisible();
    await expect(page.locator('iframe')).toHaveAttribute(
      'src',
      /link=buyphase/,
    );
  });

  await test.step('a wipe returns to Welcome', async () => {
    await app.pressButton('Wipe phone');
    await expect(signInButton).toBeVisible();
  });
});
