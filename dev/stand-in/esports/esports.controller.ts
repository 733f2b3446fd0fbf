import {
  Controller,
  Get,
  HttpCode,
  Inject,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { createGameError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { Caller, JsonBody } from '../game/parameters';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { DAY_MS, toIsoDate } from '../utils/time';
import {
  formatText,
  LANGUAGE_INDEXES,
  translateText,
  type Text,
} from '../world/text';
import { LEAGUES } from './leagues';
import { createSchedule, STAGE_NAME } from './schedule';

type EsportsQuery = {
  locale?: string;
  sport?: string;
  leagueID?: string;
  stageID?: string;
};

const TOURNAMENT_NAME =
  '{0} Kickoff|Pembuka {0}|Apertura {0}|Abertura {0}|{0} キックオフ|{0} คิกออฟ';

const createTranslator = ({ locale, sport }: EsportsQuery) => {
  if (!locale || sport !== 'val') {
    throw createGameError(
      400,
      'BAD_PARAMETER',
      'locale and sport=val are required',
    );
  }
  return (text: Text) => translateText(text, LANGUAGE_INDEXES[locale]);
};

const isListed = (id: string, commaSeparatedIds = '') =>
  commaSeparatedIds.split(',').includes(id);

const listRunningLeagues = ({ config }: Account) =>
  LEAGUES.filter(
    league => league.teams.length > 0 && !config.isEsportsOffSeason,
  );

@Controller({ host: PLAYER_DATA_HOST, path: 'esports-service/v2' })
@UseGuards(GameGuard)
export class EsportsController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('overview')
  getOverview(@Caller() account: Account, @Query() query: EsportsQuery) {
    const translate = createTranslator(query);
    const leagues = LEAGUES.filter(league =>
      isListed(league.id, query.leagueID),
    );
    const runningLeagues = listRunningLeagues(account).filter(league =>
      leagues.includes(league),
    );
    return {
      Leagues: leagues.map(league => ({
        ID: league.id,
        Name: translate(league.name),
        ImageURL: `http://static.lolesports.com/leagues/${league.id}.png`,
        TournamentIDs: runningLeagues.includes(league)
          ? [league.tournamentId]
          : [],
      })),
      Tournaments: runningLeagues.map(league => ({
        ID: league.tournamentId,
        Name: translate(formatText(TOURNAMENT_NAME, league.name)),
        LeagueID: league.id,
        StartTime: toIsoDate(this.state.getTime() - 7 * DAY_MS),
        EndTime: toIsoDate(this.state.getTime() + 7 * DAY_MS),
        StageIDs: [league.stageId],
        TeamIDs: league.teams.map(team => team.ID),
      })),
      Teams: runningLeagues.flatMap(league => league.teams),
    };
  }

  @Get('stages')
  getStages(@Caller() account: Account, @Query() query: EsportsQuery) {
    const names = {
      Name: createTranslator(query)(STAGE_NAME),
      Slug: 'playoffs',
    };
    const matches = this.listMatches(account, query);
    return {
      Stages: listRunningLeagues(account)
        .filter(league => isListed(league.stageId, query.stageID))
        .map(({ stageId, sectionId }) => {
          const cell = {
            ...names,
            MatchIDs: matches
              .filter(match => match.StageID === stageId)
              .map(match => match.ID),
          };
          return {
            ID: stageId,
            ...names,
            Sections: [
              {
                ID: sectionId,
                Name: names.Name,
                Type: 'bracket',
                Columns: [{ Cells: [cell] }],
              },
            ],
          };
        }),
    };
  }

  @Post('matches')
  @HttpCode(200)
  getMatches(
    @Caller() account: Account,
    @Query() query: EsportsQuery,
    @JsonBody() { MatchIDs: matchIds }: { MatchIDs?: unknown },
  ) {
    if (!Array.isArray(matchIds)) {
      throw createGameError(400, 'BAD_PARAMETER', 'MatchIDs must be an array');
    }
    return {
      Matches: this.listMatches(account, query).filter(match =>
        matchIds.includes(match.ID),
      ),
    };
  }

  @Get('upcomingMatches')
  getUpcomingMatches(@Caller() account: Account, @Query() query: EsportsQuery) {
    return {
      Matches: this.listMatches(account, query).filter(
        match =>
          match.State !== 'completed' &&
          isListed(match.LeagueID, query.leagueID),
      ),
    };
  }

  private listMatches(account: Account, query: EsportsQuery) {
    const stageName = createTranslator(query)(STAGE_NAME);
    return listRunningLeagues(account).flatMap(league =>
      createSchedule(league, this.state.getTime(), stageName),
    );
  }
}
