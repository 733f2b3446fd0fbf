import { jwtDecode } from 'jwt-decode';
import { URL, URLSearchParams } from 'whatwg-url-minimum';
import { z } from 'zod';
import { SECOND_MS } from '../../utils/time';
import { idSchema } from '../api/schema';
import type { TokenGrant } from './types';

const REDIRECT_PATTERN =
  /^https:\/\/(www\.)?playvalorant\.com\/([a-z]{2}-[a-z]{2}\/)?opt_in\/?([?#]|$)/i;

const DEFAULT_LIFETIME_SECONDS = 3600;

const accessClaimsSchema = z.object({ sub: idSchema });
const idClaimsSchema = z.object({ nonce: z.string() });

const decodeClaims = (token: string): unknown => {
  try {
    return jwtDecode(token);
  } catch {
    return undefined;
  }
};

export const isSignInRedirect = (url: string) => REDIRECT_PATTERN.test(url);

/** Returns null unless `url` is the sign-in redirect and carries both tokens. */
export const parseTokenGrant = (url: string): TokenGrant | null => {
  if (!isSignInRedirect(url)) {
    return null;
  }
  const { hash, search } = new URL(url);
  const params = new URLSearchParams((hash || search).slice(1));
  const accessToken = params.get('access_token') ?? '';
  const idToken = params.get('id_token');
  const accountId = accessClaimsSchema.safeParse(decodeClaims(accessToken)).data
    ?.sub;
  if (!accountId || !idToken) {
    return null;
  }

  const lifetimeSeconds =
    Number(params.get('expires_in')) || DEFAULT_LIFETIME_SECONDS;
  return {
    accountId,
    accessToken,
    idToken,
    expiresAt: Date.now() + lifetimeSeconds * SECOND_MS,
    state: params.get('state'),
    nonce: idClaimsSchema.safeParse(decodeClaims(idToken)).data?.nonce ?? null,
  };
};
