import { createSignInFlow } from '../../../src/modules/accounts/signInFlow';
import { inventoryQuery } from '../../../src/modules/inventory/api';
import { getAccountsStore } from '../../../src/store/accounts.store';
import { setUpHarness } from '../../support/harness';

const harness = setUpHarness();

const openFlow = async services => {
  const flow = createSignInFlow(services);
  await flow.openPage();
  return flow;
};

test.each([
  ['placements', 'latam'],
  ['cyrillic', 'br'],
])(
  '%s is found in region %s and uses the na shard',
  async (username, region) => {
    const scope = await harness.launchSignedIn(username);

    await inventoryQuery.getFreshValue(scope);

    expect(scope.region).toBe(region);
    expect(await harness.standIn.getRequests()).toMatchObject([
      { host: 'pd.na.a.pvp.net', status: 200 },
    ]);
  },
);

test('a Cyrillic name is stored unchanged', async () => {
  const { services } = await harness.launchSignedIn('cyrillic');

  const { accounts } = await getAccountsStore(services).load();

  expect(accounts).toMatchObject([
    { gameName: 'ПолуночныйЯстреб', tag: 'ЖУК' },
  ]);
});

test('the web view keeps no cookies after a sign-in', async () => {
  await harness.launchSignedIn();

  expect(harness.phone.webCookies).toEqual({});
});

test('tokens that were issued for another attempt are refused', async () => {
  const services = await harness.launchApp();
  const [firstFlow, secondFlow] = [
    await openFlow(services),
    await openFlow(services),
  ];
  const { url } = await harness.standIn.signIn({
    username: 'collector',
    authorizeUrl: firstFlow.store.getState().attempt.url,
  });

  secondFlow.handleNavigation(url);

  expect(secondFlow.store.getState()).toEqual({ step: 'noToken' });
});

test('a look-alike redirect host is shown as an ordinary page', async () => {
  const flow = await openFlow(await harness.launchApp());
  const { url } = await harness.standIn.signIn({
    username: 'collector',
    authorizeUrl: flow.store.getState().attempt.url,
  });

  flow.handleNavigation(
    url.replace('playvalorant.com', 'playvalorant.com.example.test'),
  );

  expect(flow.store.getState()).toMatchObject({
    step: 'page',
    host: 'playvalorant.com.example.test',
  });
});
