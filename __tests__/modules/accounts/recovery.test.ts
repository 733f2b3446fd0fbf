import '../../support/mockSystemState';
import { loadStoredState } from '../../../src/app/loadStoredState';
import { runBackgroundTask } from '../../../src/app/runBackgroundTask';
import { cleanUpAccounts } from '../../../src/modules/accounts/lifecycle';
import { getServices } from '../../../src/services/getServices';
import { readGameNames, requestWallet } from '../../support/accounts';
import { setUpHarness } from '../../support/harness';

const GAME_NAMES = ['Marrowlight', 'second wind'];

const harness = setUpHarness();

const failReads = failingStoreName => {
  harness.phone.onStorageAccess = ({ operation, storeName }) => {
    if (operation === 'read' && storeName === failingStoreName) {
      throw new Error('The database is locked');
    }
  };
};

beforeEach(() => harness.launchWithAccounts(['collector', 'newcomer']));

test('a fresh install deletes the keystore entries of an earlier one', async () => {
  harness.phone.stores = { keystore: harness.phone.stores.keystore };

  await cleanUpAccounts(await harness.launchApp());

  expect(harness.phone.stores.keystore).toEqual({});
});

test.each(['device', 'account-1'])(
  'a failed read of database "%s" is not taken for a fresh install',
  async storeName => {
    delete harness.phone.stores.device.accounts;
    failReads(storeName);

    await Promise.allSettled([runBackgroundTask(harness.createEnvironment())]);

    expect(Object.keys(harness.phone.stores.keystore)).toHaveLength(2);
  },
);

test.each([
  ['missing', undefined],
  ['truncated', '{"version":1,"value":{"accou'],
  ['of the wrong shape', '{"version":1,"value":[]}'],
])('an account list that is %s is rebuilt', async (_description, text) => {
  harness.phone.stores.device.accounts = text;

  expect(await readGameNames(await harness.launchApp())).toEqual(GAME_NAMES);
});

test('the accounts of a rebuilt list stay signed in', async () => {
  delete harness.phone.stores.device.accounts;
  await cleanUpAccounts(await harness.launchApp());

  const wallet = await requestWallet(await harness.relaunchAs('newcomer'));

  expect(wallet).toHaveProperty('Balances');
});

test('two concurrent loads rebuild each account once', async () => {
  delete harness.phone.stores.device.accounts;
  const services = getServices(harness.createEnvironment());

  await Promise.all([loadStoredState(services), loadStoredState(services)]);

  expect(await readGameNames(services)).toEqual(GAME_NAMES);
});

test('a rebuilt list has the profile of the latest sign-in', async () => {
  await harness.standIn.overrideReply({
    urlIncludes: '/userinfo',
    body: { sub: 'id', acct: { game_name: 'Renamed', tag_line: '1' } },
  });
  await harness.signIn(await harness.launchApp(), 'collector');
  delete harness.phone.stores.device.accounts;

  expect(await readGameNames(await harness.launchApp())).toEqual([
    'Renamed',
    'second wind',
  ]);
});
