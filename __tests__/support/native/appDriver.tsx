import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState, Text, View } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { App } from '../../../App';
import type { Username } from '../../../dev/stand-in/client/logins';
import { setUpHarness } from '../harness';
import {
  advanceUntil,
  setUpVirtualTime,
  waitForResponses,
} from './virtualTime';

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

const SignInView = props => <View testID="signInPage" {...props} />;

/** Like `setUpHarness`, for tests that mount the whole app. A test fails if the app writes to the console. */
export const setUpApp = () => {
  const harness = setUpHarness();
  setUpVirtualTime();
  let consoleLines: string[];
  let networkState: { isConnected: boolean };

  const MediaView = ({ uri }) => {
    app.displayedUrls.add(uri);
    return null;
  };

  const app = {
    harness,
    /** Of pictures and clips. */
    displayedUrls: new Set<string>(),
    prefetchedUrls: new Set<string>(),

    launch: () => {
      const { transport, device } = harness.createEnvironment();
      render(
        <>
          <ReducedMotionConfig mode={ReduceMotion.Always} />
          <App
            transport={transport}
            device={{
              ...device,
              SignInView,
              Image: MediaView,
              Video: MediaView,
              Gradient: View,
              GradientText: Text,
              prefetchImages: urls =>
                urls.forEach(url => app.prefetchedUrls.add(url)),
            }}
          />
        </>,
      );
    },

    stop: async () => {
      screen.unmount();
      await waitForResponses();
    },

    /** Presses the first match, once there is one. */
    press: async (role: string, name: string | RegExp) => {
      const [element] = await advanceUntil(() =>
        screen.getAllByRole(role, { name }),
      );
      fireEvent.press(element);
    },

    /** Goes from a fresh install to the Shop tab. */
    signIn: async (username: Username = 'collector') => {
      app.launch();
      await app.press('button', 'Sign in with game account');
      const page = await advanceUntil(() => screen.getByTestId('signInPage'));
      await act(async () => {
        const { url, cookies } = await harness.standIn.signIn({
          username,
          authorizeUrl: page.props.url,
        });
        harness.phone.webCookies = cookies;
        page.props.onNavigate(url);
      });
      await advanceUntil(() => screen.getByRole('tab', { name: 'Shop' }));
    },

    setConnected: (isConnected: boolean) =>
      act(() => {
        networkState = { isConnected };
        NetInfo.addEventListener.mock.lastCall?.[0](networkState);
      }),

    setAppState: (state: 'active' | 'background') =>
      act(() => {
        AppState.currentState = state;
        for (const [type, listener] of AppState.addEventListener.mock.calls) {
          if (type === 'change') {
            listener(state);
          }
        }
      }),
  };

  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockClear();
    networkState = { isConnected: true };
    NetInfo.addEventListener.mockReset().mockImplementation(listener => {
      listener(networkState);
      return () => {};
    });
    app.displayedUrls.clear();
    app.prefetchedUrls.clear();
    consoleLines = [];
    for (const method of CONSOLE_METHODS) {
      jest
        .spyOn(console, method)
        .mockImplementation((...values) =>
          consoleLines.push(format(...values)),
        );
    }
  });
  afterEach(() => expect(consoleLines).toEqual([]));

  return app;
};
