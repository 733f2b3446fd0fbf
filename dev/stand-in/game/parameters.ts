import { createParamDecorator } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Account } from '../state/Account';
import { createGameError } from './errors';

/** The account that `GameGuard` authenticated. An `:ownPuuid` in the route must be its id. */
export const Caller = createParamDecorator((_data, context) => {
  const http = context.switchToHttp();
  const account: Account = http.getResponse<Response>().locals.account;
  const { ownPuuid } = http.getRequest<Request>().params;
  if (ownPuuid && ownPuuid !== account.puuid) {
    throw createGameError(
      403,
      'FORBIDDEN',
      `The token does not belong to player ${ownPuuid}`,
    );
  }
  return account;
});

/** The request body, which must be present and sent as application/json. */
export const JsonBody = createParamDecorator((_data, context) => {
  const request = context.switchToHttp().getRequest<Request>();
  if (
    !request.is('application/json') ||
    request.get('content-length') === '0'
  ) {
    throw createGameError(
      400,
      'BAD_PARAMETER',
      'Expected an application/json body',
    );
  }
  return request.body;
});
