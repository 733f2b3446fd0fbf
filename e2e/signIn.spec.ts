import { expect, test } from './support/fixtures';

const SIGN_IN_BUTTON = 'Sign in with game account';

test('acceptance 1: Fresh install', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByRole('button')).toHaveText([SIGN_IN_BUTTON]);
  await expect(
    page.getByText('Riot Games does not endorse or sponsor this project.'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a redirect without a token fails, and the next attempt succeeds', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.setRedirectWithoutToken(true);
  await app.launch();
  await app.pressButton(SIGN_IN_BUTTON);
  await app.submitSignInPage('collector');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();

  await standIn.setRedirectWithoutToken(false);
  await app.pressButton('Try again');
  await app.submitSignInPage('collector');

  await expect(
    page.getByRole('tab', { name: 'Shop', selected: true }),
  ).toBeVisible();
});

test('a failure after the redirect is retried without a second sign-in', async ({
  app,
  page,
  standIn,
}) => {
  await standIn.setFault({
    kind: 'serverError',
    urlIncludes: 'riot-geo',
    count: 1,
  });
  await app.launch();
  await app.pressButton(SIGN_IN_BUTTON);
  await app.submitSignInPage('collector');
  await expect(page.getByText('Server problem')).toBeVisible();

  await app.pressButton('Try again');

  await expect(
    page.getByRole('tab', { name: 'Shop', selected: true }),
  ).toBeVisible();
});

test('the catalogue downloads before the player has signed in', async ({
  app,
  standIn,
}) => {
  await app.launch();

  await expect
    .poll(async () =>
      (await standIn.getRequests()).map(request => request.path),
    )
    .toContain('/v1/weapons');
});

test('the sign-in page reports a missing connection', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await context.setOffline(true);

  await app.pressButton(SIGN_IN_BUTTON);

  await expect(page.getByText('The sign-in page didn’t load')).toBeVisible();
});
