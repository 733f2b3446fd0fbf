import { randomUUID } from 'node:crypto';
import { HttpException } from '@nestjs/common';
import type { TestLogin } from '../client/logins';
import type { StandInState } from '../state/StandInState';
import { issueSessionCookies, type CookieJar } from './cookies';
import { issueToken, readBearerToken, verifyToken } from './tokens';

export type AuthorizeParameters = Record<string, string | undefined>;
export type SignInResult = { url: string; cookies: CookieJar };

const REDIRECT_URI = 'https://playvalorant.com/opt_in';

const REQUIRED_PARAMETERS = {
  client_id: 'play-valorant-web-prod',
  redirect_uri: REDIRECT_URI,
  response_type: 'token id_token',
  scope: 'account openid',
};

export const validateAuthorizeParameters = (
  parameters: AuthorizeParameters,
) => {
  const invalidName = parameters.nonce
    ? Object.entries(REQUIRED_PARAMETERS).find(
        ([name, value]) => parameters[name] !== value,
      )?.[0]
    : 'nonce';
  if (invalidName) {
    throw new HttpException(
      {
        type: 'error',
        error: 'invalid_request',
        message: `Missing or invalid parameter ${invalidName}`,
      },
      400,
    );
  }
};

const formatRedirectUrl = (
  fields: Record<string, string>,
  { state }: AuthorizeParameters,
) =>
  `${REDIRECT_URI}#${new URLSearchParams({ ...fields, iss: 'https://auth.riotgames.com', ...(state && { state }) })}`;

export const createErrorRedirectUrl = (parameters: AuthorizeParameters) =>
  formatRedirectUrl(
    { error: 'interaction_required', error_description: 'login_required' },
    parameters,
  );

export const createTokenRedirectUrl = (
  state: StandInState,
  login: TestLogin,
  parameters: AuthorizeParameters,
) =>
  formatRedirectUrl(
    {
      access_token: issueToken(state, login, 'access'),
      scope: REQUIRED_PARAMETERS.scope,
      id_token: issueToken(state, login, 'id', { nonce: parameters.nonce }),
      token_type: 'Bearer',
      session_state: randomUUID(),
      expires_in: String(state.tokenLifetimeSeconds),
    },
    parameters,
  );

/** Completes the sign-in page. It also ends the refusals staged by `refuseCookies`. */
export const completeSignIn = (
  state: StandInState,
  login: TestLogin,
  parameters: AuthorizeParameters,
  staysSignedIn = true,
): SignInResult => {
  validateAuthorizeParameters(parameters);
  if (state.redirectsWithoutToken) {
    return { url: createErrorRedirectUrl(parameters), cookies: {} };
  }
  state.getAccount(login.puuid).cookieRefusalCount = 0;
  return {
    url: createTokenRedirectUrl(state, login, parameters),
    cookies: {
      tdid: randomUUID(),
      ...issueSessionCookies(state, login, staysSignedIn),
    },
  };
};

/** The sign-in hosts refuse a token with 401, unlike the game hosts. */
export const requireAccessToken = (
  state: StandInState,
  authorization?: string,
) => {
  const login = verifyToken(state, readBearerToken(authorization), 'access');
  if (!login) {
    throw new HttpException(
      {
        errorCode: 'CREDENTIALS_INVALID',
        message: 'The access token is invalid or expired',
      },
      401,
    );
  }
  return login;
};
