import {
  Controller,
  Get,
  Headers,
  Inject,
  Param,
  Query,
  UseGuards,
} from '@nestjs/common';
import { createGameError, createNotFoundError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { listRegionHosts, PLAYER_DATA_HOST } from '../game/hosts';
import type { Region } from '../client/logins';
import { Caller } from '../game/parameters';
import { filterByQueue, parsePage, type PageQuery } from '../matches/paging';
import { getActiveAct } from '../progress/activeAct';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { TOP_TIER_THRESHOLDS } from '../world/ranks';
import { ACTS } from '../world/seasons';
import { createTierDetails, listLeaderboardRows } from './leaderboard';
import { createMmr, createRatingUpdate } from './mmr';

type LeaderboardQuery = { startIndex?: string; size?: string; query?: string };

@Controller({ host: PLAYER_DATA_HOST, path: 'mmr/v1' })
@UseGuards(GameGuard)
export class RankController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('players/:puuid')
  getMmr(@Caller() caller: Account, @Param('puuid') puuid: string) {
    return createMmr(
      this.state.getAccount(puuid),
      getActiveAct(this.state, caller),
    );
  }

  @Get('players/:puuid/competitiveupdates')
  getRatingUpdates(@Param('puuid') puuid: string, @Query() query: PageQuery) {
    const { startIndex, endIndex } = parsePage(query, 'MMR_INVALID_INDICES');
    const matches = filterByQueue(
      this.state.getAccount(puuid).getMatches(),
      query,
    ).slice(startIndex, endIndex);
    if (startIndex > 0 && matches.length === 0) {
      throw createGameError(
        400,
        'BAD_PARAMETER',
        `startIndex ${startIndex} is past the end`,
      );
    }
    return {
      Version: 1,
      Subject: puuid,
      Matches: matches.map(createRatingUpdate),
    };
  }

  @Get('leaderboards/affinity/:region/queue/competitive/season/:actId')
  getLeaderboard(
    @Caller() caller: Account,
    @Headers('host') host: string,
    @Param() { region, actId }: { region: Region; actId: string },
    @Query() { startIndex = '0', size = '100', query = '' }: LeaderboardQuery,
  ) {
    const isKnownAct = [...ACTS, getActiveAct(this.state, caller)].some(
      act => act.id === actId,
    );
    if (!isKnownAct || !listRegionHosts(region).includes(host)) {
      throw createNotFoundError();
    }
    const rows = listLeaderboardRows(this.state, region);
    const matchingRows = rows.filter(row =>
      row.gameName.toLowerCase().includes(query.toLowerCase()),
    );
    return {
      QueueID: 'competitive',
      SeasonID: actId,
      Players: matchingRows.slice(
        Number(startIndex),
        Number(startIndex) + Number(size),
      ),
      totalPlayers: matchingRows.length,
      topTierRRThreshold: TOP_TIER_THRESHOLDS[0]?.rr,
      tierDetails: createTierDetails(rows),
      startIndex: Number(startIndex),
      query,
    };
  }
}
