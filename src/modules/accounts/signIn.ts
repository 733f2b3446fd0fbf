import { URLSearchParams } from 'whatwg-url-minimum';
import { readCredentials } from '../../services/account/credentials';
import { parseTokenGrant } from '../../services/account/redirect';
import type { TokenGrant } from '../../services/account/types';
import { OAUTH_PARAMS } from '../../services/api/endpoints';
import { AUTH_HOST } from '../../services/api/hosts';
import type { CookieJar, Device } from '../../services/device/types';
import type { Services } from '../../services/types';
import { ignoreError } from '../../utils/promises';
import { waitForDelay } from '../../utils/time';
import { getLanguage } from '../settings/language';
import { fetchSignInDetails } from './api';
import { saveAccount } from './lifecycle';
import type { SignInAttempt } from './types';

const COOKIE_URL = `https://${AUTH_HOST}/`;
const COOKIE_RETRY_COUNT = 4;
const COOKIE_RETRY_DELAY_MS = 200;

const createRandomHex = (device: Device) =>
  Array.from(device.getRandomBytes(16), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/**
 * Empties the web view's cookie store, because a leftover cookie signs in as the previous
 * account. With `accountId`, that account's cookies are loaded so that the page can skip its form.
 */
export const startSignIn = async (
  services: Services,
  accountId?: string,
): Promise<SignInAttempt> => {
  const { device } = services;
  await device.webCookies.clear();
  const credentials =
    accountId &&
    (await readCredentials(device.keystore, accountId).catch(ignoreError));
  if (credentials) {
    await device.webCookies.write(COOKIE_URL, credentials.cookies);
  }

  const state = createRandomHex(device);
  const nonce = createRandomHex(device);
  const query = new URLSearchParams({
    ...OAUTH_PARAMS,
    nonce,
    state,
    ui_locales: getLanguage(services),
  });
  // The page is known to accept `%20` for a space; `+` is unproven.
  return {
    url: `https://${AUTH_HOST}/authorize?${query.toString().replaceAll('+', '%20')}`,
    state,
    nonce,
  };
};

/** Returns null unless `redirectUrl` carries tokens that were issued for `attempt`. */
export const verifyRedirect = (
  attempt: SignInAttempt,
  redirectUrl: string,
): TokenGrant | null => {
  const grant = parseTokenGrant(redirectUrl);
  return grant?.state === attempt.state && grant.nonce === attempt.nonce
    ? grant
    : null;
};

/** The session cookie can arrive after the redirect. Without it the sign-in lasts one hour. */
export const readSignInCookies = async ({
  device,
}: Services): Promise<CookieJar> => {
  let cookies = await device.webCookies.read(COOKIE_URL);
  for (
    let retryCount = 0;
    !cookies.ssid && retryCount < COOKIE_RETRY_COUNT;
    retryCount++
  ) {
    await waitForDelay(COOKIE_RETRY_DELAY_MS);
    cookies = await device.webCookies.read(COOKIE_URL);
  }
  return cookies;
};

/** Can be called again with the same arguments after a failure. */
export const completeSignIn = async (
  services: Services,
  grant: TokenGrant,
  cookies: CookieJar,
) => {
  const { profile, entitlementToken } = await fetchSignInDetails(
    services,
    grant,
  );
  const { accessToken, expiresAt } = grant;
  return saveAccount(services, profile, {
    accessToken,
    entitlementToken,
    expiresAt,
    cookies,
    previousCookies: cookies,
  });
};
