import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TabName } from '../../src/navigation/types';
import type { StandInControl } from '../stand-in/client/control';
import type { Username } from '../stand-in/client/logins';
import { LOADOUT_ROWS } from './tour/loadoutRows';
import { MATCHES_ROWS } from './tour/matchesRows';
import { MORE_ROWS } from './tour/moreRows';
import { PASS_ROWS } from './tour/passRows';
import { SHOP_ROWS } from './tour/shopRows';
import type { TourRow, TourScreen } from './tour/types';

export type { TourScreen };

const TABS: { tab: TabName; rows: TourRow[] }[] = [
  { tab: 'Shop', rows: SHOP_ROWS },
  { tab: 'Loadout', rows: LOADOUT_ROWS },
  { tab: 'Matches', rows: MATCHES_ROWS },
  { tab: 'Pass', rows: PASS_ROWS },
  { tab: 'More', rows: MORE_ROWS },
];

/** Every signed-in screen and sheet. They open in any order, and in the language of `t`. */
export const SCREEN_TOUR = TABS.flatMap(({ tab, rows }) =>
  rows.map((row): TourScreen => ({
    ...row,
    tab,
    open: async (page, t) => {
      for (const runStep of row.steps) {
        await runStep(page, t);
      }
    },
  })),
);

/** Call before signing in. The account needs matches, items, and a first offer with levels and a clip. */
export const setUpTour = async (
  standIn: StandInControl,
  username: Username = 'collector',
) => {
  await standIn.configureAccount({ username, hasPremierTeam: true });
  await standIn.setLobbyPhase({ username, phase: 'inGame' });
  await standIn.setNightMarket(true);
};

const closeSheetsAndScreens = async (page: Page, t: TFunction) => {
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const topmostExit = getButton(t('common.back'))
    .or(getButton(t('common.close')))
    .last();

  while (await topmostExit.isVisible()) {
    const button = await topmostExit.elementHandle();
    // A dispatched event needs no wait for a sheet's animation, or for a toast above the button.
    await button?.dispatchEvent('click');
    await button?.waitForElementState('hidden');
    await button?.dispose();
  }
};

/** Goes from any screen or sheet to the root of `tab`, in its default view. */
const openTabRoot = async (page: Page, t: TFunction, tab: TabName) => {
  await closeSheetsAndScreens(page, t);
  const tabIndex = TABS.findIndex(entry => entry.tab === tab);
  await page.getByRole('tab').nth(tabIndex).click();

  const defaultViewControl = page
    .getByRole('radio', { name: t('matches.views.history'), checked: false })
    .or(page.getByRole('button', { name: t('pass.showLess'), exact: true }));
  if (await defaultViewControl.isVisible()) {
    await defaultViewControl.click();
  }
};

/** Goes from anywhere to `screen`, and waits for its content. */
export const visitScreen = async (
  page: Page,
  t: TFunction,
  screen: TourScreen,
) => {
  await openTabRoot(page, t, screen.tab);
  await screen.open(page, t);
  await screen.getContent(page, t).waitFor();
};
