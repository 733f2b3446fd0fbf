import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Region } from '../../config/regions';
import type { Endpoint } from '../api/types';
import type { CookieJar } from '../device/types';
import type { RecordDatabase } from '../storage/types';
import type { Services } from '../types';

export interface Credentials {
  accessToken: string;
  entitlementToken: string;
  /** Device time. */
  expiresAt: number;
  cookies: CookieJar;
  /** The jar before the latest rotation, tried last when the publisher refuses `cookies`. */
  previousCookies: CookieJar;
}

/** What the publisher's redirect carries. */
export interface TokenGrant {
  accountId: string;
  accessToken: string;
  idToken: string;
  /** Device time. */
  expiresAt: number;
  state: string | null;
  nonce: string | null;
}

/**
 * `refused`: the cookies are invalid or missing, so the player must sign in.
 * `blocked`: silent renewal keeps being filtered, so it must go through the sign-in page.
 */
export type SessionStatus = 'valid' | 'refused' | 'blocked';

export interface Session {
  /** Renews first when the access token is about to expire. */
  getCredentials(): Promise<Credentials>;
  /** Renews unless another caller has already replaced `rejectedAccessToken`. */
  replaceRejectedToken(rejectedAccessToken: string): Promise<Credentials>;
  /** Stores the credentials of a new sign-in. */
  setCredentials(credentials: Credentials): Promise<void>;
  /** Resolves once no keystore write is in progress. */
  waitUntilIdle(): Promise<void>;
}

/** Everything that belongs to one account. It has no dependency on React. */
export interface AccountScope {
  accountId: string;
  /** Changes when a new sign-in finds that the account was transferred. */
  region: Region;
  services: Services;
  records: RecordDatabase;
  queryClient: QueryClient;
  session: Session;
  /** Sends an authorised request to a game host and parses the response body with `schema`. */
  request<Value>(endpoint: Endpoint, schema: z.ZodType<Value>): Promise<Value>;
  /** Aborts the requests, and resolves once nothing more can be written for this account. */
  close(): Promise<void>;
}
