import { onlineManager } from '@tanstack/react-query';
import { loadoutQuery } from '../../../src/modules/loadout/api';
import { MINUTE_MS } from '../../../src/utils/time';
import { setUpHarness } from '../../support/harness';
import { waitUntil } from '../../support/waitUntil';
import { listChangedPaths, listCharmPaths } from './listChangedPaths';
import {
  LOADOUT_READS,
  LOADOUT_WRITES,
  setUpEditing,
  username,
} from './setUpEditing';

const harness = setUpHarness();
let editing: Awaited<ReturnType<typeof setUpEditing>>;

beforeEach(async () => {
  editing = await setUpEditing(harness);
});
afterEach(() => jest.restoreAllMocks());

/** Resolves to `saved` or to the failure's kind. */
const tryEquipCharm = (gunIndex = 0, name = 'Live Wire') =>
  editing.equipCharm(gunIndex, name).then(
    () => 'saved',
    error => error.kind,
  );

const queueTwoEdits = () =>
  Promise.all([tryEquipCharm(0), tryEquipCharm(1, 'Small Boo')]);

const countWriteRequests = async () =>
  (await harness.findRequests('/playerloadout')).filter(
    request => request.method === 'PUT',
  ).length;

const expectChangedGuns = async (...gunIndexes: number[]) =>
  expect(
    listChangedPaths(editing.account.loadout, await editing.getServerLoadout()),
  ).toEqual([...gunIndexes.flatMap(listCharmPaths), 'Version']);

const waitForHeldResponse = () =>
  waitUntil(async () =>
    (await harness.standIn.getRequests()).some(
      request => request.status === 200 && request.respondedAt === null,
    ),
  );

describe('quick edits', () => {
  test('are written in order without a conflict', async () => {
    expect(await queueTwoEdits()).toEqual(['saved', 'saved']);
    await expectChangedGuns(0, 1);
  });

  test('that name the same instance receive different ones', async () => {
    await Promise.all([tryEquipCharm(0), tryEquipCharm(1)]);

    const { Guns } = await editing.getServerLoadout();
    expect([Guns[0].CharmInstanceID, Guns[1].CharmInstanceID]).toEqual(
      editing.findItem('charm', 'Live Wire').instanceIds,
    );
  });
});

describe('a read that lags behind a write', () => {
  const refetchLoadout = () =>
    editing.scope.queryClient.refetchQueries({ queryKey: loadoutQuery.key });

  beforeEach(async () => {
    await harness.standIn.setLoadoutReadLag({ username, readCount: 3 });
    await tryEquipCharm(0);
  });

  test('neither conflicts with the next edit nor reverts the write', async () => {
    expect(await tryEquipCharm(1, 'Small Boo')).toBe('saved');
    await expectChangedGuns(0, 1);
  });

  test('does not replace the displayed loadout', async () => {
    await refetchLoadout();
    expect(editing.getCachedLoadout().version).toBe(
      editing.loadout.version + 1,
    );
  });

  test('is accepted after a minute', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);
    await refetchLoadout();
    expect(editing.getCachedLoadout()).toEqual(editing.loadout);
  });
});

describe('a change made in the game', () => {
  beforeEach(() => harness.standIn.bumpLoadoutVersion({ username }));

  test('cancels every queued edit and refreshes the displayed loadout', async () => {
    expect(await queueTwoEdits()).toEqual(['conflict', 'conflict']);
    expect(await countWriteRequests()).toBe(0);
    expect(editing.getCachedLoadout().version).toBe(
      editing.loadout.version + 1,
    );
  });

  test('does not block the retry', async () => {
    await tryEquipCharm();
    expect(await tryEquipCharm()).toBe('saved');
    await expectChangedGuns(0);
  });
});

describe('a failed write', () => {
  test.each([
    ['serverError', 'server'],
    ['networkError', 'offline'],
    ['rateLimit', 'busy'],
    ['maintenance', 'maintenance'],
    ['changedShape', 'unreadable'],
  ] as const)(
    'with %s is not repeated, and cancels the edit behind it',
    async (kind, expectedKind) => {
      await harness.standIn.setFault({ kind, ...LOADOUT_WRITES, count: 1 });

      expect(await queueTwoEdits()).toEqual([expectedKind, expectedKind]);
      expect(await countWriteRequests()).toBe(1);
      expect(editing.getCachedLoadout()).toEqual(editing.loadout);
    },
  );

  test.each([
    [409, 'conflict'],
    [412, 'conflict'],
    [400, 'rejected'],
  ])(
    'with status %i fails as %s and is followed by a read',
    async (status, expectedKind) => {
      await harness.standIn.overrideReply({
        ...LOADOUT_WRITES,
        status,
        body: {},
      });

      expect(await tryEquipCharm()).toBe(expectedKind);
      expect((await harness.findRequests('/playerloadout')).at(-1).method).toBe(
        'GET',
      );
    },
  );

  test('includes a 200 response that lacks the change', async () => {
    await harness.standIn.overrideReply({
      ...LOADOUT_WRITES,
      body: editing.account.loadout,
    });

    expect(await tryEquipCharm()).toBe('rejected');
    expect(editing.getCachedLoadout()).toEqual(editing.loadout);
  });
});

describe('a write that times out', () => {
  beforeEach(() => {
    const { request } = editing.scope;
    editing.scope.request = (endpoint, schema) =>
      request(
        endpoint.method === 'PUT' ? { ...endpoint, timeoutMs: 1000 } : endpoint,
        schema,
      );
  });

  test('fails when it did not take effect', async () => {
    await harness.standIn.setFault({ kind: 'timeout', ...LOADOUT_WRITES });

    expect(await tryEquipCharm()).toBe('timeout');
    expect(editing.getCachedLoadout()).toEqual(editing.loadout);
  });

  test('is found by the next read when the read that follows it fails', async () => {
    await harness.standIn.holdReplies(LOADOUT_WRITES);
    const outcome = tryEquipCharm();
    await waitForHeldResponse();
    onlineManager.setOnline(false);
    expect(await outcome).toBe('timeout');
    onlineManager.setOnline(true);

    const { version } = await loadoutQuery.getFreshValue(editing.scope);
    expect(version).toBe(editing.loadout.version + 1);
  });

  test('succeeds without a second write when it took effect', async () => {
    await harness.standIn.holdReplies(LOADOUT_WRITES);

    expect(await tryEquipCharm()).toBe('saved');
    expect(await countWriteRequests()).toBe(1);
  });
});

test.each(['/playerloadout', '/store/v1/entitlements'])(
  'nothing is written when reading %s fails',
  async urlIncludes => {
    await harness.standIn.setFault({ kind: 'serverError', urlIncludes });

    expect(await tryEquipCharm()).toBe('server');
    expect(await countWriteRequests()).toBe(0);
  },
);

describe('going offline', () => {
  test('refuses an edit, even if the connection returns at once', async () => {
    onlineManager.setOnline(false);
    const outcome = tryEquipCharm();
    onlineManager.setOnline(true);

    expect(await outcome).toBe('offline');
    expect(await countWriteRequests()).toBe(0);
  });

  test.each([
    {
      heldRequests: LOADOUT_READS,
      expected: ['offline', 'offline'],
      writeCount: 0,
    },
    {
      heldRequests: LOADOUT_WRITES,
      expected: ['saved', 'offline'],
      writeCount: 1,
    },
  ])(
    'during a $heldRequests.method cancels the unsent edits',
    async ({ heldRequests, expected, writeCount }) => {
      await harness.standIn.holdReplies(heldRequests);
      const outcomes = queueTwoEdits();
      await waitForHeldResponse();

      onlineManager.setOnline(false);
      onlineManager.setOnline(true);
      await harness.standIn.releaseReplies();

      expect(await outcomes).toEqual(expected);
      expect(await countWriteRequests()).toBe(writeCount);
    },
  );
});
