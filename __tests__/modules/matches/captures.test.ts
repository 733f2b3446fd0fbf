import path from 'node:path';
import { decodeFile } from '../../../dev/tools/decode/decodeFile';
import {
  getTierMovement,
  isRatedUpdate,
} from '../../../src/modules/matches/rating';
import { ratingUpdatesResponseSchema } from '../../../src/modules/matches/schema/lists';
import { matchResponseSchema } from '../../../src/modules/matches/schema/match';
import { listScoreboardSections } from '../../../src/modules/matches/scoreboard';
import { summarizeMatch } from '../../../src/modules/matches/summary';
import { matchSchema } from '../../../src/store/matchRecords';
import {
  describeWithCaptures,
  getCapturePath,
  listCaptures,
  readCapture,
} from '../../support/captures';

const LONGEST_NAME = { gameName: '가'.repeat(16), tag: '가'.repeat(5) };

const readMatch = (file: string) =>
  matchResponseSchema.parse(readCapture(file));

describeWithCaptures('captured matches', () => {
  describe.each(listCaptures('publisher/match-details'))('%s', file => {
    test('decodes to the independently computed figures', () => {
      const { players, roundBased } = readCapture(
        'publisher/expected-matches.json',
      ).matches[path.basename(file)];
      const hasTwoTeams = readCapture(file).teams?.length === 2;

      expect(decodeFile('match-details', getCapturePath(file))).toMatchObject({
        isRoundBased: roundBased,
        players: Object.keys(players).map(puuid => {
          const expected = players[puuid];
          return {
            puuid,
            kills: expected.kills,
            deaths: expected.deaths,
            assists: expected.assists,
            score: expected.score,
            combatScore: roundBased ? expect.closeTo(expected.acs, 1.9) : null,
            outcome: expected.outcome,
            points: hasTwoTeams
              ? { own: expected.pointsFor, opposing: expected.pointsAgainst }
              : null,
            aceRounds: expected.aceRounds,
            clutchRounds: expect.arrayContaining(expected.clutchRounds),
          };
        }),
      });
    });

    test('is unchanged by storing and reading it', () => {
      const match = readMatch(file);

      expect(matchSchema.parse(JSON.parse(JSON.stringify(match)))).toEqual(
        match,
      );
    });

    test('takes under 8 KB with its row and the longest names', () => {
      const match = readMatch(file);
      const players = match.players.map(player => ({
        ...player,
        name: LONGEST_NAME,
      }));
      const summary = summarizeMatch(match, players[0].puuid);

      expect(
        Buffer.byteLength(JSON.stringify([{ ...match, players }, summary])),
      ).toBeLessThan(7500);
    });

    test('has one scoreboard row for each player', () => {
      const match = readMatch(file);
      const sections = listScoreboardSections(match, match.players[0].puuid);

      expect(sections.flatMap(section => section.rows)).toHaveLength(
        readCapture(file).players.filter(player => player.characterId).length,
      );
    });
  });

  test.each(listCaptures('publisher/match-history'))(
    '%s keeps every row',
    file => {
      const { History, Total } = readCapture(file);

      expect(decodeFile('match-history', getCapturePath(file))).toMatchObject({
        totalCount: Total,
        entries: History.map(row => ({
          id: row.MatchID,
          queueId: row.QueueID,
        })),
      });
    },
  );

  test.each(listCaptures('publisher/competitiveupdates'))(
    '%s keeps the stated gains',
    file => {
      expect(
        decodeFile('competitiveupdates', getCapturePath(file)),
      ).toMatchObject(
        readCapture(file).Matches.map(row => ({
          matchId: row.MatchID,
          earned: row.RankedRatingEarned,
        })),
      );
    },
  );

  const readUpdates = (name: string) =>
    ratingUpdatesResponseSchema.parse(
      readCapture(`publisher/competitiveupdates/${name}.json`),
    );

  test('a promotion is a gain although the rating falls', () => {
    const promotions = readUpdates('promotion-demotion-penalty-2023-01').filter(
      update => getTierMovement(update) === 'promoted',
    );

    expect(promotions).not.toEqual([]);
    for (const { earned, ratingBefore, ratingAfter } of promotions) {
      expect(ratingAfter).toBeLessThan(ratingBefore);
      expect(earned).toBeGreaterThan(0);
    }
  });

  test('an unranked match has no rating change', () => {
    expect(
      readUpdates('mostly-unranked-2021-05').filter(isRatedUpdate),
    ).toHaveLength(3);
  });
});
