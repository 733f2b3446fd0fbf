import { sumBy } from '../src/utils/collections';
import { expect, test } from './support/fixtures';
import { getFaceDownCards, getOfferCard } from './support/shopDriver';

test('acceptance 11: History and insights', async ({
  app,
  page,
  standIn,
  context,
}) => {
  const getOffers = async () =>
    (await standIn.getShop({ username: 'collector' })).offers;
  const [repeatedSkin] = await getOffers();
  const totals = [];
  const revealShop = async () => {
    await app.pressButton('Reveal all');
    await expect(getOfferCard(page, repeatedSkin)).toBeVisible();
    totals.unshift(
      sumBy(await getOffers(), offer => offer.cost).toLocaleString('en-GB'),
    );
  };
  const rotateShop = async () => {
    await standIn.rotateShop({ skinId: repeatedSkin.skinId });
    await app.launch();
    await expect(getFaceDownCards(page)).toHaveCount(4);
  };
  const openInsights = async () => {
    await app.pressButton('Shop history');
    await page.getByRole('switch', { name: 'Insights' }).click();
  };
  const days = page.getByRole('group', { name: /^\d+ \w+ \d{4}$/ });
  const getInsight = count =>
    page.getByRole('button', {
      name: `${repeatedSkin.name}, seen ${count} times`,
    });

  await app.signIn();
  await revealShop();
  await rotateShop();
  await revealShop();
  await rotateShop();
  await context.setOffline(true);

  await test.step('the face-down shop is not given away', async () => {
    await openInsights();

    await expect(days).toContainText(['4 to reveal', ...totals]);
    await expect(days.first().getByRole('button')).toHaveCount(0);
    await expect(getInsight(2)).toBeVisible();
    await app.pressButton('Back');
  });

  await revealShop();
  await openInsights();

  await expect(days).toHaveCount(3);
  await expect(days).toContainText(totals);
  await expect(getInsight(3)).toBeVisible();
});
