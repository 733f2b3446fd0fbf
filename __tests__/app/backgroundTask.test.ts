import '../support/mockSystemState';
import { onlineManager } from '@tanstack/react-query';
import { runBackgroundTask } from '../../src/app/runBackgroundTask';
import { removeAccount } from '../../src/modules/accounts/lifecycle';
import { disableAlert, enableAlert } from '../../src/modules/alerts/settings';
import { updateCatalogue } from '../../src/modules/catalogue/update';
import { readAllSnapshots } from '../../src/modules/history/archive';
import { refreshShop } from '../../src/modules/shop/refresh';
import { takeNewWishlistHits } from '../../src/modules/shop/wishlistHits';
import { addWishlistItems } from '../../src/modules/wishlist/edits';
import { getShopCheckStore } from '../../src/store/alerts.store';
import * as time from '../../src/utils/time';
import { RENEWAL_PATH, requestWallet } from '../support/accounts';
import { getPuuid, setUpHarness } from '../support/harness';
import { waitUntil } from '../support/waitUntil';
import { rotateShop } from './rotateShop';

const SHOP_PATH = '/storefront';
const username = 'collector';

const harness = setUpHarness();
let storedCatalogue;
let services;
let collector;
let immortal;
let skin;

const runInOpenProcess = () => runBackgroundTask(services);
const runInNewProcess = () => runBackgroundTask(harness.createEnvironment());
const countSnapshots = async scope => (await readAllSnapshots(scope)).length;
const getWidgetResetAt = () => JSON.parse(harness.phone.widgetJson)?.resetAt;

// The collector is not the active account, and its new shop holds a wishlisted skin.
beforeEach(async () => {
  harness.phone.stores.catalogue = { ...storedCatalogue };
  const app = await harness.launchWithAccounts([username, 'immortal']);
  services = app.services;
  [collector, immortal] = app.scopes;
  await updateCatalogue(services);
  storedCatalogue = harness.phone.stores.catalogue;

  await Promise.all(app.scopes.map(refreshShop));
  skin = await harness.standIn.getSkin({ idOrName: 'Sunsworn Pistol' });
  await addWishlistItems(collector, [{ skinId: skin.skinId, addedAt: 1 }]);
  await enableAlert(services, 'wishlistHits');
  await rotateShop(harness, services, { username, skinId: skin.skinId });
});

afterEach(() => jest.restoreAllMocks());

test('a hit raises one notification that links to its account and omits the skin name', async () => {
  await runInNewProcess();

  expect(harness.phone.shownNotifications).toMatchObject([
    {
      title: 'Marrowlight#0420',
      body: 'A skin on your wishlist is in your shop',
      link: `buyphase://shop?account=${getPuuid(username)}`,
    },
  ]);
});

test('a second run in the same rotation fetches, records and notifies nothing', async () => {
  await runInNewProcess();
  await harness.standIn.clearRequests();

  await runInNewProcess();

  expect(await harness.standIn.getRequests()).toEqual([]);
  expect(await countSnapshots(collector)).toBe(2);
  expect(harness.phone.shownNotifications).toHaveLength(1);
});

test('overlapping runs notify once', async () => {
  await Promise.all([runInOpenProcess(), runInOpenProcess()]);

  expect(harness.phone.shownNotifications).toHaveLength(1);
});

test('with alerts off, the history and the widget still advance', async () => {
  await disableAlert(services, 'wishlistHits');

  await runInNewProcess();

  expect(harness.phone.shownNotifications).toEqual([]);
  expect(await countSnapshots(collector)).toBe(2);
  expect(getWidgetResetAt()).toBeGreaterThan(Date.now() + 23 * time.HOUR_MS);
});

test('a failing account does not stop the others', async () => {
  await harness.standIn.setFault({ kind: 'serverError', username });

  await runInNewProcess();

  expect(await countSnapshots(collector)).toBe(1);
  expect(await countSnapshots(immortal)).toBe(2);
});

test('a slow account does not delay the widget', async () => {
  await harness.standIn.holdReplies({ username });

  const run = runInNewProcess();
  await waitUntil(() => getWidgetResetAt() > Date.now() + time.HOUR_MS);

  expect(await countSnapshots(collector)).toBe(1);
  await harness.standIn.releaseReplies();
  await run;
});

test('a failed fetch is not recorded as a check, and the next run repeats it', async () => {
  await harness.standIn.setFault({ kind: 'serverError', username, count: 1 });
  await runInOpenProcess();
  expect((await getShopCheckStore(collector).load()).succeededAt).toBeNull();

  await runInOpenProcess();

  expect(harness.phone.shownNotifications).toHaveLength(1);
});

test('a failed notification is repeated without another fetch', async () => {
  jest
    .spyOn(services.device.notifications, 'show')
    .mockRejectedValueOnce(new Error('The notification service is down'));
  await runInOpenProcess();
  await harness.standIn.clearRequests();

  await runInOpenProcess();

  expect(harness.phone.shownNotifications).toHaveLength(1);
  expect(await harness.findRequests(SHOP_PATH)).toEqual([]);
});

test('a hit found without the permission is notified once it is granted', async () => {
  harness.phone.hasNotificationPermission = false;
  await runInNewProcess();
  expect(harness.phone.shownNotifications).toEqual([]);

  harness.phone.hasNotificationPermission = true;
  await runInNewProcess();

  expect(harness.phone.shownNotifications).toHaveLength(1);
});

test('a hit in a shop that a hidden screen fetched first is still notified', async () => {
  await refreshShop(collector);

  await runInOpenProcess();

  expect(harness.phone.shownNotifications).toHaveLength(1);
});

test('a hit that the player has seen in the app is not notified', async () => {
  await refreshShop(collector);
  expect(await takeNewWishlistHits(collector)).toHaveLength(1);

  await runInOpenProcess();

  expect(harness.phone.shownNotifications).toEqual([]);
});

test('a notification is cancelled once its skin has left the shop', async () => {
  await runInOpenProcess();
  await rotateShop(harness, services);

  await runInOpenProcess();

  expect(harness.phone.shownNotifications).toEqual([]);
});

test('an offline state left by a suspension does not block the check', async () => {
  onlineManager.setOnline(false);

  await runInOpenProcess();

  expect(await countSnapshots(collector)).toBe(2);
});

test('a refused renewal is retried without a timer', async () => {
  const waitForDelay = jest.spyOn(time, 'waitForDelay');
  await harness.standIn.expireTokens();
  await harness.standIn.refuseCookies({ username, count: 1 });

  await runInNewProcess();

  expect(await countSnapshots(collector)).toBe(2);
  expect(waitForDelay).not.toHaveBeenCalled();
});

test('refused cookies are not sent again by later runs', async () => {
  await harness.standIn.expireTokens();
  await harness.standIn.refuseCookies({ username });
  await runInNewProcess();
  await harness.standIn.clearRequests();

  await runInNewProcess();

  expect(await harness.standIn.getRequests()).toEqual([]);
});

test('the task and the open app share one renewal', async () => {
  await harness.standIn.expireTokens();

  await Promise.all([runInOpenProcess(), requestWallet(collector)]);

  const renewals = await harness.findRequests(RENEWAL_PATH);
  expect(renewals.map(request => request.username).sort()).toEqual([
    'collector',
    'immortal',
  ]);
});

test('nothing names an account that is removed while its notification is being shown', async () => {
  jest
    .spyOn(services.device.notifications, 'show')
    .mockImplementation(async notification => {
      await removeAccount(services, collector.accountId);
      harness.phone.shownNotifications.push(notification as never);
    });

  await runInOpenProcess();

  expect(JSON.stringify(harness.phone)).not.toMatch(
    new RegExp(`${collector.accountId}|Marrowlight`),
  );
});
