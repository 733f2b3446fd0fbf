import {
  Inject,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { readBearerToken, verifyToken } from '../auth/tokens';
import { StandInState } from '../state/StandInState';
import { CLIENT_PLATFORM } from './clientPlatform';
import { createGameError, createNotFoundError } from './errors';
import { listRegionHosts } from './hosts';

const createBadClaimsError = () =>
  createGameError(
    400,
    'BAD_CLAIMS',
    'The access or entitlements token is invalid or expired',
  );

/** Checks the four headers and the host of a game call, and provides the `@Caller()` account. */
@Injectable()
export class GameGuard implements CanActivate {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  canActivate(context: ExecutionContext) {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();

    const login = verifyToken(
      this.state,
      readBearerToken(request.get('authorization')),
      'access',
    );
    if (
      !login ||
      login !==
        verifyToken(
          this.state,
          request.get('x-riot-entitlements-jwt'),
          'entitlements',
        )
    ) {
      throw createBadClaimsError();
    }

    const clientVersion = request.get('x-riot-clientversion');
    if (
      !clientVersion ||
      request.get('x-riot-clientplatform') !== CLIENT_PLATFORM
    ) {
      throw createGameError(
        400,
        'INVALID_HEADERS',
        'Bad headers used for request',
      );
    }
    if (clientVersion !== this.state.getClientVersion()) {
      throw createGameError(
        400,
        'CLIENT_VERSION_MISMATCH',
        `Client version ${clientVersion} is not current`,
      );
    }

    const account = this.state.getAccount(login.puuid);
    if (!listRegionHosts(login.region).includes(request.hostname)) {
      if (account.config.isRefusedByForeignShards) {
        throw createBadClaimsError();
      }
      if (!request.path.startsWith('/mmr/v1/leaderboards/')) {
        throw createNotFoundError();
      }
    }

    http.getResponse<Response>().locals.account = account;
    return true;
  }
}
