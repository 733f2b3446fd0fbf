import { URL } from 'whatwg-url-minimum';
import { createStore } from 'zustand/vanilla';
import { isSignInRedirect } from '../../services/account/redirect';
import type { TokenGrant } from '../../services/account/types';
import { AUTH_HOST } from '../../services/api/hosts';
import type { CookieJar } from '../../services/device/types';
import { type Failure, toFailure } from '../../services/failure';
import type { Services } from '../../services/types';
import { ignoreError } from '../../utils/promises';
import {
  completeSignIn,
  readSignInCookies,
  startSignIn,
  verifyRedirect,
} from './signIn';
import type { SignInAttempt } from './types';

export type SignInState =
  | {
      step:
        | 'preparing'
        | 'saving'
        | 'saved'
        | 'limitReached'
        | 'pageFailed'
        | 'noToken';
    }
  /** The web view stays mounted in `readingCookies`. */
  | { step: 'page' | 'readingCookies'; attempt: SignInAttempt; host: string }
  | { step: 'saveFailed'; failure: Failure };

/** The state machine of the sign-in screen. Tokens and cookies stay out of its store. */
export const createSignInFlow = (services: Services, accountId?: string) => {
  const store = createStore<SignInState>(() => ({ step: 'preparing' }));
  const setState = (state: SignInState) => store.setState(state, true);
  let unsaved: { grant: TokenGrant; cookies: CookieJar } | undefined;

  // `startSignIn` clears the store again and fails if it cannot.
  const clearCookies = () =>
    services.device.webCookies.clear().catch(ignoreError);

  const openPage = async () => {
    setState({ step: 'preparing' });
    try {
      setState({
        step: 'page',
        attempt: await startSignIn(services, accountId),
        host: AUTH_HOST,
      });
    } catch {
      setState({ step: 'pageFailed' });
    }
  };

  const saveGrant = async (grant: TokenGrant, cookies: CookieJar) => {
    setState({ step: 'saving' });
    try {
      setState({ step: await completeSignIn(services, grant, cookies) });
    } catch (error) {
      unsaved = { grant, cookies };
      setState({ step: 'saveFailed', failure: toFailure(error) });
    }
  };

  const handleRedirect = async (url: string) => {
    const state = store.getState();
    // The web view reports the redirect more than once.
    if (state.step !== 'page') {
      return;
    }
    const grant = verifyRedirect(state.attempt, url);
    if (!grant) {
      setState({ step: 'noToken' });
      return;
    }
    setState({ ...state, step: 'readingCookies' });
    const cookies = await readSignInCookies(services).catch(() => ({}));
    void clearCookies();
    await saveGrant(grant, cookies);
  };

  return {
    store,
    openPage,
    clearCookies,

    retry: () =>
      unsaved && Date.now() < unsaved.grant.expiresAt
        ? saveGrant(unsaved.grant, unsaved.cookies)
        : openPage(),

    /** Returns whether the web view may load `url`. */
    handleNavigation: (url: string) => {
      if (isSignInRedirect(url)) {
        void handleRedirect(url);
        return false;
      }
      const state = store.getState();
      const host = URL.parse(url)?.host;
      if (state.step === 'page' && host) {
        setState({ ...state, host });
      }
      return true;
    },

    handleLoadError: (url: string) => {
      if (store.getState().step === 'page' && !isSignInRedirect(url)) {
        setState({ step: 'pageFailed' });
      }
    },
  };
};
