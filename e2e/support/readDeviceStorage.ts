import type { Page } from '@playwright/test';

/** Every key and value of the simulated phone (databases, keystore, widget, notifications), as JSON. */
export const readDeviceStorage = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
