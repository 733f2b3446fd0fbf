import fc from 'fast-check';
import { groupBy } from '../../src/utils/collections';
import { listNodes } from '../support/jsonTree';

const UUID_STRING_PATTERN = /"[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}"/gi;

const REPLACEMENTS = [
  null,
  '',
  'text',
  'constructor',
  '12',
  0,
  -1,
  0.5,
  1e18,
  true,
  [],
  [null],
  {},
];

const changeArbitrary = fc.oneof(
  fc.constant({ kind: 'drop' }),
  fc.constant({ kind: 'replace', value: null }),
  fc.constantFrom({ kind: 'addKey' }, { kind: 'upperCaseIds' }),
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...REPLACEMENTS.map(value => ({ kind: 'replace', value })),
    ),
  },
);

export const toUpperCaseIds = (value: unknown) =>
  JSON.parse(
    JSON.stringify(value).replace(UUID_STRING_PATTERN, id => id.toUpperCase()),
  );

const isObject = value => typeof value === 'object' && value !== null;

const applyChange = (current, { kind, value }) => {
  if (kind === 'addKey') {
    return Array.isArray(current)
      ? [...current, 'added']
      : { ...current, Added: 1 };
  }
  return kind === 'upperCaseIds' ? toUpperCaseIds(current ?? null) : value;
};

/** Returns a changed copy of `node`, or `node` itself if an earlier mutation removed `path`. */
export const applyMutation = (node, { path, change }) => {
  const [key, ...childPath] = path;
  if (key === undefined) {
    return applyChange(node, change);
  }
  if (!isObject(node) || !(key in node)) {
    return node;
  }
  const child = applyMutation(node[key], { path: childPath, change });
  const entries = Object.entries({ ...node, [key]: child }).filter(
    ([, value]) => value !== undefined,
  );
  return Array.isArray(node)
    ? entries.map(([, value]) => value)
    : Object.fromEntries(entries);
};

/** The paths of each field's occurrences; list indexes and id keys do not make a new field. */
const listFields = (nodes: { path: string[] }[]) => [
  ...groupBy(
    nodes.map(node => node.path),
    path =>
      path
        .map(key => (/^(\d+|[\da-f-]{36})$/i.test(key) ? '*' : key))
        .join('.'),
  ).values(),
];

/** These keep the type, so they pass most schemas, and a random search rarely finds the one that matters. */
export const listExtremeNumberMutations = (body: unknown) =>
  listFields(
    listNodes(body).filter(node => typeof node.value === 'number'),
  ).flatMap(([path]) =>
    [0, 1e18, -1e18].map(value => ({
      path,
      change: { kind: 'replace', value },
    })),
  );

/** Picks a field before picking one of its occurrences, so that long lists do not crowd out the other fields. */
export const createMutationsArbitrary = (body: unknown) => {
  const pathArbitrary = fc
    .tuple(
      fc.constantFrom(...listFields(listNodes(body))),
      fc.oneof(fc.constant(0), fc.nat()),
    )
    .map(([paths, index]) => paths[index % paths.length]);

  return fc.array(
    fc.record({ path: fc.noBias(pathArbitrary), change: changeArbitrary }),
    { minLength: 1, maxLength: 3 },
  );
};
