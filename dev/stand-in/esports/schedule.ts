import { createRandom } from '../utils/random';
import { DAY_MS, HOUR_MS, toIsoDate } from '../utils/time';
import type { League } from './leagues';

export const STAGE_NAME =
  'Playoffs|Babak Gugur|Eliminatorias|Eliminatórias|プレイオフ|เพลย์ออฟ';

const MATCH_DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 4];
const MATCH_LENGTH_MS = 2 * HOUR_MS;
const UNDECIDED_TEAM_ID = '0';

const getMatchState = (startTime: number, time: number) => {
  if (startTime > time) {
    return 'unstarted';
  }
  return startTime + MATCH_LENGTH_MS > time ? 'inProgress' : 'completed';
};

/** A league's matches around `time`. The first league always has a live one, and each final has no teams yet. */
export const createSchedule = (
  league: League,
  time: number,
  stageName: string,
) =>
  MATCH_DAY_OFFSETS.map((dayOffset, matchIndex) => {
    const id = league.createId(100 + matchIndex);
    const random = createRandom('esports', id);
    const startTime =
      (Math.floor(time / HOUR_MS) + league.index * 2) * HOUR_MS +
      dayOffset * DAY_MS;
    const state = getMatchState(startTime, time);
    const isFinal = matchIndex === MATCH_DAY_OFFSETS.length - 1;
    const teams = isFinal ? [] : random.pickMany(league.teams, 2);
    const gameWins = {
      unstarted: [0, 0],
      inProgress: [1, 0],
      completed: random.pickMany([2, random.nextInteger(0, 1)]),
    }[state];

    return {
      ID: id,
      LeagueID: league.id,
      TournamentID: league.tournamentId,
      StageID: league.stageId,
      StageName: stageName,
      StartTime: toIsoDate(startTime),
      State: state,
      MatchTeams: gameWins.map((winCount, teamIndex) => {
        const result = winCount === 2 ? 'win' : 'loss';
        return {
          TeamID: teams[teamIndex]?.ID ?? UNDECIDED_TEAM_ID,
          Result: state === 'completed' ? result : '',
          GameWins: winCount,
        };
      }),
    };
  });
