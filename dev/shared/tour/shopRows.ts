import {
  locateInSheet,
  locateRole,
  locateText,
  pressButton,
  pressElement,
  pressExactButton,
} from './steps';
import type { Locate, Step, TourRow } from './types';

const getRevealProgress = locateText('shop.daily.progress');

const revealOffers: Step = async (page, t) => {
  const name = t('shop.daily.revealAll');
  const button = page.getByRole('button', { name, exact: true });
  await getRevealProgress(page, t).waitFor();
  if (await button.isVisible()) {
    await button.click();
  }
  const firstCardBack = page.getByRole('button', {
    name: new RegExp(`^${t('shop.daily.reveal', { position: 1, rarity: '' })}`),
  });
  await firstCardBack.waitFor({ state: 'detached' });
};

const getWishlistContent: Locate = (page, t) =>
  locateText('skins.wishlist.empty.title')(page, t).or(
    locateRole('button', 'skins.wishlist.remove')(page, t),
  );

const skinSteps = [revealOffers, pressButton('common.currencies.points')];

const insightsSteps = [
  revealOffers,
  pressButton('history.title'),
  pressElement(locateRole('switch', 'history.insights.title')),
];

export const SHOP_ROWS: TourRow[] = [
  { name: 'Shop', steps: [], getContent: getRevealProgress },
  {
    name: 'AccountSheet',
    steps: [pressButton('settings.accounts.switch')],
    getContent: locateRole('button', 'settings.accounts.add'),
  },
  {
    name: 'ShopItemSheet',
    steps: [pressButton('common.currencies.credits')],
    getContent: locateInSheet('heading'),
  },
  {
    name: 'Bundle',
    steps: [pressButton('shop.bundles.saving')],
    getContent: locateRole('heading', 'shop.bundles.itemCount_other'),
  },
  {
    name: 'SkinDetail',
    steps: skinSteps,
    getContent: locateRole('radio', 'common.level'),
  },
  {
    name: 'Clip',
    steps: [...skinSteps, pressButton('skins.clip.play')],
    getContent: page => page.locator('video'),
  },
  {
    name: 'History',
    steps: [pressButton('history.title')],
    getContent: locateRole('heading', 'common.today'),
  },
  {
    name: 'Insights',
    steps: insightsSteps,
    getContent: page => page.getByText(/^\d+×$/).first(),
  },
  {
    name: 'InsightsSheet',
    steps: [...insightsSteps, pressButton('history.insights.showAll_other')],
    getContent: page =>
      page
        .getByRole('dialog')
        .getByText(/^\d+×$/)
        .first(),
  },
  {
    name: 'Wishlist',
    steps: [pressExactButton('skins.wishlist.title')],
    getContent: getWishlistContent,
  },
  {
    name: 'AllSkins',
    steps: [pressButton('skins.allSkins')],
    getContent: locateText('skins.skinCount_other'),
  },
  {
    name: 'SkinFilterSheet',
    steps: [pressButton('skins.allSkins'), pressButton('skins.filters.title')],
    getContent: locateInSheet('radio'),
  },
];
