import type { Page } from '@playwright/test';
import type { StandInControl } from '../dev/stand-in/client/control';
import { expect, test } from './support/fixtures';

const username = 'collector';
const LOADOUT_WRITES = { urlIncludes: '/playerloadout', method: 'PUT' };

const getRifle = (page: Page) => page.getByRole('button', { name: /^Rifle,/ });

const getAvatar = (page: Page, cardId: string) =>
  page.getByRole('button').locator(`img[src*="${cardId}/smallart"]`).first();

const listRequestNames = async (standIn: StandInControl) =>
  (await standIn.getRequests()).flatMap(
    ({ url }) => /storefront|playerloadout/.exec(url) ?? [],
  );

const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

const searchAndSelect = async (page: Page, name: string) => {
  await page.getByRole('searchbox').fill(name.toLowerCase());
  await selectOption(page, name);
};

const equipRifleCharm = async (page: Page, name: string) => {
  await getRifle(page).click();
  await page.getByRole('button', { name: 'Search charms' }).click();
  await searchAndSelect(page, name);
};

const closeSheet = async (page: Page) => {
  await page.getByRole('dialog').getByLabel('Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

const savePreset = async (page: Page, name: string) => {
  await page.getByRole('button', { name: 'Presets' }).click();
  await page.getByLabel('Preset name').fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByLabel(`Apply ${name}`)).toBeVisible();
};

test.describe('on the Loadout tab', () => {
  test.beforeEach(async ({ app, page, standIn }) => {
    await standIn.configureAccount({ username, hasUnknownWeapon: true });
    await app.signIn(username);
    await app.openTab('Loadout');
    await expect(getRifle(page)).toHaveAccessibleName(/Lucky Paw/);
  });

  test('acceptance 7: preset round trip', async ({ app, page, standIn }) => {
    const { loadout } = await standIn.getAccount({ username });
    await savePreset(page, 'Eco');
    await closeSheet(page);
    await equipRifleCharm(page, 'Live Wire');
    await closeSheet(page);
    await expect(getRifle(page)).toHaveAccessibleName(/Live Wire/);

    await app.pressButton('Presets');
    await app.pressButton('Apply Eco');

    await expect(page.getByText('“Eco” applied')).toBeVisible();
    await closeSheet(page);
    await expect(getRifle(page)).toHaveAccessibleName(/Lucky Paw/);
    const writes = await standIn.getLoadoutWrites();
    expect(writes.map(write => write.refusalReason)).toEqual([null, null]);
    expect(writes[1].loadout).toEqual({
      ...loadout,
      Version: loadout.Version + 1,
    });
  });

  test('a conflict writes nothing and asks for a retry, which succeeds', async ({
    page,
    standIn,
  }) => {
    await standIn.bumpLoadoutVersion({ username });
    await equipRifleCharm(page, 'Live Wire');

    await expect(page.getByRole('alert')).toContainText(
      'Your loadout changed in the game',
    );
    await expect(getRifle(page)).toHaveAccessibleName(/Lucky Paw/);
    expect(await standIn.getLoadoutWrites()).toEqual([]);

    await selectOption(page, 'Live Wire');
    await expect(page.getByText('Saved to the game')).toBeVisible();
    expect(await standIn.getLoadoutWrites()).toMatchObject([
      { refusalReason: null },
    ]);
  });

  test('a change shows at once, and rolls back with a reason when its write fails', async ({
    page,
    standIn,
  }) => {
    await standIn.setFault({ kind: 'serverError', ...LOADOUT_WRITES });
    await standIn.holdReplies(LOADOUT_WRITES);
    await getRifle(page).click();
    await page.getByRole('dialog').getByLabel('No charm').click();
    await expect(getRifle(page)).toHaveAccessibleName(/No charm/);

    await standIn.releaseReplies();

    await expect(page.getByText('Not saved: Server problem')).toBeVisible();
    await expect(getRifle(page)).toHaveAccessibleName(/Lucky Paw/);
  });

  test('the charm picker is disabled offline', async ({ page, context }) => {
    await getRifle(page).click();
    const sheet = page.getByRole('dialog');
    const charm = sheet.getByRole('radio', { name: /free/ }).first();
    await expect(charm).toBeEnabled();

    await context.setOffline(true);

    await expect(sheet.getByText(/Offline, last updated/)).toBeVisible();
    await expect(charm).toBeDisabled();
    await expect(sheet.getByLabel('No charm')).toBeDisabled();
  });

  test('a skin, a variant and a title are equipped, and the last change is undone', async ({
    app,
    page,
    standIn,
  }) => {
    const { loadout } = await standIn.getAccount({ username });
    const skin = await standIn.getSkin({ idOrName: 'Sunsworn Rifle' });
    await getRifle(page).click();
    await selectOption(page, 'Skins');
    await selectOption(page, skin.name);
    await selectOption(page, 'Variant 2');
    await closeSheet(page);
    await app.pressButton('Change title');
    await selectOption(page, 'No title');
    await expect(page.getByText('Level 148', { exact: true })).toBeVisible();

    await app.pressButton('Undo last change');

    await expect(page.getByText('Change undone')).toBeVisible();
    const { Guns, Identity } = (await standIn.getAccount({ username })).loadout;
    expect(Identity).toEqual(loadout.Identity);
    expect(Guns[0]).toEqual({
      ...loadout.Guns[0],
      SkinID: skin.skinId,
      SkinLevelID: skin.levelIds.at(-1),
      ChromaID: skin.chromaIds[2],
    });
  });

  test('a preset is renamed, names the item that it skips, and is deleted', async ({
    app,
    page,
    standIn,
  }) => {
    const { loadout } = await standIn.getAccount({ username });
    await savePreset(page, 'Eco');
    await app.pressButton('Rename or delete Eco');
    await page.getByLabel('New name').fill(' Full buy ');
    await app.pressButton('Rename');
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await closeSheet(page);
    await equipRifleCharm(page, 'Live Wire');
    await expect(page.getByText('Saved to the game')).toBeVisible();
    await closeSheet(page);
    await standIn.revokeItem({ username, itemId: loadout.Guns[0].CharmID });

    await app.pressButton('Presets');
    await app.pressButton('Apply Full buy');
    await expect(
      page.getByRole('dialog', { name: '“Full buy” applied' }),
    ).toContainText(/Lucky Paw.*No longer owned/);
    await app.pressButton('Done');

    await app.pressButton('Rename or delete Full buy');
    await app.pressButton('Delete preset');
    await app.pressButton('Delete');
    await expect(page.getByText('No presets yet')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(1);
  });
});

test('the avatar follows the player card, and a relaunch does not fetch it again', async ({
  app,
  page,
  standIn,
}) => {
  const { loadout, ownedItems } = await standIn.getAccount({ username });
  const card = ownedItems.find(
    item => item.kind === 'card' && item.name.includes('Ember Sky'),
  );

  await app.signIn(username);
  await expect(getAvatar(page, loadout.Identity.PlayerCardID)).toBeAttached();
  expect(await listRequestNames(standIn)).toEqual([
    'storefront',
    'playerloadout',
  ]);

  await app.openTab('Loadout');
  await app.pressButton('Player cards');
  await searchAndSelect(page, card.name);
  await app.pressButton('Set as banner');
  await expect(page.getByText('Saved to the game')).toBeVisible();
  await expect(getAvatar(page, card.id)).toBeAttached();

  await standIn.clearRequests();
  await app.launch();
  await expect(getAvatar(page, card.id)).toBeAttached();
  await page.waitForLoadState('networkidle');
  expect(await listRequestNames(standIn)).not.toContain('playerloadout');
});

test('Skin detail equips an owned skin, and requests no loadout for any other', async ({
  app,
  page,
  standIn,
}) => {
  const skin = await standIn.getSkin({ idOrName: 'Sunsworn Rifle' });
  const { Identity } = (await standIn.getAccount({ username })).loadout;
  await app.signIn(username);
  await expect(getAvatar(page, Identity.PlayerCardID)).toBeAttached();
  await standIn.clearRequests();
  await app.launch();
  await app.pressButton('Reveal all');
  await app.pressButton(/Cinderfall Rifle.*Points/);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Equip' })).toHaveCount(0);
  await app.pressButton('Back');
  expect(await listRequestNames(standIn)).not.toContain('playerloadout');

  await app.openTab('More');
  await app.pressButton(/^Collection/);
  await app.pressButton(/^Sunsworn Rifle/);

  await app.pressButton('Equip');

  await expect(page.getByText('Saved to the game')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Equipped' })).toBeDisabled();
  const { loadout } = await standIn.getAccount({ username });
  expect(loadout.Guns[0].SkinID).toBe(skin.skinId);
});
