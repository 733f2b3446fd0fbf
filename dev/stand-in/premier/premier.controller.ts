import { Controller, Get, Inject, Param, UseGuards } from '@nestjs/common';
import { createNotFoundError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { Caller } from '../game/parameters';
import type { Match } from '../matches/types';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { createRange, getCyclic, sumBy } from '../utils/collections';
import { createUuid } from '../utils/random';
import { toIsoDate } from '../utils/time';
import { FRIEND_PUUIDS, STRANGER_PUUIDS } from '../world/players';
import { getActAt } from '../world/seasons';

const SEASON_ID = createUuid('premierSeason');

const createTeam = (name: string, tag: string) => ({
  rosterId: createUuid('premierRoster', tag),
  name,
  tag,
});

const OWN_TEAM = createTeam('Late Buses', 'LATE');
const OPPONENT_TEAMS = [
  createTeam('Soft Boiled', 'EGG'),
  createTeam('Spare Keys', 'KEYS'),
  createTeam('Wet Socks', 'SOCK'),
];

const DIVISIONS = ['Open', 'Intermediate', 'Advanced', 'Elite']
  .flatMap(group =>
    createRange(5).map(index => ({
      DivisionName: `${group} ${index + 1}`,
      DivisionGroup: group,
    })),
  )
  .map((division, index) => ({ Division: index + 1, ...division }));

const sumPoints = (matches: Match[]) =>
  sumBy(matches, match => (match.outcome === 'win' ? 100 : 25));

/** `matches` is oldest first. */
const createSeasonRecord = (matches: Match[]) => ({
  id: SEASON_ID,
  isEnrolled: true,
  conference: 'AP_ASIA',
  division: 13,
  isProvisionalDivision: false,
  points: sumPoints(matches),
  wins: matches.filter(match => match.outcome === 'win').length,
  gamesPlayed: matches.length,
  matches: Object.fromEntries(
    matches.map((match, index) => {
      const before = sumPoints(matches.slice(0, index));
      const earned = sumPoints([match]);
      return [
        match.id,
        {
          matchId: match.id,
          startTime: match.startTime,
          outcome: match.outcome,
          opponentRosterID: getCyclic(OPPONENT_TEAMS, index).rosterId,
          pointDeltas: { before, after: before + earned, earned },
        },
      ];
    }),
  ),
  tournaments: {},
});

@Controller({ host: PLAYER_DATA_HOST, path: 'premier' })
@UseGuards(GameGuard)
export class PremierController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('v2/players/:ownPuuid')
  getPlayer(@Caller() { puuid, config }: Account) {
    return {
      puuid,
      rosterId: config.hasPremierTeam ? OWN_TEAM.rosterId : '',
      invites: [],
      version: 1,
      createdAt: 0,
      updatedAt: 0,
    };
  }

  @Get('v2/rosters/:rosterId/publicInfo')
  getRoster(@Caller() account: Account, @Param('rosterId') rosterId: string) {
    const team = [OWN_TEAM, ...OPPONENT_TEAMS].find(
      candidate => candidate.rosterId === rosterId,
    );
    if (!team) {
      throw createNotFoundError();
    }
    const isOwnTeam = team === OWN_TEAM;
    const puuids = isOwnTeam
      ? [account.puuid, ...FRIEND_PUUIDS, ...STRANGER_PUUIDS.slice(0, 3)]
      : STRANGER_PUUIDS.slice(-5);
    const matches = isOwnTeam
      ? account.getMatches().filter(match => match.queueId === 'premier')
      : [];
    return {
      ...team,
      members: puuids.map((puuid, index) => ({
        puuid,
        role: index === 0 ? 'OWNER' : 'MEMBER',
      })),
      season: createSeasonRecord(matches.toReversed()),
    };
  }

  @Get('v1/affinities/:region/premier-seasons/active')
  getActiveSeason() {
    const { startTime, endTime } = getActAt(this.state.getTime());
    return {
      ID: SEASON_ID,
      Name: 'Stage 2',
      StartTime: toIsoDate(startTime),
      EndTime: toIsoDate(endTime),
      Divisions: DIVISIONS,
    };
  }
}
