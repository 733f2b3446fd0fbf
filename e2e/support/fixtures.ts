import { test as base, expect } from '@playwright/test';
import {
  createStandInControl,
  type StandInControl,
} from '../../dev/stand-in/client/control';
import { startStandIn } from '../../dev/stand-in/startStandIn';
import { type AppDriver, createAppDriver } from './appDriver';

interface TestFixtures {
  standIn: StandInControl;
  app: AppDriver;
}

interface WorkerFixtures {
  /** Serves the captures instead of the invented world. */
  replay: boolean;
  standInUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  replay: [false, { scope: 'worker', option: true }],

  standInUrl: [
    async ({ replay }, use) => {
      const standIn = await startStandIn({ replay });
      await use(standIn.url);
      standIn.stop();
    },
    { scope: 'worker' },
  ],

  standIn: [
    async ({ standInUrl }, use) => {
      const control = createStandInControl(standInUrl);
      await control.reset();
      await use(control);
    },
    { auto: true },
  ],

  app: async ({ page, standInUrl }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.message));
    await use(
      createAppDriver(page, `${process.env.PREVIEW_URL}?standIn=${standInUrl}`),
    );
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
