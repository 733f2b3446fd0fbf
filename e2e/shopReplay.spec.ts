import { expect, test } from './support/fixtures';
import { getOfferCard } from './support/shopDriver';

const EXPECTED_OFFERS = [
  { name: 'Ego Knife', cost: 3550 },
  { name: 'Oni Ares', cost: 1775 },
  { name: 'Sakura Vandal', cost: 1275 },
  { name: 'Singularity Butterfly Knife', cost: 4350 },
];

test.skip(!process.env.BUYPHASE_CAPTURES, 'BUYPHASE_CAPTURES is not set');
test.use({ replay: true });

test('a captured shop shows every section', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton('Reveal all');
  for (const offer of EXPECTED_OFFERS) {
    await expect(getOfferCard(page, offer)).toBeVisible();
  }

  await test.step('the night market has its own Reveal all', async () => {
    await expect(
      page.getByRole('button', { name: 'Reveal night market offer' }),
    ).toHaveCount(6);
    await app.pressButton('Reveal all deals');
    await expect(
      page.getByRole('button', { name: /^−\d+% .+ Was / }),
    ).toHaveCount(6);
  });

  await test.step('an accessory opens its preview', async () => {
    await page.getByRole('button', { name: 'Kingdom Credits' }).first().click();
    const preview = page.getByRole('dialog');
    await expect(
      preview.getByRole('group', { name: 'Kingdom Credits' }),
    ).toBeVisible();
    await preview.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('a bundle opens onto its items', async () => {
    await expect(
      page.getByRole('button', { name: /Save 40% .+ 7,100/ }),
    ).toBeVisible();
    await app.pressButton(/Save 43\.5% .+ 5,850/);
    await expect(page.getByRole('heading', { name: '9 items' })).toBeVisible();
    await expect(
      page.getByRole('button', { name: /3,210 .+ Was 5,350/ }),
    ).toBeVisible();
  });
});
