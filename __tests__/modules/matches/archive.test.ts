import { focusManager, onlineManager } from '@tanstack/react-query';
import { fetchMatch } from '../../../src/modules/matches/api';
import {
  mergeArchive,
  readArchive,
} from '../../../src/modules/matches/archive';
import { startBackfill } from '../../../src/modules/matches/backfill';
import { loadMatchNames } from '../../../src/modules/matches/names';
import { syncHistoryPage } from '../../../src/modules/matches/pages';
import { readSelection } from '../../../src/modules/matches/selection';
import { syncSelection } from '../../../src/modules/matches/sync';
import { archiveMatchXp } from '../../../src/modules/matches/xp';
import { loadCatalogueTable } from '../../../src/modules/catalogue/tables';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { setUpHarness } from '../../support/harness';
import { createMatch } from './createMatch';

const harness = setUpHarness();
const FIRST_PAGE = { queueId: null, count: 20 };
const NEWEST = { queueId: null, count: 1 };
const rating = {
  tierBefore: 12,
  tierAfter: 13,
  ratingBefore: 96,
  ratingAfter: 15,
  earned: 19,
};

const createEntries = (count: number) => {
  const match = createMatch();
  return Array.from({ length: count }, (_, index) => ({
    match: {
      ...match,
      id: `match-${index}`,
      startedAt: match.startedAt - index * 8 * HOUR_MS,
    },
    rating,
    xp: 4000,
  }));
};

const archiveNewestMatch = async () => {
  const scope = await harness.launchSignedIn();
  await syncSelection(scope, NEWEST);
  const [{ summary }] = await readSelection(scope, NEWEST);
  return { scope, summary };
};

const readStoredXp = async () =>
  (await readSelection(await harness.relaunchAs(), NEWEST))[0].xp;

describe('storage', () => {
  test('merged entries are read back after a relaunch', async () => {
    const entries = createEntries(3);

    await mergeArchive(await harness.launchSignedIn(), entries);

    expect(await readArchive(await harness.relaunchAs())).toEqual(entries);
  });

  test('a merge counts only the matches that it adds', async () => {
    const scope = await harness.launchSignedIn();
    await mergeArchive(scope, createEntries(2));

    expect(
      await mergeArchive(scope, [...createEntries(5), ...createEntries(5)]),
    ).toBe(3);
  });

  test('a merge fills in missing values and overwrites none', async () => {
    const scope = await harness.launchSignedIn();
    const match = createMatch();
    await mergeArchive(scope, [{ match, rating, xp: null }]);

    await mergeArchive(scope, [
      {
        match: { ...match, players: [] },
        rating: { ...rating, earned: 1 },
        xp: 4000,
      },
    ]);

    expect(await readArchive(scope)).toEqual([{ match, rating, xp: 4000 }]);
  });

  test('the first page of 2,000 matches reads three records', async () => {
    await mergeArchive(await harness.launchSignedIn(), createEntries(2000));
    const scope = await harness.relaunchAs();
    const accessedKeys = [];
    harness.phone.onStorageAccess = ({ key }) => {
      accessedKeys.push(key);
    };

    expect(await readSelection(scope, FIRST_PAGE)).toHaveLength(20);
    expect(accessedKeys).toEqual([
      'matches/index',
      'matches/months/2026-01',
      'matches/sync',
    ]);
  });

  test('a lost index is rebuilt from the months', async () => {
    const scope = await harness.launchSignedIn();
    await mergeArchive(scope, createEntries(100));

    await scope.records.remove('matches/index');

    expect(
      await readSelection(await harness.relaunchAs(), {
        queueId: 'competitive',
        count: Infinity,
      }),
    ).toHaveLength(100);
  });

  test("another player's match is not stored", async () => {
    const scope = await harness.launchSignedIn();
    const [{ id }] = await harness.standIn.getMatches({
      username: 'immortal',
      count: 1,
    });

    await fetchMatch(scope, id);

    expect(await readArchive(scope)).toEqual([]);
  });
});

test('names take one request and are kept with the match', async () => {
  const { scope, summary } = await archiveNewestMatch();
  const [{ players }] = await harness.standIn.getMatches({
    username: 'collector',
    count: 1,
  });
  await loadMatchNames(scope, summary.id);

  const match = await loadMatchNames(await harness.relaunchAs(), summary.id);

  expect(match.players.map(player => player.name.gameName)).toEqual(
    players.map(player => player.gameName),
  );
  expect(await harness.findRequests('/name-service/')).toHaveLength(1);
});

describe('XP', () => {
  const XP_PATH = '/contracts/v1/players/';

  test.each([
    ["the gain of the act's pass", 4500, 4500],
    ['the sum of the grants once the pass is complete', 0, 2500],
  ])('is %s', async (_name, passGain, expected) => {
    const { scope, summary } = await archiveNewestMatch();
    const passes = await loadCatalogueTable(scope.services, 'passes');
    const { id } = passes.rows.find(pass => pass.actId === summary.actId);
    await harness.standIn.overrideReply({
      urlIncludes: XP_PATH,
      body: {
        XPGrants: {
          RoundPlayed: 1500,
          Missions: { daily: 1000 },
          NumAFKRounds: 2,
        },
        ContractDeltas: {
          event: { ID: 'event', TotalXPBefore: 0, TotalXPAfter: 9000 },
          [id]: { ID: id, TotalXPBefore: 100, TotalXPAfter: 100 + passGain },
        },
      },
    });

    await archiveMatchXp(scope, summary);

    expect(await readStoredXp()).toBe(expected);
  });

  test.each([
    ['recorded as absent for an old match', 24 * HOUR_MS, null],
    ['left unknown for a match that has just ended', 40 * MINUTE_MS, undefined],
  ])('that is not found is %s', async (_name, ageMs, expected) => {
    const { scope, summary } = await archiveNewestMatch();
    jest
      .spyOn(scope.services.clock, 'getTime')
      .mockReturnValue(summary.startedAt + ageMs);
    await harness.standIn.overrideReply({
      urlIncludes: XP_PATH,
      status: 404,
      body: {},
    });

    await archiveMatchXp(scope, summary);

    expect(await readStoredXp()).toBe(expected);
  });
});

describe('the back-fill', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['sends one request at a time', true, true, 1],
    ['sends none in the background', false, true, 0],
    ['sends none offline', true, false, 0],
  ])('%s', async (_name, isFocused, isOnline, expectedCount) => {
    const scope = await harness.launchSignedIn();
    await syncHistoryPage(scope, 0);
    const request = jest
      .spyOn(scope, 'request')
      .mockReturnValue(new Promise(() => {}));
    focusManager.setFocused(isFocused);
    onlineManager.setOnline(isOnline);
    jest.useFakeTimers();

    const stopBackfill = startBackfill(scope);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    stopBackfill();

    expect(request).toHaveBeenCalledTimes(expectedCount);
  });
});
