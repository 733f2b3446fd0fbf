import { z } from 'zod';
import { endpoints } from '../api/endpoints';
import { parseResponse } from '../api/schema';
import type { Endpoint } from '../api/types';
import type { CookieJar } from '../device/types';
import { Failure } from '../failure';
import type { Services } from '../types';
import { formatCookieHeader, mergeCookies } from './cookies';
import { parseTokenGrant } from './redirect';

const entitlementTokenSchema = z
  .object({ entitlements_token: z.string().min(1) })
  .transform(body => body.entitlements_token);

const renewalSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('response'),
    response: z.object({ parameters: z.object({ uri: z.string() }) }),
  }),
  z.object({ type: z.enum(['auth', 'multifactor']) }),
]);

interface BearerOptions {
  accessToken: string;
  signal?: AbortSignal;
}

/** Sends a request to one of the sign-in hosts, which take the access token alone. */
export const requestWithBearer = async <Value>(
  { client, gameVersion }: Services,
  endpoint: Endpoint,
  schema: z.ZodType<Value>,
  { accessToken, signal }: BearerOptions,
) => {
  const { body } = await client.request(endpoint, {
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'User-Agent': gameVersion.getUserAgent(),
    },
    signal,
  });
  return parseResponse(schema, body);
};

export const fetchEntitlementToken = (
  services: Services,
  options: BearerOptions,
) =>
  requestWithBearer(
    services,
    endpoints.auth.entitlementToken(),
    entitlementTokenSchema,
    options,
  );

/** Resolves to the new tokens and the rotated jar, or to null when the publisher refuses `cookies`. */
export const exchangeCookies = async (
  { client, clock, gameVersion }: Services,
  cookies: CookieJar,
  signal: AbortSignal,
) => {
  const { body, setCookieHeader } = await client.request(
    endpoints.auth.renewal(),
    {
      headers: {
        Cookie: formatCookieHeader(cookies),
        'User-Agent': gameVersion.getUserAgent(),
      },
      signal,
    },
  );
  const renewal = parseResponse(renewalSchema, body);
  if (renewal.type !== 'response') {
    return null;
  }

  const grant = parseTokenGrant(renewal.response.parameters.uri);
  if (!grant) {
    throw new Failure(
      'unreadable',
      'The renewal response has no tokens in response.parameters.uri',
    );
  }
  return {
    grant,
    rotatedCookies: mergeCookies(cookies, setCookieHeader, clock.getTime()),
  };
};
