import { loadCatalogueTable } from '../../../src/modules/catalogue/tables';
import { inventoryQuery } from '../../../src/modules/inventory/api';
import { getOwnedIds } from '../../../src/modules/inventory/ownership';
import { contractsQuery } from '../../../src/modules/pass/api';
import { getPassState } from '../../../src/modules/pass/passState';
import { actsQuery } from '../../../src/modules/seasons/api';
import { findCurrentAct } from '../../../src/modules/seasons/currentAct';
import { setUpHarness } from '../../support/harness';

const harness = setUpHarness();

const loadPassState = async (username, config = {}) => {
  await harness.standIn.configureAccount({ username, ...config });
  const scope = await harness.launchSignedIn(username);
  const acts = await actsQuery.getFreshValue(scope);
  return getPassState({
    act: findCurrentAct(acts, { fetchedAt: Date.now(), now: Date.now() }),
    definitions: (await loadCatalogueTable(scope.services, 'passes')).rows,
    contracts: await contractsQuery.getFreshValue(scope),
    ownedIds: getOwnedIds(await inventoryQuery.getFreshValue(scope)),
  });
};

it('shows the current act’s pass, although the last act’s is listed first at a higher level', async () => {
  const { pass } = await loadPassState('collector');

  expect(pass).toMatchObject({
    level: 27,
    currentChapter: { number: 6, earnedXp: 53_650, xp: 107_500 },
    featuredReward: { level: 28, status: 'next', remainingXp: 8600 },
  });
});

it('reports an act that the catalogue lacks instead of showing an older pass', async () => {
  expect(
    await loadPassState('collector', { isActUnknownToCatalogue: true }),
  ).toEqual({ status: 'notInCatalogue' });
});

it('treats a pass without a row as level 0', async () => {
  const { pass } = await loadPassState('newcomer');

  expect(pass).toMatchObject({
    level: 0,
    isFinished: false,
    currentChapter: { number: 1, earnedXp: 0 },
    featuredReward: { level: 1, status: 'next' },
  });
});

it('ends a finished pass on a full epilogue', async () => {
  const { pass } = await loadPassState('immortal');

  expect(pass).toMatchObject({
    level: 55,
    isFinished: true,
    currentChapter: { isEpilogue: true, earnedXp: 182_500, xp: 182_500 },
    featuredReward: { level: 55, status: 'earned' },
  });
});

it('rejects a changed response shape instead of reading it as level 0', async () => {
  const scope = await harness.launchSignedIn();
  await harness.standIn.setFault({ kind: 'changedShape' });

  await expect(contractsQuery.getFreshValue(scope)).rejects.toMatchObject({
    kind: 'unreadable',
  });
});
