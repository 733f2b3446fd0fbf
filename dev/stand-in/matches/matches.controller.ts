import {
  Controller,
  Get,
  Inject,
  Param,
  Put,
  Query,
  UseGuards,
} from '@nestjs/common';
import { createGameError, createNotFoundError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { JsonBody } from '../game/parameters';
import { StandInState } from '../state/StandInState';
import { getPlayerName } from '../world/players';
import { createMatchDetails } from './matchDetails';
import { createHistoryPage, type PageQuery } from './paging';

const MAX_NAME_BATCH_SIZE = 100;

@Controller({ host: PLAYER_DATA_HOST })
@UseGuards(GameGuard)
export class MatchesController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('match-history/v1/history/:puuid')
  getHistory(@Param('puuid') puuid: string, @Query() query: PageQuery) {
    return createHistoryPage(
      puuid,
      this.state.getAccount(puuid).getMatches(),
      query,
    );
  }

  @Get('match-details/v1/matches/:matchId')
  getDetails(@Param('matchId') matchId: string) {
    const match = this.state.findMatch(matchId);
    if (!match) {
      throw createNotFoundError();
    }
    return createMatchDetails(this.state, match);
  }

  @Put('name-service/v2/players')
  getNames(@JsonBody() puuids: unknown) {
    if (!Array.isArray(puuids) || puuids.length > MAX_NAME_BATCH_SIZE) {
      throw createGameError(
        400,
        'BAD_PARAMETER',
        `Expected an array of at most ${MAX_NAME_BATCH_SIZE} player ids`,
      );
    }
    return puuids.map(puuid => {
      const { gameName, tag } = getPlayerName(puuid);
      return {
        DisplayName: '',
        Subject: puuid,
        GameName: gameName,
        TagLine: tag,
      };
    });
  }
}
