import { syncSystemSurfaces } from '../../src/app/systemSurfaces';
import { removeAccount } from '../../src/modules/accounts/lifecycle';
import { getAccountScope } from '../../src/modules/accounts/registry';
import { SOURCES_BY_TABLE } from '../../src/modules/catalogue/api';
import { loadCatalogueTable } from '../../src/modules/catalogue/tables';
import { updateCatalogue } from '../../src/modules/catalogue/update';
import { invalidateMatches } from '../../src/modules/matches/api';
import { syncSelection } from '../../src/modules/matches/sync';
import { refreshShop } from '../../src/modules/shop/refresh';
import { importAccount } from '../modules/backup/fixtures';
import { readGameNames, requestWallet } from '../support/accounts';
import { getPuuid } from '../support/harness';
import { readPlayerData } from './playerData';
import { FIRST_PAGE } from './populatedPhone';

const getScope = services => getAccountScope(services, getPuuid('collector'));

const readCollectorData = async services =>
  (await readPlayerData(services)).accounts[1];

const assertRowsHaveScoreboards = async ({ services }) => {
  const { matchRows, scoreboards } = await readCollectorData(services);
  expect(scoreboards.map(({ id }) => id)).toEqual(
    expect.arrayContaining(matchRows.map(({ id }) => id)),
  );
};

/**
 * `stage` prepares the stand-in. `assertConsistent` checks the launch that
 * follows a fault at write number `writeIndex`. A failed write must reject `run`, unless its key
 * matches `optionalKeyPattern`.
 */
export const listWriteOperations = harness => [
  {
    name: 'a shop refresh',
    optionalKeyPattern: /^clockOffset$/,
    stage: async () => {
      await harness.standIn.rotateShop();
      await harness.standIn.rotateShop();
    },
    run: services => refreshShop(getScope(services)),
    assertConsistent: async ({ services }) => {
      const { shop, snapshots } = await readCollectorData(services);
      expect(snapshots).toContainEqual(shop.snapshot);
    },
  },
  {
    name: 'a catalogue update',
    optionalKeyPattern: /clientVersion|flexItems|queues|missions|objectives/,
    stage: () => harness.standIn.publishCatalogue(),
    run: updateCatalogue,
    assertConsistent: async ({ services }) => {
      const request = jest.spyOn(services.client, 'request');
      const [weapon] = (await loadCatalogueTable(services, 'weapons')).rows;
      for (const [name, { isOptional }] of Object.entries(SOURCES_BY_TABLE)) {
        const partition = name === 'skinDetails' ? weapon.id : undefined;
        if (!isOptional) {
          await loadCatalogueTable(services, name, partition);
        }
      }
      expect(request).not.toHaveBeenCalled();
    },
  },
  {
    name: 'a renewal',
    optionalKeyPattern: new RegExp(getPuuid('collector')),
    stage: () => harness.standIn.expireTokens(),
    run: services => requestWallet(getScope(services)),
    assertConsistent: ({ services }) =>
      expect(requestWallet(getScope(services))).resolves.toHaveProperty(
        'Balances',
      ),
  },
  {
    name: 'a sign-in',
    run: async services => {
      const { failure } = await harness.runSignInFlow(services, 'premier');
      if (failure) {
        throw failure;
      }
    },
    assertConsistent: () =>
      expect(JSON.stringify(harness.phone)).not.toMatch(
        new RegExp(`${getPuuid('premier')}|Night Ferry`),
      ),
  },
  {
    name: 'a removal',
    run: services => removeAccount(services, getPuuid('collector')),
    assertConsistent: async ({ services, writeIndex, initialStores }) => {
      if (writeIndex === 0) {
        expect(harness.phone.stores).toEqual(initialStores);
        return;
      }
      await syncSystemSurfaces(services);
      expect(await readGameNames(services)).toEqual(['Tiny Anvil']);
      expect(JSON.stringify(harness.phone)).not.toMatch(
        new RegExp(`${getPuuid('collector')}|Marrowlight`),
      );
      expect(harness.phone.stores['account-1']).toEqual({});
    },
  },
  {
    name: 'an import',
    run: services => importAccount(harness, { services }),
    assertConsistent: async ({ services, finalStores }) => {
      await assertRowsHaveScoreboards({ services });
      await importAccount(harness, { services });
      expect(harness.phone.stores['account-1']).toEqual(
        finalStores['account-1'],
      );
    },
  },
  {
    name: 'a match sync',
    optionalKeyPattern: /^cache|scoreboards/,
    stage: async () => {
      await harness.standIn.configureAccount({
        username: 'collector',
        matchCount: 2,
      });
      await harness.standIn.finishMatch({ username: 'collector' });
      await harness.standIn.finishMatch({
        username: 'collector',
        queueId: 'deathmatch',
      });
    },
    run: async services => {
      await invalidateMatches(getScope(services));
      await syncSelection(getScope(services), FIRST_PAGE);
    },
    assertConsistent: assertRowsHaveScoreboards,
  },
];
