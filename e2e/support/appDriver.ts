import { expect, type Page } from '@playwright/test';
import type { Username } from '../../dev/stand-in/client/logins';

const TAB_NAMES = ['Shop', 'Loadout', 'Matches', 'Pass', 'More'] as const;

/** The steps that most journeys share. They work in every language. */
export const createAppDriver = (page: Page, appUrl: string) => {
  const launch = () => page.goto(appUrl);

  const submitSignInPage = async (username: Username) => {
    await page
      .frameLocator('iframe')
      .getByRole('button', { name: username, exact: true })
      .click();
    await expect(page.locator('iframe')).toHaveCount(0);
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
