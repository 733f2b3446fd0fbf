import { focusManager } from '@tanstack/react-query';
import { findAccount } from '../../../src/modules/accounts/accountList';
import { getSignInPromptStore } from '../../../src/store/signInPrompt.store';
import {
  readAccountList,
  RENEWAL_PATH,
  requestWallet,
} from '../../support/accounts';
import { setUpHarness } from '../../support/harness';

const harness = setUpHarness();

const readNeedsSignIn = async scope => {
  const list = await readAccountList(scope.services);
  return findAccount(list, scope.accountId).needsSignIn;
};

const readStoredCredentials = scope =>
  JSON.parse(harness.phone.stores.keystore[scope.accountId]).value;

const launchWithExpiredToken = async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.expireTokens();
  // In the background a refused renewal is repeated without a delay.
  focusManager.setFocused(false);
  return scope;
};

test('a live token is used without a renewal', async () => {
  await requestWallet(await harness.launchSignedIn());

  expect(await harness.standIn.getRequests()).toHaveLength(1);
});

test('a token with under five minutes left is renewed before the request', async () => {
  await harness.standIn.setTokenLifetime(299);
  await requestWallet(await harness.launchSignedIn());

  expect(
    (await harness.standIn.getRequests()).map(request => request.host),
  ).toEqual([
    'auth.riotgames.com',
    'entitlements.auth.riotgames.com',
    'pd.eu.a.pvp.net',
  ]);
});

test('a token that is still valid is used when its early renewal fails', async () => {
  await harness.standIn.setTokenLifetime(299);
  const scope = await harness.launchSignedIn();
  await harness.standIn.setFault({
    kind: 'serverError',
    urlIncludes: RENEWAL_PATH,
  });

  await expect(requestWallet(scope)).resolves.toHaveProperty('Balances');
});

test('ten requests with an expired token cause one renewal', async () => {
  const scope = await launchWithExpiredToken();

  await Promise.all(Array.from({ length: 10 }, () => requestWallet(scope)));

  expect(await harness.findRequests(RENEWAL_PATH)).toHaveLength(1);
});

test('rotated cookies are stored even when the entitlement request fails', async () => {
  const scope = await launchWithExpiredToken();
  const { cookies: originalCookies } = readStoredCredentials(scope);
  await harness.standIn.setFault({
    kind: 'serverError',
    urlIncludes: 'entitlements.auth',
  });

  await expect(requestWallet(scope)).rejects.toMatchObject({ kind: 'server' });

  const { cookies, previousCookies } = readStoredCredentials(scope);
  expect(cookies.ssid).not.toBe(originalCookies.ssid);
  expect(previousCookies).toEqual(originalCookies);
});

test('the session survives several renewals across launches', async () => {
  await harness.launchSignedIn();

  for (let launchCount = 0; launchCount < 4; launchCount++) {
    await harness.standIn.expireTokens();
    await requestWallet(await harness.relaunchAs());
  }

  expect(await harness.findRequests(RENEWAL_PATH)).toHaveLength(4);
});

test('two refusals in a row do not end the session', async () => {
  const scope = await launchWithExpiredToken();
  await harness.standIn.refuseCookies({ username: 'collector', count: 2 });

  await requestWallet(scope);

  expect(await readNeedsSignIn(scope)).toBe(false);
});

describe('after the cookies are refused', () => {
  let scope;

  beforeEach(async () => {
    scope = await launchWithExpiredToken();
    await harness.standIn.refuseCookies({ username: 'collector' });
    await expect(requestWallet(scope)).rejects.toMatchObject({
      kind: 'signInRequired',
    });
  });

  test('the account needs a sign-in', async () => {
    expect(await readNeedsSignIn(scope)).toBe(true);
  });

  test('later requests do not try to renew again', async () => {
    await expect(requestWallet(scope)).rejects.toMatchObject({
      kind: 'signInRequired',
    });

    expect(await harness.findRequests(RENEWAL_PATH)).toHaveLength(3);
  });

  test('a new sign-in restores the session', async () => {
    await harness.signIn(scope.services);

    await requestWallet(scope);
    expect(await readNeedsSignIn(scope)).toBe(false);
  });
});

test.each([
  ['rateLimit', 'busy'],
  ['cloudflare', 'busy'],
  ['serverError', 'server'],
  ['htmlBody', 'unreadable'],
  ['networkError', 'offline'],
])(
  'a %s fault during a renewal keeps the session',
  async (faultKind, failureKind) => {
    const scope = await launchWithExpiredToken();
    const credentialsBefore = readStoredCredentials(scope);
    await harness.standIn.setFault({
      kind: faultKind,
      urlIncludes: RENEWAL_PATH,
    });

    await expect(requestWallet(scope)).rejects.toMatchObject({
      kind: failureKind,
    });

    expect(await readNeedsSignIn(scope)).toBe(false);
    expect(readStoredCredentials(scope)).toEqual(credentialsBefore);
  },
);

test('three unrecognised renewal responses open the sign-in page without marking the account', async () => {
  const scope = await launchWithExpiredToken();
  await harness.standIn.setFault({
    kind: 'htmlBody',
    urlIncludes: RENEWAL_PATH,
  });

  for (let attemptCount = 0; attemptCount < 3; attemptCount++) {
    await expect(requestWallet(scope)).rejects.toMatchObject({
      kind: 'unreadable',
    });
  }

  expect(getSignInPromptStore(scope).getState().isRequested).toBe(true);
  expect(await readNeedsSignIn(scope)).toBe(false);
});

test('a missing keystore entry needs a sign-in', async () => {
  await harness.launchSignedIn();
  harness.phone.stores.keystore = {};

  await expect(requestWallet(await harness.relaunchAs())).rejects.toMatchObject(
    { kind: 'signInRequired' },
  );
});

test('a failed keystore read is retried by the next request', async () => {
  await harness.launchSignedIn();
  const scope = await harness.relaunchAs();
  harness.phone.onStorageAccess = jest
    .fn()
    .mockRejectedValueOnce(new Error('The device is locked'));

  await expect(requestWallet(scope)).rejects.toMatchObject({ kind: 'storage' });

  await expect(requestWallet(scope)).resolves.toHaveProperty('Balances');
});

test('a stale client version is refreshed and the request is repeated', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.expireClientVersion();

  await requestWallet(scope);

  expect(
    (await harness.standIn.getRequests()).map(request => request.status),
  ).toEqual([400, 200, 200]);
});
