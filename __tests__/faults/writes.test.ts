import { setImmediate as flushTasks } from 'node:timers/promises';
import pLimit from 'p-limit';
import { copyJson } from '../support/jsonTree';
import { listSavedItems } from './playerData';
import { setUpPopulatedPhone } from './populatedPhone';
import { listWriteOperations } from './writeOperations';

const { harness, getPopulatedStores, launchWithStores } = setUpPopulatedPhone();

/** Runs `handleWrite` before each write, and only after the previous write has been applied. */
const interceptWrites = (
  handleWrite: (writeIndex: number, key: string) => void,
) => {
  const runExclusively = pLimit(1);
  let writeCount = 0;
  harness.phone.onStorageAccess = async ({ operation, key }) => {
    if (operation === 'write') {
      await runExclusively(async () => {
        await flushTasks();
        handleWrite(writeCount++, key);
      });
    }
  };
};

const listItemsInStores = async stores =>
  listSavedItems(await launchWithStores(stores));

describe.each(listWriteOperations(harness))('$name', operation => {
  let baseline;

  const assertNothingLost = async (stores, writeIndex: number) => {
    const { initialItems, finalItems } = baseline;
    const items = await listItemsInStores(stores);

    expect({
      writeIndex,
      lostItems: initialItems.filter(
        item => finalItems.includes(item) && !items.includes(item),
      ),
      unexpectedItems: items.filter(
        item => !initialItems.includes(item) && !finalItems.includes(item),
      ),
    }).toEqual({ writeIndex, lostItems: [], unexpectedItems: [] });
    const services = await launchWithStores(stores);
    await operation.assertConsistent({ ...baseline, services, writeIndex });
  };

  beforeEach(async () => {
    const initialStores = await getPopulatedStores();
    await operation.stage?.();
    const services = await launchWithStores(initialStores);
    const { phone } = harness;
    const storesBeforeEachWrite = [];
    interceptWrites(() => storesBeforeEachWrite.push(copyJson(phone.stores)));
    await operation.run(services);
    phone.onStorageAccess = undefined;

    baseline = {
      initialStores,
      storesBeforeEachWrite,
      finalStores: phone.stores,
      initialItems: await listItemsInStores(initialStores),
      finalItems: await listItemsInStores(phone.stores),
    };
  });

  test('stopped at any write, loses nothing and completes after a relaunch', async () => {
    expect.hasAssertions();
    for (const [
      writeIndex,
      stores,
    ] of baseline.storesBeforeEachWrite.entries()) {
      await assertNothingLost(stores, writeIndex);

      await operation.run(await launchWithStores(stores));

      expect(await listItemsInStores(harness.phone.stores)).toEqual(
        baseline.finalItems,
      );
    }
  });

  test('failing at any write, reports it, loses nothing and completes when repeated', async () => {
    expect.hasAssertions();
    for (const failingIndex of baseline.storesBeforeEachWrite.keys()) {
      const services = await launchWithStores(baseline.initialStores);
      const onWriteFailure = jest.fn();
      services.subscribeToWriteFailures(onWriteFailure);
      let failedKey: string;
      interceptWrites((writeIndex, key) => {
        if (writeIndex === failingIndex) {
          failedKey = key;
          throw new Error('The disk is full');
        }
      });

      const [{ reason }] = await Promise.allSettled([operation.run(services)]);
      const storesAfterFailure = copyJson(harness.phone.stores);
      await operation.run(services);

      const isReported = reason
        ? reason.kind === 'storage'
        : operation.optionalKeyPattern?.test(failedKey) &&
          onWriteFailure.mock.calls.length > 0;
      expect({ failedKey, isReported }).toEqual({
        failedKey,
        isReported: true,
      });
      expect(await listItemsInStores(harness.phone.stores)).toEqual(
        baseline.finalItems,
      );
      await assertNothingLost(storesAfterFailure, failingIndex);
    }
  });
});
