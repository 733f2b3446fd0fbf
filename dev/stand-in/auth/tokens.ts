import { createHmac, randomUUID } from 'node:crypto';
import type { TestLogin } from '../client/logins';
import { findLoginByPuuid, type StandInState } from '../state/StandInState';

type TokenUse = 'access' | 'id' | 'entitlements' | 'session';

type Claims = {
  sub: string;
  jti: string;
  use: TokenUse;
  generation: number;
  /** On the machine's clock, so that moving the stand-in's clock expires nothing. */
  validUntil: number;
};

/** The key is constant, so a sign-in outlives a restart of the stand-in. */
const createSignature = (content: string) =>
  createHmac('sha256', 'stand-in').update(content).digest('base64url');

const encodeSegment = (value: object) =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

export const issueToken = (
  state: StandInState,
  login: TestLogin,
  use: TokenUse,
  {
    nonce,
    lifetimeSeconds = state.tokenLifetimeSeconds,
  }: { nonce?: string; lifetimeSeconds?: number } = {},
) => {
  const iat = Math.floor(state.getTime() / 1000);
  const claims: Claims = {
    sub: login.puuid,
    jti: randomUUID(),
    use,
    generation: state.tokenGeneration,
    validUntil: Date.now() + lifetimeSeconds * 1000,
  };
  const content = [
    { alg: 'HS256', typ: 'JWT' },
    { ...claims, nonce, iat, exp: iat + lifetimeSeconds },
  ]
    .map(encodeSegment)
    .join('.');
  return `${content}.${createSignature(content)}`;
};

/** The claims of a token that the stand-in signed, expired or not. */
export const readClaims = (token = ''): Claims | undefined => {
  const [header, payload = '', signature] = token.split('.');
  return signature === createSignature(`${header}.${payload}`)
    ? JSON.parse(Buffer.from(payload, 'base64url').toString())
    : undefined;
};

export const readBearerToken = (authorization = '') =>
  /^Bearer (.+)$/.exec(authorization)?.[1];

/** The login that owns `token`, if it is unexpired and was issued for `use`. */
export const verifyToken = (
  state: StandInState,
  token: string | undefined,
  use: TokenUse,
) => {
  const claims = readClaims(token);
  const isValid =
    claims?.use === use &&
    claims.validUntil > Date.now() &&
    claims.generation >= state.tokenGeneration;
  return isValid ? findLoginByPuuid(claims.sub) : undefined;
};
