import { jwtDecode } from 'jwt-decode';
import {
  removeAccount,
  switchAccount,
} from '../../../src/modules/accounts/lifecycle';
import { inventoryQuery } from '../../../src/modules/inventory/api';
import { formatCookieHeader } from '../../../src/services/account/cookies';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import {
  FIVE_USERNAMES,
  readGameNames,
  RENEWAL_PATH,
  requestWallet,
} from '../../support/accounts';
import { getPuuid, setUpHarness } from '../../support/harness';
import { waitUntil } from '../../support/waitUntil';

const harness = setUpHarness();

const waitForRequest = urlPart =>
  waitUntil(async () => (await harness.findRequests(urlPart)).length > 0);

const readCredentials = username =>
  JSON.parse(harness.phone.stores.keystore[getPuuid(username)]).value;

test('a response that arrives after a switch is stored for the account that asked', async () => {
  const { services, scopes } = await harness.launchWithAccounts([
    'newcomer',
    'collector',
  ]);
  const [newcomer, collector] = scopes;
  const readStored = scope =>
    scope.queryClient.fetchQuery(inventoryQuery.getReadOptions(scope));
  await harness.standIn.holdReplies();
  const pendingInventory = inventoryQuery.getFreshValue(collector);
  await waitForRequest('/entitlements/');

  await switchAccount(services, newcomer.accountId);
  await harness.standIn.releaseReplies();
  const inventory = await pendingInventory;

  expect((await readStored(collector)).value).toEqual(inventory);
  expect(await readStored(newcomer)).toBeNull();
  expect(newcomer.queryClient.getQueryData(inventoryQuery.key)).toBeUndefined();
});

test('a renewal that is answered after the removal stores nothing', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.expireTokens();
  await harness.standIn.holdReplies({ urlIncludes: RENEWAL_PATH });
  const outcome = requestWallet(scope).catch(error => error);
  await waitForRequest(RENEWAL_PATH);

  await removeAccount(scope.services, scope.accountId);
  await harness.standIn.releaseReplies();

  expect(await outcome).toMatchObject({ kind: 'aborted' });
  expect(harness.phone.stores.keystore).toEqual({});
});

test('a keystore write that is in progress does not outlive the removal', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.expireTokens();
  let finishWrite;
  harness.phone.onStorageAccess = ({ storeName }) =>
    storeName === 'keystore' && !finishWrite
      ? new Promise(resolve => (finishWrite = resolve))
      : undefined;
  const outcome = requestWallet(scope).catch(error => error);
  await waitUntil(() => finishWrite);

  const removal = removeAccount(scope.services, scope.accountId);
  await waitUntil(
    async () => (await readGameNames(scope.services)).length === 0,
  );
  finishWrite();
  await Promise.all([removal, outcome]);

  expect(harness.phone.stores.keystore).toEqual({});
});

test('a removed account cannot write to the slot that another has taken', async () => {
  const removed = await harness.launchSignedIn();
  await getWishlistStore(removed).load();
  await removeAccount(removed.services, removed.accountId);
  const successor = await harness.signIn(removed.services, 'newcomer');

  await expect(
    getWishlistStore(removed).update(() => [{ skinId: 'skin-1', addedAt: 1 }]),
  ).rejects.toMatchObject({ kind: 'aborted' });

  expect(await getWishlistStore(successor).load()).toEqual([]);
});

describe('five accounts that renew at once', () => {
  let cookieHeaders;

  beforeEach(async () => {
    await harness.standIn.setTokenLifetime(60);
    const { scopes } = await harness.launchWithAccounts(FIVE_USERNAMES);
    cookieHeaders = FIVE_USERNAMES.map(username =>
      formatCookieHeader(readCredentials(username).cookies),
    );
    await Promise.all(scopes.map(requestWallet));
  });

  test('each send their own cookies, once', async () => {
    const sentHeaders = (await harness.standIn.getRequests()).flatMap(
      request => request.headers.cookie ?? [],
    );

    expect(new Set(sentHeaders).size).toBe(5);
    expect(sentHeaders.sort()).toEqual(cookieHeaders.sort());
  });

  test('each store and send their own tokens', async () => {
    for (const username of FIVE_USERNAMES) {
      const { accessToken, entitlementToken } = readCredentials(username);

      expect(jwtDecode(accessToken).sub).toBe(getPuuid(username));
      expect(await harness.findRequests(getPuuid(username))).toMatchObject([
        {
          status: 200,
          headers: {
            authorization: `Bearer ${accessToken}`,
            'x-riot-entitlements-jwt': entitlementToken,
          },
        },
      ]);
    }
  });
});
