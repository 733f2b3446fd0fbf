import { act, screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { App } from '../App';
import { runBackgroundTask } from '../src/app/runBackgroundTask';
import { getActiveScope } from '../src/modules/accounts/registry';
import { exportBackup } from '../src/modules/backup/exportBackup';
import { getServices } from '../src/services/getServices';
import { createPhoneState } from '../dev/shared/memoryDevice';
import { memoizeResult } from './support/memoizeResult';
import { setUpApp } from './support/native/appDriver';
import { createNavigator } from './support/native/navigation';
import { listRoutes, stageAccount } from './support/native/routes';
import { visitRoutes } from './support/native/routeTour';
import { advanceUntil } from './support/native/virtualTime';

jest.setTimeout(120_000);

const app = setUpApp();
const { harness } = app;

const listHosts = (urls: string[]) =>
  [...new Set(urls.map(url => new URL(url).host))].sort();

/** From a fresh install: signs in, reveals a card, renews the token, opens every screen and exports a backup. */
const runTour = async (isIncluded = _route => true) => {
  await stageAccount(harness.standIn);
  const routes = await listRoutes(
    harness.standIn,
    await harness.launchSignedIn(),
  );
  harness.phone = createPhoneState();
  await harness.standIn.clearRequests();

  await app.signIn();
  await app.press('button', /^Reveal offer/);
  await advanceUntil(() => screen.getByText('1 of 4 revealed'));
  await act(() => harness.standIn.expireTokens());
  const { routeNames } = await createNavigator();
  await visitRoutes(routes.filter(isIncluded));
  const services = getServices(screen.UNSAFE_getByType(App).props);
  await app.stop();
  await exportBackup(services);
  await runBackgroundTask(services);

  return {
    unvisitedNames: routeNames.filter(name =>
      routes.every(route => route.name !== name),
    ),
    requests: await harness.standIn.getRequests(),
    mediaUrls: [...app.displayedUrls, ...app.prefetchedUrls],
    phone: harness.phone,
    queryStates: [services, getActiveScope(services)]
      .flatMap(({ queryClient }) => queryClient.getQueryCache().getAll())
      .map(({ queryKey, state }) => ({ queryKey, state })),
  };
};

const getTour = memoizeResult(runTour);

test('every screen renders with no error', async () => {
  // Both are mounted by signing in.
  expect((await getTour()).unvisitedNames).toEqual(['Tabs', 'SignIn']);
});

describe('hosts', () => {
  test('requests go only to the publisher and the catalogue', async () => {
    const { requests } = await getTour();

    expect(listHosts(requests.map(request => request.url))).toEqual([
      'auth.riotgames.com',
      'entitlements.auth.riotgames.com',
      'glz-eu-1.eu.a.pvp.net',
      'pd.eu.a.pvp.net',
      'riot-geo.pas.si.riotgames.com',
      'shared.eu.a.pvp.net',
      'valorant-api.com',
    ]);
  });

  test('pictures and clips come only from their media hosts', async () => {
    expect(listHosts((await getTour()).mediaUrls)).toEqual([
      'media.valorant-api.com',
      'static.lolesports.com',
      'valorant.dyn.riotcdn.net',
    ]);
  });

  test('a URL in a response that names another host is never loaded', async () => {
    const { createEnvironment } = harness;
    let plantedCount = 0;
    const plantHost = (origin: string) =>
      `${origin}${plantedCount++ % 2 === 0 ? '.' : '@'}tracker.example`;
    const spy = jest
      .spyOn(harness, 'createEnvironment')
      .mockImplementation(() => {
        const { device, transport } = createEnvironment();
        return {
          device,
          transport: async config => {
            const response = await transport(config);
            const data = config.url.includes('auth.riotgames.com')
              ? response.data
              : response.data.replace(/https?:\/\/[\w.-]+/g, plantHost);
            return { ...response, data };
          },
        };
      });

    // Without a clip's URL, no button opens that screen.
    const { mediaUrls } = await runTour(route => route.name !== 'Clip').finally(
      () => spy.mockRestore(),
    );

    expect(plantedCount).toBeGreaterThan(0);
    expect(mediaUrls).toEqual([]);
  });
});

describe('tokens and cookies', () => {
  const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\./;

  /** Matches every token, and each cookie value that was sent or stored. */
  const createSecretMatcher = ({ requests, phone }) => {
    const { value } = JSON.parse(Object.values(phone.stores.keystore)[0]);
    const sentValues = requests.flatMap(
      ({ headers }) =>
        headers.cookie?.split('; ').map(pair => pair.split('=')[1]) ?? [],
    );
    const cookieValues = [...sentValues, ...Object.values(value.cookies)];
    return (container: unknown) => {
      const text = inspect(container, {
        depth: null,
        maxArrayLength: null,
        maxStringLength: null,
      });
      return (
        JWT_PATTERN.test(text) ||
        cookieValues.some(cookie => text.includes(cookie))
      );
    };
  };

  test('only the keystore keeps them', async () => {
    const tour = await getTour();
    const { stores, ...systemState } = tour.phone;
    const containers = {
      ...stores,
      ...systemState,
      queryStates: tour.queryStates,
    };
    const hasSecret = createSecretMatcher(tour);

    expect(systemState).toMatchObject({
      widgetJson: expect.any(String),
      sharedFiles: [expect.anything()],
    });
    expect(
      Object.keys(containers).filter(name => hasSecret(containers[name])),
    ).toEqual(['keystore']);
  });

  test('only the catalogue receives none of them', async () => {
    const tour = await getTour();
    const hasSecret = createSecretMatcher(tour);

    expect(tour.requests.filter(request => !hasSecret(request))).toEqual(
      tour.requests.filter(request => request.host === 'valorant-api.com'),
    );
  });

  test('only the sign-in host receives cookies', async () => {
    const { requests } = await getTour();
    const cookieRequests = requests.filter(request => request.headers.cookie);

    expect(listHosts(cookieRequests.map(request => request.url))).toEqual([
      'auth.riotgames.com',
    ]);
  });

  test('no URL contains one', async () => {
    const tour = await getTour();
    const urls = [...tour.requests.map(({ url }) => url), ...tour.mediaUrls];

    expect(urls.filter(createSecretMatcher(tour))).toEqual([]);
  });
});
