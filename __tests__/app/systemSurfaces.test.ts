import { focusManager } from '@tanstack/react-query';
import {
  startSystemSurfaceSync,
  syncSystemSurfaces,
} from '../../src/app/systemSurfaces';
import {
  removeAccount,
  switchAccount,
} from '../../src/modules/accounts/lifecycle';
import { showHitNotification } from '../../src/modules/alerts/hitNotifications';
import { disableAlert, enableAlert } from '../../src/modules/alerts/settings';
import { refreshShop } from '../../src/modules/shop/refresh';
import { revealOffers } from '../../src/modules/shop/reveals';
import { getSettingsStore } from '../../src/store/settings.store';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { readAccountList } from '../support/accounts';
import { setUpHarness } from '../support/harness';
import { rotateShop } from './rotateShop';

const harness = setUpHarness();
let services;
let immortal;
let collector;
let shop;
let stopSync;

/** The memory device resolves in microtasks, so one macrotask completes every sync. */
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const readWidget = async () => {
  await flushPromises();
  return JSON.parse(harness.phone.widgetJson);
};

const readReminder = async () => {
  await flushPromises();
  return harness.phone.dailyNotifications.get('resetReminder');
};

const setLanguage = language =>
  getSettingsStore(services).update(settings => ({ ...settings, language }));

beforeEach(async () => {
  const app = await harness.launchWithAccounts(['immortal', 'collector']);
  services = app.services;
  [immortal, collector] = app.scopes;
  stopSync = startSystemSurfaceSync(services);
  shop = await refreshShop(collector);
  await flushPromises();
});

afterEach(() => stopSync());

describe('the widget record', () => {
  test('shows the best offer of a face-down shop', async () => {
    expect(await readWidget()).toMatchObject({
      resetAt: shop.snapshot.nextResetAt,
      detail: 'Best offer · 2,175',
      link: `buyphase://shop?account=${collector.accountId}`,
    });
  });

  test('follows a new snapshot, on the device clock', async () => {
    await rotateShop(harness, services);
    await refreshShop(collector);

    const { resetAt } = await readWidget();
    expect(Math.abs(resetAt - Date.now() - DAY_MS)).toBeLessThan(MINUTE_MS);
  });

  test('follows the shop of the account that was switched to', async () => {
    await switchAccount(services, immortal.accountId);
    const { snapshot } = await refreshShop(immortal);

    expect(await readWidget()).toMatchObject({
      resetAt: snapshot.nextResetAt,
      link: `buyphase://shop?account=${immortal.accountId}`,
    });
  });

  test('follows the language', async () => {
    await setLanguage('pt-BR');

    expect((await readWidget()).detail).toBe('Melhor oferta · 2.175');
  });

  test('moves to the remaining account after a removal', async () => {
    await removeAccount(services, collector.accountId);

    expect(await readWidget()).toMatchObject({
      resetAt: null,
      title: 'No shop yet',
      link: `buyphase://shop?account=${immortal.accountId}`,
    });
  });

  test('is signed out after the last removal', async () => {
    await removeAccount(services, collector.accountId);
    await removeAccount(services, immortal.accountId);

    expect((await readWidget()).title).toBe('Not signed in');
  });

  test('is not rewritten by a reveal, a refetch or a relaunch', async () => {
    harness.phone.widgetJson = null;

    await revealOffers(collector, 'daily', shop.snapshot.offers);
    await refreshShop(collector);
    await syncSystemSurfaces(await harness.launchApp());

    expect(await readWidget()).toBeNull();
  });

  test('is written by the next sync after a failed write', async () => {
    jest
      .spyOn(services.device, 'writeWidgetRecord')
      .mockRejectedValueOnce(new Error('The shared container is unavailable'));
    await setLanguage('es');
    expect((await readWidget()).countdownLabel).toBe('Resets in');

    await syncSystemSurfaces(services);

    expect((await readWidget()).countdownLabel).toBe('Cambia en');
  });
});

test('a removal leaves no notification or record that names the account', async () => {
  const [, account] = (await readAccountList(services)).accounts;
  await showHitNotification(services, account, [
    { key: 'key', section: 'daily', skinId: 'skin', visibleName: null },
  ]);

  await removeAccount(services, collector.accountId);
  await flushPromises();

  expect(JSON.stringify(harness.phone)).not.toContain(collector.accountId);
});

describe('the daily reminder', () => {
  beforeEach(() => enableAlert(services, 'resetReminder'));

  test('is scheduled a minute after the reset', async () => {
    expect((await readReminder()).firstAt % DAY_MS).toBe(MINUTE_MS);
  });

  test('follows the language', async () => {
    await setLanguage('es');

    expect((await readReminder()).title).toBe('Nueva tienda lista');
  });

  test('corrects for a device clock that is ahead', async () => {
    services.clock.setServerTime(Date.now() - 3 * HOUR_MS);

    expect((await readReminder()).firstAt % DAY_MS).toBe(
      3 * HOUR_MS + MINUTE_MS,
    );
  });

  test('is not rescheduled in the background while its alarm may be pending', async () => {
    const reminder = await readReminder();
    focusManager.setFocused(false);
    const now = jest
      .spyOn(Date, 'now')
      .mockReturnValue(reminder.firstAt + 5 * MINUTE_MS);

    await syncSystemSurfaces(await harness.launchApp());
    now.mockRestore();

    expect(await readReminder()).toEqual(reminder);
  });

  test('is cancelled when turned off', async () => {
    await disableAlert(services, 'resetReminder');

    expect(await readReminder()).toBeUndefined();
  });

  test('is cancelled with the last account', async () => {
    await removeAccount(services, collector.accountId);
    await removeAccount(services, immortal.accountId);

    expect(await readReminder()).toBeUndefined();
  });
});
