import { focusManager } from '@tanstack/react-query';
import { switchAccount } from '../../../src/modules/accounts/lifecycle';
import { startSignIn } from '../../../src/modules/accounts/signIn';
import { getSignInPromptStore } from '../../../src/store/signInPrompt.store';
import { getWishlistStore } from '../../../src/store/wishlist.store';
import {
  FIVE_USERNAMES,
  readAccountList,
  requestWallet,
} from '../../support/accounts';
import { getPuuid, setUpHarness } from '../../support/harness';

const WISHLIST = [{ skinId: 'skin-1', addedAt: 1 }];

const harness = setUpHarness();

test('a sixth account is refused and nothing of it is stored', async () => {
  const { services } = await harness.launchWithAccounts(FIVE_USERNAMES);

  const state = await harness.runSignInFlow(services, 'premier');

  expect(state).toEqual({ step: 'limitReached' });
  expect(JSON.stringify(harness.phone)).not.toContain(getPuuid('premier'));
});

test('a known account is updated and activated when there are five', async () => {
  const { services } = await harness.launchWithAccounts(FIVE_USERNAMES);
  const accountId = getPuuid('newcomer');
  const previousEntry = harness.phone.stores.keystore[accountId];

  await harness.signIn(services, 'newcomer');

  const { accounts, activeId } = await readAccountList(services);
  expect(accounts).toHaveLength(5);
  expect(activeId).toBe(accountId);
  expect(harness.phone.stores.keystore[accountId]).not.toBe(previousEntry);
});

test('the page for a new account starts without leftover cookies', async () => {
  const { services } = await harness.launchSignedIn();
  harness.phone.webCookies = { ssid: 'leftover' };

  await startSignIn(services);

  expect(harness.phone.webCookies).toEqual({});
});

test('adding an account leaves the keystore entry of another unchanged', async () => {
  const { services, accountId } = await harness.launchSignedIn();
  const entry = harness.phone.stores.keystore[accountId];

  await harness.signIn(services, 'newcomer');

  expect(harness.phone.stores.keystore[accountId]).toBe(entry);
});

test('the active account survives a relaunch', async () => {
  const { services } = await harness.launchWithAccounts([
    'collector',
    'newcomer',
  ]);

  await switchAccount(services, getPuuid('collector'));

  const { activeId } = await readAccountList(await harness.launchApp());
  expect(activeId).toBe(getPuuid('collector'));
});

describe('an account that needs a sign-in', () => {
  let scope;

  beforeEach(async () => {
    scope = await harness.launchSignedIn('collector');
    await getWishlistStore(scope).update(() => WISHLIST);
    await harness.standIn.expireTokens();
    await harness.standIn.refuseCookies({ username: 'collector' });
    // In the background a refused renewal is repeated without a delay.
    focusManager.setFocused(false);
    await expect(requestWallet(scope)).rejects.toMatchObject({
      kind: 'signInRequired',
    });
  });

  test('keeps its data', async () => {
    const wishlist = await getWishlistStore(await harness.relaunchAs()).load();

    expect(wishlist).toEqual(WISHLIST);
  });

  test('is not prompted again after it has signed in', async () => {
    await harness.signIn(scope.services, 'collector');

    expect(getSignInPromptStore(scope).getState().isRequested).toBe(false);
  });

  test('stays marked when its page is completed with another login', async () => {
    await harness.runSignInFlow(scope.services, 'newcomer', scope.accountId);

    expect(await readAccountList(scope.services)).toMatchObject({
      activeId: getPuuid('newcomer'),
      accounts: [
        { gameName: 'Marrowlight', needsSignIn: true },
        { gameName: 'second wind', needsSignIn: false },
      ],
    });
  });

  test('does not receive the credentials of another login', async () => {
    const entry = harness.phone.stores.keystore[scope.accountId];

    await harness.runSignInFlow(scope.services, 'newcomer', scope.accountId);

    expect(harness.phone.stores.keystore[scope.accountId]).toBe(entry);
  });
});
