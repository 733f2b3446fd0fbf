import type { Region } from '../../config/regions';
import { ignoreError } from '../../utils/promises';
import { getGameHosts } from '../api/hosts';
import { parseResponse } from '../api/schema';
import type { Endpoint } from '../api/types';
import { isFailure } from '../failure';
import type { Services } from '../types';
import type { AccountScope, Credentials, Session } from './types';

/** The base64 descriptor of a Windows PC client, which the game hosts require. */
const CLIENT_PLATFORM =
  'ew0KCSJwbGF0Zm9ybVR5cGUiOiAiUEMiLA0KCSJwbGF0Zm9ybU9TIjogIldpbmRvd3MiLA0KCSJwbGF0Zm9ybU9TVmVyc2lvbiI6ICIxMC4wLjE5MDQyLjEuMjU2LjY0Yml0IiwNCgkicGxhdGZvcm1DaGlwc2V0IjogIlVua25vd24iDQp9';

const isTokenRejection = (error: unknown) =>
  isFailure(error, 'rejected') &&
  (error.details.errorCode === 'BAD_CLAIMS' || error.details.status === 401);

interface GameRequestOptions {
  getRegion(): Region;
  session: Session;
  signal: AbortSignal;
}

export const createGameRequest = (
  { client, gameVersion }: Services,
  { getRegion, session, signal }: GameRequestOptions,
): AccountScope['request'] => {
  const isOwnHost = (host: string) =>
    Object.values(getGameHosts(getRegion())).includes(host);

  const sendRequest = (endpoint: Endpoint, credentials: Credentials) =>
    client.request(endpoint, {
      signal,
      headers: {
        Authorization: `Bearer ${credentials.accessToken}`,
        'X-Riot-Entitlements-JWT': credentials.entitlementToken,
        'X-Riot-ClientVersion': gameVersion.getClientVersion(),
        'X-Riot-ClientPlatform': CLIENT_PLATFORM,
        'User-Agent': gameVersion.getUserAgent(),
      },
    });

  const sendWithRenewal = async (endpoint: Endpoint) => {
    const credentials = await session.getCredentials();
    try {
      return await sendRequest(endpoint, credentials);
    } catch (error) {
      // Another shard may reject a valid token, which a renewal would not change.
      if (isTokenRejection(error) && isOwnHost(endpoint.host)) {
        return sendRequest(
          endpoint,
          await session.replaceRejectedToken(credentials.accessToken),
        );
      }
      throw error;
    }
  };

  /** After a game patch, a stale client version shows up as an unexplained 4xx response. */
  const sendWithVersionRefresh = async (endpoint: Endpoint) => {
    const sentVersion = gameVersion.getClientVersion();
    try {
      return await sendWithRenewal(endpoint);
    } catch (error) {
      if (isFailure(error, 'rejected') && !isTokenRejection(error)) {
        await gameVersion.refresh().catch(ignoreError);
        if (gameVersion.getClientVersion() !== sentVersion) {
          return sendWithRenewal(endpoint);
        }
      }
      throw error;
    }
  };

  return async (endpoint, schema) => {
    const { body } = await sendWithVersionRefresh(endpoint);
    return parseResponse(schema, body);
  };
};
