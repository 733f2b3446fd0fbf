import { sumBy } from '../src/utils/collections';
import { expect, test } from './support/fixtures';

test('the collection shows its value, and searches a category offline', async ({
  app,
  page,
  standIn,
  context,
}) => {
  const { ownedSkins } = await standIn.getAccount({ username: 'collector' });
  const expectedValue = sumBy(
    ownedSkins.filter(skin => !skin.isPassReward),
    skin => skin.cost,
  );
  await app.signIn();
  await app.openTab('More');
  await app.pressButton(/^Collection/);
  await expect(
    page.getByRole('group', {
      name: `${expectedValue.toLocaleString('en-GB')} VALORANT Points`,
    }),
  ).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Charms' }).click();
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('lucky paw');
  await app.pressButton('Lucky Paw');

  await expect(page.getByRole('dialog', { name: 'Lucky Paw' })).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Offline, last updated');
});

test('skin names follow a language change', async ({ app, page, standIn }) => {
  const { name } = await standIn.getSkin({
    idOrName: 'Sunsworn Sniper',
    language: 'th-TH',
  });
  await app.signIn();
  await app.openTab('More');
  await app.pressButton(/^Collection/);
  await expect(
    page.getByRole('button', { name: 'Sunsworn Sniper' }),
  ).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton(/^Settings/);
  await app.pressButton(/^Language/);
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await app.pressButton('ย้อนกลับ');
  await app.pressButton(/^คอลเลกชัน/);
  await app.pressButton('ค้นหา');
  await page.getByRole('searchbox').fill(name);

  await expect(page.getByText('1 สกิน', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name })).toBeVisible();
});

test('a locked agent opens onto its role and abilities', async ({
  app,
  page,
}) => {
  await app.signIn('newcomer');
  await app.openTab('More');
  await app.pressButton(/^Agents/);
  await page.getByRole('radio', { name: 'Unlocked 5' }).click();
  await expect(
    page.getByRole('button', { name: /, (Unl|L)ocked$/ }),
  ).toHaveCount(5);

  await page.getByRole('radio', { name: 'Locked 19' }).click();
  await app.pressButton('Amber, Controller, Locked');

  await expect(page.getByRole('heading')).toContainText([
    'Amber',
    'Controller',
    'Abilities',
    'Ember Garden',
    'Ember Light',
  ]);
  await expect(page.getByText('Ultimate')).toBeVisible();
});
