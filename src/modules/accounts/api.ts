import {
  fetchEntitlementToken,
  requestWithBearer,
} from '../../services/account/authApi';
import type { TokenGrant } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import type { Services } from '../../services/types';
import { regionSchema, userInfoSchema } from './schema';
import type { AccountProfile } from './types';

/** The three requests go to different hosts, so together they take one round trip. */
export const fetchSignInDetails = async (
  services: Services,
  { accountId, accessToken, idToken }: TokenGrant,
) => {
  const [entitlementToken, name, region] = await Promise.all([
    fetchEntitlementToken(services, { accessToken }),
    requestWithBearer(services, endpoints.auth.userInfo(), userInfoSchema, {
      accessToken,
    }),
    requestWithBearer(services, endpoints.auth.region(idToken), regionSchema, {
      accessToken,
    }),
  ]);
  const profile: AccountProfile = { id: accountId, ...name, region };
  return { profile, entitlementToken };
};
