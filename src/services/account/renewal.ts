import { focusManager } from '@tanstack/react-query';
import { SECOND_MS, waitForDelay } from '../../utils/time';
import { Failure } from '../failure';
import type { Services } from '../types';
import { exchangeCookies, fetchEntitlementToken } from './authApi';
import type { Credentials } from './types';

const REFUSAL_RETRY_DELAY_MS = SECOND_MS;

interface RenewalOptions {
  accountId: string;
  credentials: Credentials;
  signal: AbortSignal;
  saveCredentials(credentials: Credentials): Promise<void>;
}

/** Valid cookies are sometimes refused twice in a row, so only a third refusal ends the session. */
const obtainGrant = async (
  services: Services,
  { accountId, credentials, signal }: RenewalOptions,
) => {
  const jars = [
    credentials.cookies,
    credentials.cookies,
    credentials.previousCookies,
  ];

  for (const [attemptIndex, cookies] of jars.entries()) {
    // Android freezes timers in the background.
    if (attemptIndex === 1 && focusManager.isFocused()) {
      await waitForDelay(REFUSAL_RETRY_DELAY_MS);
    }
    const exchange = await exchangeCookies(services, cookies, signal);
    if (exchange?.grant.accountId === accountId) {
      return { ...exchange, acceptedCookies: cookies };
    }
  }
  throw new Failure(
    'signInRequired',
    `The publisher refused the cookies ${jars.length} times`,
  );
};

export const renewCredentials = async (
  services: Services,
  options: RenewalOptions,
): Promise<Credentials> => {
  const { credentials, signal, saveCredentials } = options;
  const { grant, rotatedCookies, acceptedCookies } = await obtainGrant(
    services,
    options,
  );
  const { accessToken, expiresAt } = grant;
  const jars = { cookies: rotatedCookies, previousCookies: acceptedCookies };

  // The old jar may already be invalid, so the new one is saved before a request that can fail.
  await saveCredentials({ ...credentials, ...jars });

  const entitlementToken = await fetchEntitlementToken(services, {
    accessToken,
    signal,
  });
  const renewed = { accessToken, entitlementToken, expiresAt, ...jars };
  await saveCredentials(renewed);
  return renewed;
};
