import { expect, test } from './support/fixtures';

const openFromAllSkins = async ({ app, page }, skinName) => {
  await app.pressButton('All skins');
  await page.getByRole('searchbox').fill(skinName);
  await app.pressButton(new RegExp(`^${skinName},`));
};

test('a skin found by search and filters can be wishlisted, removed and restored', async ({
  app,
  page,
}) => {
  const tiles = page.getByRole('button', { name: /^Sunsworn/ });
  await app.signIn();
  await app.pressButton('Wishlist');
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  await app.pressButton('Browse all skins');

  await page.getByRole('searchbox').fill('  SÚNSWORN ');
  await app.pressButton('Filter and sort');
  await page.getByRole('checkbox', { name: 'Sniper' }).click();
  await page.getByRole('checkbox', { name: 'Pistol' }).click();
  await page.getByRole('radio', { name: 'Not owned' }).click();
  await app.pressButton('Done');
  await expect(tiles).toHaveCount(1);
  await app.pressButton('Sunsworn Pistol, Ultra');
  await page.getByRole('checkbox', { name: 'Wishlist' }).click();
  await app.pressButton('Not now');
  await app.pressButton('Back');
  await expect(tiles).toHaveAccessibleName(
    'Sunsworn Pistol, Ultra, Wishlisted',
  );
  await app.pressButton('Back');

  await app.pressButton('Remove Sunsworn Pistol from your wishlist');
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  await app.pressButton('Undo');

  await expect(
    page.getByRole('button', {
      name: /Sunsworn Pistol.*estimate.*Not seen in your shop yet/,
    }),
  ).toBeVisible();
});

test('the picture and the clip match the picked level and variant', async ({
  app,
  page,
  standIn,
}) => {
  const { levelIds, chromaIds } = await standIn.getSkin({
    idOrName: 'Sunsworn Sniper',
  });
  const findPictures = id => page.locator(`img[src*="${id}"]:visible`);
  await app.signIn();
  await openFromAllSkins({ app, page }, 'Sunsworn Sniper');
  await expect(page.getByRole('radio', { name: 'Level 2' })).toBeChecked();
  await expect(findPictures(levelIds[1])).toHaveCount(1);

  await page.getByRole('radio', { name: 'Variant 3 White, locked' }).click();
  await expect(
    page.getByRole('radio', { name: 'Level 5, locked' }),
  ).toBeChecked();
  // The thumbnail and the large picture.
  await expect(findPictures(chromaIds[3])).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'No clip' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Variant 1 Blue' }).click();
  await app.pressButton('Play clip');

  await expect(
    page.getByRole('heading', { name: 'Sunsworn Sniper (Variant 1 Blue)' }),
  ).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('a clip that failed to load plays after a retry', async ({
  app,
  page,
  context,
}) => {
  await app.signIn();
  await openFromAllSkins({ app, page }, 'Sunsworn Sniper');
  await context.setOffline(true);
  await app.pressButton('Play clip');
  await expect(page.getByText('The clip didn’t load')).toBeVisible();

  await context.setOffline(false);
  await app.pressButton('Try again');

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('skin detail mentions the current shop only after the offer is revealed', async ({
  app,
  page,
}) => {
  await app.signIn();
  await openFromAllSkins({ app, page }, 'Cinderfall Rifle');
  await expect(page.getByText('Not seen in your shop yet')).toBeVisible();
  await expect(page.getByText('estimate')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Reveal all');
  await app.pressButton(/Cinderfall Rifle.*2,175/);

  await expect(page.getByText('In your shop today · seen once')).toBeVisible();
  await expect(page.getByText('estimate')).toHaveCount(0);
});

test('a patch-day skin gets its page once the catalogue has it', async ({
  app,
  page,
  standIn,
}) => {
  const { name } = await standIn.startPatchDay();
  await app.signIn();
  await app.pressButton('Reveal all');
  await expect(page.getByText('Cinderfall Rifle')).toBeVisible();
  await page.getByRole('button', { name: 'Unknown item' }).click();
  await expect(page.getByText('This one is brand new')).toBeVisible();

  await standIn.publishCatalogue();
  await app.pressButton('Check again');

  await expect(page.getByRole('heading', { name })).toBeVisible();
});
