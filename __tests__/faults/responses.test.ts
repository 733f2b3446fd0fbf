import fc from 'fast-check';
import { endpoints } from '../../src/services/api/endpoints';
import { Failure } from '../../src/services/failure';
import { describeWithCaptures, readCapture } from '../support/captures';
import { setUpHarness } from '../support/harness';
import { listNodes, truncateArrays } from '../support/jsonTree';
import {
  applyMutation,
  createMutationsArbitrary,
  listExtremeNumberMutations,
  toUpperCaseIds,
} from './mutations';
import { RESPONSE_KINDS } from './responseKinds';
import { createResponseRunner } from './responseRunner';

/** Multiplies the number of runs, for a longer search. */
const RUN_FACTOR = Number(process.env.BUYPHASE_RUN_FACTOR ?? 1);
const MAX_ARRAY_LENGTH = 3;

const harness = setUpHarness();

jest.setTimeout(30_000 * RUN_FACTOR);
afterEach(() => jest.restoreAllMocks());

const listDefects = ({ value, error, writes }) => [
  ...(error && !(error instanceof Failure) ? [error.stack] : []),
  ...listNodes([value, ...writes.map(write => write.written)])
    .filter(node => typeof node.value === 'number' && !isFinite(node.value))
    .map(node => `${node.value} at ${node.path.join('.')}`),
  ...writes
    .filter(write => write.readBack === undefined)
    .map(write => `Record "${write.key}" cannot be read back`),
];

/** Shortens the lists for speed, unless that makes the response invalid. */
const shortenBody = async (runWithBody, body) => {
  const shortBody = truncateArrays(body, MAX_ARRAY_LENGTH);
  return (await runWithBody(shortBody)).error ? body : shortBody;
};

const assertMutationsAreHandled = async (runWithBody, fullBody, runCount) => {
  const body = await shortenBody(runWithBody, fullBody);
  await fc.assert(
    fc.asyncProperty(createMutationsArbitrary(body), async mutations => {
      const outcome = await runWithBody(mutations.reduce(applyMutation, body));
      expect(listDefects(outcome)).toEqual([]);
    }),
    { numRuns: runCount * RUN_FACTOR },
  );
};

test('every endpoint has a response kind', () => {
  const endpointNames = Object.entries(endpoints).flatMap(
    ([groupName, group]) =>
      Object.keys(group).map(name => `${groupName}.${name}`),
  );

  expect(new Set(RESPONSE_KINDS.map(kind => kind.endpointName))).toEqual(
    new Set(endpointNames),
  );
});

describe.each(
  RESPONSE_KINDS.map(kind => [kind.tablePath ?? kind.endpointName, kind]),
)('%s', (_name, kind) => {
  test('a mutated response gives a storable value or a Failure', async () => {
    const { standInBody, runWithBody } = await createResponseRunner(
      harness,
      kind,
    );

    await assertMutationsAreHandled(runWithBody, standInBody, 60);
  });

  test('an extreme number in any field gives a storable value or a Failure', async () => {
    const { standInBody, runWithBody } = await createResponseRunner(
      harness,
      kind,
    );
    const body = await shortenBody(runWithBody, standInBody);

    for (const mutation of listExtremeNumberMutations(body)) {
      const defects = listDefects(
        await runWithBody(applyMutation(body, mutation)),
      );
      expect({ mutation, defects }).toEqual({ mutation, defects: [] });
    }
  });

  test('the case of its ids does not matter', async () => {
    const { standInBody, runWithBody } = await createResponseRunner(
      harness,
      kind,
    );
    const body = truncateArrays(standInBody, 10);

    expect(await runWithBody(toUpperCaseIds(body))).toEqual(
      await runWithBody(body),
    );
  });
});

describeWithCaptures(
  'a mutated capture gives a storable value or a Failure',
  () => {
    const kinds = RESPONSE_KINDS.filter(kind => kind.capturePaths.length > 0);

    test.each(kinds.map(kind => [kind.tablePath ?? kind.endpointName, kind]))(
      '%s',
      async (_name, kind) => {
        const { runWithBody } = await createResponseRunner(harness, kind);

        for (const path of kind.capturePaths) {
          await assertMutationsAreHandled(runWithBody, readCapture(path), 15);
        }
      },
    );
  },
);
