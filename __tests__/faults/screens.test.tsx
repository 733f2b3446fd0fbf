import { act, fireEvent } from '@testing-library/react-native';
import { createPhoneState } from '../../dev/shared/memoryDevice';
import { RENEWAL_PATH } from '../support/accounts';
import { memoizeResult } from '../support/memoizeResult';
import { setUpApp } from '../support/native/appDriver';
import { createNavigator } from '../support/native/navigation';
import { listRoutes, stageAccount } from '../support/native/routes';
import { visitRoutes, waitForTexts } from '../support/native/routeTour';

/** The longest back-off, and a request after it. */
const RECOVERY_TIMEOUT_MS = 75_000;

jest.setTimeout(180_000);

const app = setUpApp();
const { harness } = app;

const createFaultSwitch = kind => (isActive: boolean) =>
  act(() => harness.standIn.setFault(isActive ? { kind } : null));

const FAULTS = [
  {
    description: 'no connection',
    message: /^(You’re offline|Offline, last updated \d\d:\d\d)$/,
    setActive: isActive => app.setConnected(!isActive),
    needsRetry: false,
  },
  {
    description: 'status 429',
    message: 'Servers busy',
    setActive: createFaultSwitch('rateLimit'),
    needsRetry: false,
  },
  {
    description: 'status 500',
    message: 'Server problem',
    setActive: createFaultSwitch('serverError'),
    needsRetry: true,
  },
  {
    description: 'a timeout',
    message: 'That took too long',
    setActive: createFaultSwitch('timeout'),
    needsRetry: true,
  },
  {
    description: 'an HTML body',
    message: 'Couldn’t read the game’s reply',
    setActive: createFaultSwitch('htmlBody'),
    needsRetry: true,
  },
];

const recordTour = memoizeResult(async () => {
  const routes = await listRoutes(
    harness.standIn,
    await harness.launchSignedIn(),
  );
  app.launch();
  await visitRoutes(routes);
  await app.stop();
  return { routes, storesJson: JSON.stringify(harness.phone.stores) };
});

/** Leaves the phone signed in, with the catalogue, and with the account's data if `hasCache`. */
const preparePhone = async (hasCache: boolean) => {
  await stageAccount(harness.standIn);
  const { routes, storesJson } = await recordTour();
  // A reset of the stand-in expires the recorded tokens.
  harness.phone = createPhoneState();
  await harness.launchSignedIn();
  const { keystore } = harness.phone.stores;
  harness.phone.stores = { ...JSON.parse(storesJson), keystore };
  if (!hasCache) {
    harness.phone.stores['account-0'] = {};
  }
  return routes;
};

const listTextsUnderFault = (route, message, hasCache: boolean) => {
  const { content, emptyContent = content } = route;
  return {
    cached: hasCache ? [content, message] : [message],
    live: [message],
    archived: [hasCache ? content : message],
    local: [hasCache ? content : emptyContent],
  }[route.source];
};

const isLocal = route => route.source === 'local';

/** Leaves every route open, so that recovery is checked on the screens that failed: a new instance would refetch anyway. */
const stackRoutes = async (routes, getExpectedTexts) => {
  const { openScreen } = await createNavigator();
  for (const route of routes) {
    await waitForTexts(openScreen(route), {
      name: route.name,
      ...getExpectedTexts(route),
    });
  }

  return async ({ message, needsRetry }) => {
    for (const route of routes.toReversed()) {
      const view = openScreen(route);
      if (needsRetry) {
        view
          .queryAllByText('Try again')
          .forEach(button => fireEvent.press(button));
      }
      await waitForTexts(view, {
        name: route.name,
        texts: [route.content],
        absentTexts: [message],
        timeoutMs: RECOVERY_TIMEOUT_MS,
      });
    }
  };
};

describe.each([
  ['with a cache', true],
  ['without a cache', false],
])('%s', (_description, hasCache) => {
  test.each(FAULTS)(
    'every screen reports $description and recovers',
    async ({ message, setActive, needsRetry }) => {
      const routes = await preparePhone(hasCache);
      await setActive(true);
      app.launch();
      const getExpectedTexts = route => ({
        texts: listTextsUnderFault(route, message, hasCache),
      });

      await visitRoutes(routes.filter(isLocal), getExpectedTexts);
      const assertRecovery = await stackRoutes(
        routes.filter(route => !isLocal(route)),
        getExpectedTexts,
      );

      await setActive(false);
      await assertRecovery({ message, needsRetry });
    },
  );

  test('every screen loads after one silent renewal of an expired token', async () => {
    const routes = await preparePhone(hasCache);
    await harness.standIn.expireTokens();

    app.launch();
    await visitRoutes(routes);
    await app.stop();

    expect(await harness.findRequests(RENEWAL_PATH)).toHaveLength(1);
  });
});

test('no screen keeps its skeleton while the first catalogue download fails', async () => {
  const routes = await preparePhone(true);
  harness.phone.stores.catalogue = {};
  await harness.standIn.setFault({
    kind: 'serverError',
    urlIncludes: 'valorant-api.com',
  });
  app.launch();

  const assertRecovery = await stackRoutes(routes, () => ({ texts: [] }));

  await act(() => harness.standIn.setFault(null));
  await assertRecovery({ message: 'Server problem', needsRetry: false });
});
