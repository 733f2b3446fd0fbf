import type { TestLogin } from '../client/logins';
import { findLoginByPuuid, type StandInState } from '../state/StandInState';
import { createUuid } from '../utils/random';
import { issueToken, readClaims } from './tokens';

export type CookieJar = Record<string, string>;

const DAY_SECONDS = 86_400;
const SESSION_SECONDS = 30 * DAY_SECONDS;

export const parseCookieHeader = (header = ''): CookieJar =>
  Object.fromEntries(
    [...header.matchAll(/([^=;\s]+)=([^;]*)/g)].map(([, name, value]) => [
      name,
      value,
    ]),
  );

/** Derived from `ssid`, so that a jar that mixes two rotations is detected. */
const createCompanionCookies = (ssid: string) => ({
  clid: createUuid('clid', ssid),
  csid: createUuid('csid', ssid),
});

export const issueSessionCookies = (
  state: StandInState,
  login: TestLogin,
  staysSignedIn = true,
): CookieJar => {
  const ssid = issueToken(state, login, 'session', {
    lifetimeSeconds: staysSignedIn ? SESSION_SECONDS : DAY_SECONDS,
  });
  return { ...createCompanionCookies(ssid), ssid };
};

export const formatSetCookieHeaders = (cookies: CookieJar, time: number) => {
  const expiryDate = new Date(time + SESSION_SECONDS * 1000).toUTCString();
  return Object.entries(cookies).map(
    ([name, value]) =>
      `${name}=${value}; Max-Age=${SESSION_SECONDS}; Expires=${expiryDate}; Path=/; HttpOnly; Secure`,
  );
};

/** The login that `cookies` sign in. Consumes one refusal staged by `refuseCookies`. */
export const authenticateCookies = (
  state: StandInState,
  { ssid = '', clid, csid }: CookieJar,
) => {
  const claims = readClaims(ssid);
  if (claims?.use !== 'session' || claims.validUntil <= Date.now()) {
    return undefined;
  }
  const account = state.getAccount(claims.sub);
  if (account.cookieRefusalCount > 0) {
    account.cookieRefusalCount -= 1;
    return undefined;
  }
  const expected = createCompanionCookies(ssid);
  return clid === expected.clid && csid === expected.csid
    ? findLoginByPuuid(claims.sub)
    : undefined;
};
