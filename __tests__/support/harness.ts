import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createMemoryDevice,
  createPhoneState,
  type PhoneState,
} from '../../dev/shared/memoryDevice';
import {
  createStandInControl,
  type StandInControl,
} from '../../dev/stand-in/client/control';
import { TEST_LOGINS, type Username } from '../../dev/stand-in/client/logins';
import { createStandInTransport } from '../../dev/stand-in/client/transport';
import { loadStoredState } from '../../src/app/loadStoredState';
import { getAccountScope } from '../../src/modules/accounts/registry';
import { createSignInFlow } from '../../src/modules/accounts/signInFlow';
import { getServices } from '../../src/services/getServices';
import type { Services } from '../../src/services/types';
import { waitUntil } from './waitUntil';
import { setUpStandInServer } from './standInServer';

export const getPuuid = (username: Username) =>
  TEST_LOGINS.find(login => login.username === username).puuid;

/** Gives the test file a stand-in, and each test a reset stand-in and an empty phone. */
export const setUpHarness = ({ replay = false } = {}) => {
  const server = setUpStandInServer({ replay });

  const harness = {
    standIn: undefined as StandInControl,
    phone: undefined as PhoneState,

    createEnvironment: () => ({
      transport: createStandInTransport(server.url),
      device: createMemoryDevice(harness.phone),
    }),

    /** Starts the app without screens. A second call is a relaunch on the same phone. */
    launchApp: async () => {
      const services = getServices(harness.createEnvironment());
      await loadStoredState(services);
      return services;
    },

    /** Completes the sign-in page as `username` and resolves to the flow's final state. */
    runSignInFlow: async (
      services: Services,
      username: Username,
      accountId?: string,
    ) => {
      const flow = createSignInFlow(services, accountId);
      await flow.openPage();
      const { url, cookies } = await harness.standIn.signIn({
        username,
        authorizeUrl: flow.store.getState().attempt.url,
      });
      harness.phone.webCookies = cookies;
      flow.handleNavigation(url);
      await waitUntil(
        () =>
          !['readingCookies', 'saving'].includes(flow.store.getState().step),
      );
      return flow.store.getState();
    },

    signIn: async (services: Services, username: Username = 'collector') => {
      expect(await harness.runSignInFlow(services, username)).toEqual({
        step: 'saved',
      });
      return getAccountScope(services, getPuuid(username));
    },

    /** Launches, signs in, clears the request record, and resolves to the account's scope. */
    launchSignedIn: async (username: Username = 'collector') => {
      const scope = await harness.signIn(await harness.launchApp(), username);
      await harness.standIn.clearRequests();
      return scope;
    },

    /** Launches and signs in to each account in order, so the last one is active. */
    launchWithAccounts: async (usernames: readonly Username[]) => {
      const services = await harness.launchApp();
      const scopes = [];
      for (const username of usernames) {
        scopes.push(await harness.signIn(services, username));
      }
      await harness.standIn.clearRequests();
      return { services, scopes };
    },

    relaunchAs: async (username: Username = 'collector') =>
      getAccountScope(await harness.launchApp(), getPuuid(username)),

    findRequests: async (urlPart: string) =>
      (await harness.standIn.getRequests()).filter(request =>
        request.url.includes(urlPart),
      ),
  };

  beforeAll(() => {
    harness.standIn = createStandInControl(server.url);
  });
  beforeEach(async () => {
    harness.phone = createPhoneState();
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    await harness.standIn.reset();
  });

  return harness;
};
