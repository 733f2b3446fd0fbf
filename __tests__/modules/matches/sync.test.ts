import { invalidateMatches } from '../../../src/modules/matches/api';
import { runBackfillStep } from '../../../src/modules/matches/backfill';
import { readSelection } from '../../../src/modules/matches/selection';
import { syncSelection } from '../../../src/modules/matches/sync';
import type { AccountScope } from '../../../src/services/account/types';
import { setUpHarness } from '../../support/harness';
import { waitUntil } from '../../support/waitUntil';

const harness = setUpHarness();
const username = 'collector';
const FIRST_PAGE = { queueId: null, count: 20 };
const NEWEST_TWO = { queueId: null, count: 2 };

const launchWithMatches = async (matchCount: number) => {
  await harness.standIn.configureAccount({ username, matchCount });
  return harness.launchSignedIn();
};

const completeBackfill = async (scope: AccountScope) => {
  if (await runBackfillStep(scope)) {
    await completeBackfill(scope);
  }
};

const listArchived = async (scope: AccountScope) =>
  (await readSelection(scope, { queueId: null, count: Infinity }))
    .filter(entry => entry.summary)
    .map(({ id, rating }) => ({ id, ratingEarned: rating?.earned ?? 0 }));

const listPublished = async (count = 100) =>
  (await harness.standIn.getMatches({ username, count })).map(
    ({ id, ratingEarned }) => ({ id, ratingEarned }),
  );

const countRequests = async (urlPart = '.pvp.net') =>
  (await harness.findRequests(urlPart)).length;

afterEach(() => jest.restoreAllMocks());

describe('requests', () => {
  test('the first twenty rows cost 22', async () => {
    const scope = await harness.launchSignedIn();

    await syncSelection(scope, FIRST_PAGE);

    expect(await listArchived(scope)).toEqual(await listPublished(20));
    expect(await countRequests()).toBe(22);
  });

  test('a later visit costs 2, plus one per new match', async () => {
    const firstScope = await launchWithMatches(21);
    await syncSelection(firstScope, NEWEST_TWO);
    await completeBackfill(firstScope);
    await harness.standIn.finishMatch({ username });
    await harness.standIn.clearRequests();

    const scope = await harness.relaunchAs();
    await syncSelection(scope, FIRST_PAGE);
    await completeBackfill(scope);

    expect(await listArchived(scope)).toEqual(await listPublished());
    expect(await countRequests()).toBe(3);
  });

  test('overlapping loads download each match once', async () => {
    const scope = await launchWithMatches(4);

    await Promise.all([
      syncSelection(scope, FIRST_PAGE),
      syncSelection(scope, { queueId: 'competitive', count: 20 }),
    ]);

    expect(await countRequests()).toBe(2 + 4);
  });

  test('a mode filter lists older pages and downloads only that mode', async () => {
    const scope = await harness.launchSignedIn();
    const selection = { queueId: 'deathmatch', count: 20 };

    await syncSelection(scope, selection);

    expect(await readSelection(scope, selection)).toMatchObject(
      Array(4).fill({ summary: { queueId: 'deathmatch' } }),
    );
    expect(await countRequests('/match-details/')).toBe(4);
  });

  test('rows do not wait for the rating updates', async () => {
    const scope = await launchWithMatches(2);
    await harness.standIn.holdReplies({ urlIncludes: 'competitiveupdates' });

    const syncing = syncSelection(scope, FIRST_PAGE);
    await waitUntil(async () => (await listArchived(scope)).length === 2);
    await harness.standIn.releaseReplies();
    await syncing;

    expect(await listArchived(scope)).toEqual(await listPublished());
  });
});

describe('back-fill', () => {
  test('closes the gaps of an interrupted run and a long absence', async () => {
    const firstScope = await launchWithMatches(23);
    await syncSelection(firstScope, NEWEST_TWO);
    await runBackfillStep(firstScope);
    for (let index = 0; index < 22; index++) {
      await harness.standIn.finishMatch({ username });
    }

    const scope = await harness.relaunchAs();
    await syncSelection(scope, NEWEST_TWO);
    await completeBackfill(scope);

    expect(await listArchived(scope)).toEqual(await listPublished());
    expect(await countRequests('/match-details/')).toBe(45);
  });

  test('retries a match that was not found ten seconds later', async () => {
    const scope = await launchWithMatches(0);
    await syncSelection(scope, FIRST_PAGE);
    const { id } = await harness.standIn.finishMatch({ username });
    await harness.standIn.overrideReply({
      urlIncludes: id,
      status: 404,
      body: { errorCode: 'RESOURCE_NOT_FOUND' },
      count: 1,
    });
    await invalidateMatches(scope);
    await syncSelection(scope, FIRST_PAGE);
    expect(await runBackfillStep(scope)).toBe(false);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
    await runBackfillStep(scope);

    expect(await listArchived(scope)).toMatchObject([{ id }]);
  });
});

describe('failures', () => {
  test.each(['serverError', 'changedShape'] as const)(
    '%s on one match leaves the others loading',
    async kind => {
      const scope = await launchWithMatches(3);
      const [failed, ...others] = await listPublished();
      await harness.standIn.setFault({ kind, urlIncludes: failed.id });

      await syncSelection(scope, FIRST_PAGE);

      expect(await listArchived(scope)).toEqual(others);
    },
  );

  test('a rating failure is reported after the matches have loaded', async () => {
    const scope = await launchWithMatches(2);
    await harness.standIn.setFault({
      kind: 'serverError',
      urlIncludes: 'competitiveupdates',
    });

    await expect(syncSelection(scope, FIRST_PAGE)).rejects.toMatchObject({
      kind: 'server',
    });
    expect(await listArchived(scope)).toHaveLength(2);
  });

  test('a rate limit stops the downloads', async () => {
    const scope = await harness.launchSignedIn();
    await harness.standIn.setFault({
      kind: 'rateLimit',
      urlIncludes: '/match-details/',
    });

    await expect(syncSelection(scope, FIRST_PAGE)).rejects.toMatchObject({
      kind: 'busy',
    });
    expect(await countRequests('/match-details/')).toBeLessThanOrEqual(2);
  });

  test('a match whose scoreboard cannot be written gets no row', async () => {
    const scope = await launchWithMatches(1);
    harness.phone.onStorageAccess = ({ operation, key }) => {
      if (operation === 'write' && key.includes('scoreboards')) {
        throw new Error('The disk is full');
      }
    };

    await expect(syncSelection(scope, FIRST_PAGE)).rejects.toMatchObject({
      kind: 'storage',
    });
    expect(await listArchived(scope)).toEqual([]);
  });
});
