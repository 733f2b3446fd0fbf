import { completeSignIn } from '../auth/authorization';
import { getLogin, type StandInState } from '../state/StandInState';

export const createAuthCommands = (state: StandInState) => ({
  /** Completes the sign-in page at `authorizeUrl` without a browser. */
  signIn: ({
    username,
    authorizeUrl,
  }: {
    username: string;
    authorizeUrl: string;
  }) =>
    completeSignIn(
      state,
      getLogin(username),
      Object.fromEntries(new URL(authorizeUrl).searchParams),
    ),

  /** Expires every token issued so far. Cookies stay valid. */
  expireTokens: () => {
    state.tokenGeneration += 1;
  },

  setTokenLifetime: (lifetimeSeconds: number) => {
    state.tokenLifetimeSeconds = lifetimeSeconds;
  },

  /** Refuses the next `count` renewals; without `count`, all until the next sign-in. */
  refuseCookies: ({
    username,
    count = Infinity,
  }: {
    username: string;
    count?: number;
  }) => {
    state.getAccountByUsername(username).cookieRefusalCount = count;
  },

  setRedirectWithoutToken: (isEnabled: boolean) => {
    state.redirectsWithoutToken = isEnabled;
  },
});
