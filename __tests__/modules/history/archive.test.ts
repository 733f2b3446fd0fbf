import {
  mergeSnapshots,
  readAllSnapshots,
  readRecentSnapshots,
} from '../../../src/modules/history/archive';
import { refreshShop } from '../../../src/modules/shop/refresh';
import { getPricesStore } from '../../../src/store/prices.store';
import { DAY_MS } from '../../../src/utils/time';
import { setUpHarness } from '../../support/harness';
import { createResponse, receiveResponse } from '../../support/storefront';

const harness = setUpHarness();

const LAST_FETCH_AT = Date.UTC(2025, 2, 31, 12);

/** One per day, newest first. */
const createSnapshots = (count, ids?) =>
  Array.from(
    { length: count },
    (_, index) =>
      receiveResponse(null, LAST_FETCH_AT - index * DAY_MS, { ids }).snapshot,
  );

test('a merge adds the missing snapshots once and keeps the stored ones', async () => {
  const scope = await harness.launchSignedIn();
  const stored = createSnapshots(10, ['stored']);
  const incoming = createSnapshots(70, ['incoming']);
  await mergeSnapshots(scope, stored);

  expect(
    await mergeSnapshots(scope, [...incoming, ...incoming].reverse()),
  ).toBe(60);
  expect(await readAllSnapshots(scope)).toEqual([
    ...stored,
    ...incoming.slice(10),
  ]);
});

test('the recent snapshots of a ten-year history take two reads', async () => {
  const scope = await harness.launchSignedIn();
  const snapshots = createSnapshots(3650);
  await mergeSnapshots(scope, snapshots);
  const keys = [];
  harness.phone.onStorageAccess = ({ key }) => {
    keys.push(key);
  };

  expect(await readRecentSnapshots(scope, snapshots[0].id)).toEqual(
    snapshots.slice(0, 31 + 28),
  );
  expect(keys).toEqual(['snapshots/2025-03', 'snapshots/2025-02']);
});

test('the price of a face-down offer is stored only once its shop is replaced', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.overrideReply({
    urlIncludes: 'storefront',
    body: createResponse({ ids: ['a'], remainingSeconds: 60 }),
    count: 2,
  });
  await refreshShop(scope);
  await refreshShop(scope);
  expect(await getPricesStore(scope).load()).toEqual({});

  await harness.standIn.rotateShop();
  await refreshShop(scope);

  expect(await getPricesStore(scope).load()).toEqual({ a: 1775 });
});

test('a merge adds prices without replacing stored ones', async () => {
  const scope = await harness.launchSignedIn();
  await getPricesStore(scope).update(() => ({ a: 875 }));

  await mergeSnapshots(scope, createSnapshots(1, ['a', 'b']));

  expect(await getPricesStore(scope).load()).toEqual({ a: 875, b: 1775 });
});
