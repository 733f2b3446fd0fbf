import fc from 'fast-check';
import { listEsportsRows } from '../../../src/modules/esports/rows';
import type { EsportsMatch } from '../../../src/modules/esports/types';

const SIDE = { team: null, mapWinCount: 0, isWinner: false };

const getLocalTime = (day: number, hour = 0) =>
  new Date(2027, 0, day, hour).getTime();

const createMatch = (
  id,
  state,
  startsAt,
  leagueId = 'league',
): EsportsMatch => ({
  id,
  state,
  startsAt,
  leagueId,
  leagueName: '',
  stageName: '',
  sides: [SIDE, SIDE],
});

/** A day row becomes its day of the month, and a match row its id. Today is the 10th. */
const summarizeRows = (matches, view, leagueId = null) =>
  listEsportsRows(matches, {
    view,
    leagueId,
    todayStart: getLocalTime(10),
  }).map(row =>
    row.type === 'day' ? new Date(row.dayStart).getDate() : row.match.id,
  );

it('puts live matches above the schedule’s local days', () => {
  const matches = [
    createMatch('delayed', 'upcoming', getLocalTime(10, 9)),
    createMatch('live', 'live', getLocalTime(10, 10)),
    createMatch('late', 'upcoming', getLocalTime(10, 23)),
    createMatch('midnight', 'upcoming', getLocalTime(11)),
  ];

  expect(summarizeRows(matches, 'schedule')).toEqual([
    'live',
    10,
    'delayed',
    'late',
    11,
    'midnight',
  ]);
});

it('lists the newest result first', () => {
  const matches = [
    createMatch('older', 'completed', getLocalTime(8)),
    createMatch('newer', 'completed', getLocalTime(9)),
  ];

  expect(summarizeRows(matches, 'results')).toEqual([9, 'newer', 8, 'older']);
});

it('omits a past match that was never played', () => {
  expect(
    summarizeRows(
      [createMatch('canceled', 'upcoming', getLocalTime(2))],
      'schedule',
    ),
  ).toEqual([]);
});

it('shows each match of the selected league in exactly one view', () => {
  const fieldsArbitrary = fc.tuple(
    fc.constantFrom('upcoming', 'live', 'completed'),
    fc.constantFrom('selected', 'other'),
  );

  fc.assert(
    fc.property(fc.array(fieldsArbitrary), fields => {
      const matches = fields.map(([state, leagueId], index) =>
        createMatch(
          `match-${index}`,
          state,
          getLocalTime(10, index * 7),
          leagueId,
        ),
      );
      const shownIds = ['schedule', 'results']
        .flatMap(view => summarizeRows(matches, view, 'selected'))
        .filter(row => typeof row === 'string');
      const expectedIds = matches
        .filter(match => match.leagueId === 'selected')
        .map(match => match.id);

      expect(shownIds.sort()).toEqual(expectedIds.sort());
    }),
  );
});
