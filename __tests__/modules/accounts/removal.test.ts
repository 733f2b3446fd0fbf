import {
  cleanUpAccounts,
  removeAccount,
} from '../../../src/modules/accounts/lifecycle';
import { inventoryQuery } from '../../../src/modules/inventory/api';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import { readAccountList, readGameNames } from '../../support/accounts';
import { getPuuid, setUpHarness } from '../../support/harness';

const REMOVED_ID = getPuuid('collector');
const REMOVED_PATTERN = new RegExp(`${REMOVED_ID}|Marrowlight`);

const harness = setUpHarness();

/** The collector is active, in slot 1. */
const launchWithStoredData = async () => {
  const { services, scopes } = await harness.launchWithAccounts([
    'immortal',
    'collector',
  ]);
  for (const scope of scopes) {
    await getWishlistStore(scope).update(() => [
      { skinId: 'skin-1', addedAt: 1 },
    ]);
    await inventoryQuery.getFreshValue(scope);
  }
  return services;
};

const relaunchAndCleanUp = async () => {
  const services = await harness.launchApp();
  await cleanUpAccounts(services);
  return services;
};

test('nothing of a removed account stays in any store', async () => {
  await removeAccount(await launchWithStoredData(), REMOVED_ID);

  expect(JSON.stringify(harness.phone)).not.toMatch(REMOVED_PATTERN);
  expect(harness.phone.stores['account-1']).toEqual({});
});

test('the data of another account is unchanged', async () => {
  const services = await launchWithStoredData();
  const { stores } = harness.phone;
  const readOtherData = () =>
    JSON.stringify([
      stores['account-0'],
      stores.keystore[getPuuid('immortal')],
    ]);
  const expected = readOtherData();

  await removeAccount(services, REMOVED_ID);

  expect(readOtherData()).toBe(expected);
});

test('removing the active account activates another', async () => {
  const services = await launchWithStoredData();

  await removeAccount(services, REMOVED_ID);

  expect((await readAccountList(services)).activeId).toBe(getPuuid('immortal'));
});

test('the last account stays removed after a relaunch', async () => {
  const { services } = await harness.launchSignedIn();

  await removeAccount(services, REMOVED_ID);

  expect(await readGameNames(await relaunchAndCleanUp())).toEqual([]);
});

test('an unreadable account list that was set aside is deleted too', async () => {
  await launchWithStoredData();
  harness.phone.stores.device.accounts += 'corrupt';

  await removeAccount(await harness.launchApp(), REMOVED_ID);

  expect(JSON.stringify(harness.phone)).not.toMatch(REMOVED_PATTERN);
});
