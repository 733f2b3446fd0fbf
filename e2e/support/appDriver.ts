import { expect, type Page } from '@playwright/test';
import { TEST_LOGINS, type Username } from '../../dev/stand-in/client/logins';

const TAB_NAMES = ['Shop', 'Loadout', 'Matches', 'Pass', 'More'] as const;

const getNamePattern = (username: Username) =>
  new RegExp(TEST_LOGINS.find(login => login.username === username).gameName);

/** The steps that most journeys share. Unless noted, they work in every language. */
export const createAppDriver = (page: Page, appUrl: string) => {
  const launch = () => page.goto(appUrl);

  const submitSignInPage = async (username: Username) => {
    await page
      .frameLocator('iframe')
      .getByRole('button', { name: username, exact: true })
      .click();
    await expect(page.locator('iframe')).toHaveCount(0);
  };

  const accountButton = page.getByRole('button', { name: 'Switch account' });

  const pressAccountSheetRow = async (name: string | RegExp) => {
    await accountButton.click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };

  return {
    url: appUrl,
    /** Starts the app, or restarts it with its stored data. */
    launch,
    submitSignInPage,

    /** Goes from a fresh install to the Shop tab. */
    signIn: async (username: Username = 'collector') => {
      await launch();
      await page.getByRole('button').click();
      await submitSignInPage(username);
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    /** Goes from any tab to the new account's Shop tab. English only. */
    addAccount: async (username: Username) => {
      await pressAccountSheetRow('Add account');
      await submitSignInPage(username);
      await expect(accountButton).toHaveAccessibleName(
        getNamePattern(username),
      );
    },

    /** Works from any tab. English only. */
    switchAccount: async (username: Username) => {
      await pressAccountSheetRow(getNamePattern(username));
      await expect(accountButton).toHaveAccessibleName(
        getNamePattern(username),
      );
    },

    /** Works from any tab. English only. */
    openSettings: async () => {
      await pressAccountSheetRow('Settings');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    openTab: (name: (typeof TAB_NAMES)[number]) =>
      page
        .getByRole('tablist')
        .last()
        .getByRole('tab')
        .nth(TAB_NAMES.indexOf(name))
        .click(),

    /** A string must equal the button's whole accessible name. */
    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).click(),
  };
};

export type AppDriver = ReturnType<typeof createAppDriver>;
