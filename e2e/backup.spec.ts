import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

test('a backup restores a wiped account', async ({ app, page }) => {
  const dialog = page.getByRole('dialog');

  const importFile = async (text: string) => {
    await expect(dialog).toHaveCount(0);
    const chooser = page.waitForEvent('filechooser');
    await app.pressButton('Import');
    await (
      await chooser
    ).setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  };

  const text = await test.step('export', async () => {
    await app.signIn('collector');
    await app.pressButton(/^Reveal offer 1/);
    await app.pressButton(/^Add Cinderfall Rifle to/);
    await app.pressButton('Not now');
    await app.openSettings();
    const download = page.waitForEvent('download');
    await app.pressButton('Export');
    await expect(page.getByText(/^Last export: /)).toBeVisible();
    return readFile(await (await download).path(), 'utf8');
  });

  await test.step('wipe and sign in', async () => {
    await app.pressButton(/^Options for/);
    await app.pressButton('Remove account');
    await page
      .getByRole('dialog', { name: 'Remove Marrowlight?' })
      .getByRole('button', { name: 'Remove account' })
      .click();
    await app.pressButton('Sign in with game account');
    await app.submitSignInPage('collector');
    await expect(page.getByText('0 of 4 revealed')).toBeVisible();
    await app.openSettings();
  });

  await test.step('a truncated file is refused', async () => {
    await importFile(text.slice(0, -20));
    await expect(dialog).toContainText('The file is cut off or damaged');
    await dialog.getByLabel('Close').click();
  });

  await test.step('a file saved by a Windows editor is imported', async () => {
    const indentedText = JSON.stringify(JSON.parse(text), null, 2);
    await importFile(`\ufeff${indentedText.replaceAll('\n', '\r\n')}`);
    await expect(dialog).toContainText('Wishlist skins+1');
    await app.pressButton('Done');
  });

  await test.step('a second import adds nothing', async () => {
    await importFile(text);
    await expect(dialog).toContainText('Already has everything in this file');
    await app.pressButton('Done');
  });

  await test.step('the open Shop shows the imported data', async () => {
    await app.pressButton('Back');
    await expect(page.getByText('1 of 4 revealed')).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Remove Cinderfall Rifle from/ }),
    ).toBeVisible();
  });
});
