import {
  Controller,
  Headers,
  HttpCode,
  Inject,
  Post,
  Put,
} from '@nestjs/common';
import { createGameError } from '../game/errors';
import { JsonBody } from '../game/parameters';
import { StandInState } from '../state/StandInState';
import { requireAccessToken } from './authorization';
import { issueToken, verifyToken } from './tokens';

@Controller({ host: 'entitlements.auth.riotgames.com' })
export class EntitlementsTokenController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Post('api/token/v1')
  @HttpCode(200)
  createToken(
    @JsonBody() _body: object,
    @Headers('authorization') authorization?: string,
  ) {
    const login = requireAccessToken(this.state, authorization);
    return {
      entitlements_token: issueToken(this.state, login, 'entitlements'),
    };
  }
}

@Controller({ host: 'riot-geo.pas.si.riotgames.com' })
export class RegionController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Put('pas/v1/product/valorant')
  getRegion(
    @JsonBody() body: { id_token?: string },
    @Headers('authorization') authorization?: string,
  ) {
    const login = requireAccessToken(this.state, authorization);
    if (verifyToken(this.state, body.id_token, 'id') !== login) {
      throw createGameError(
        400,
        'BAD_PARAMETER',
        'id_token is not the id token of this account',
      );
    }
    return { token: 'unused', affinities: { pbe: 'na', live: login.region } };
  }
}
