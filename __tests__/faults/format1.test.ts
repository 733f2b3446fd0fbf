import { importText } from '../modules/backup/fixtures';
import { getPuuid, setUpHarness } from '../support/harness';
import { copyJson } from '../support/jsonTree';
// The stores and the exported file after `populatePhone` ran against the stand-in, without the
// catalogue and with each token replaced by "token". Never regenerate it: add a file per format.
import sample from './format1.json';
import { listSavedItems, readPlayerData } from './playerData';

const RIFLE_ID = '468104a5-9fa0-e4b6-879f-f9cd413e612b';
const RIFLE_LEVEL_ID = '06d5ba0e-0b83-fdbd-b6ec-e002e44ef8d4';

const harness = setUpHarness();
let services;
let data;
let collector;

beforeEach(async () => {
  harness.phone.stores = copyJson(sample.stores);
  services = await harness.launchApp();
  data = await readPlayerData(services);
  [, collector] = data.accounts;
});

test('no record is quarantined', () => {
  expect(JSON.stringify(harness.phone.stores)).not.toContain('quarantine/');
});

test('the settings open', () => {
  expect(data).toMatchObject({
    activeId: getPuuid('collector'),
    settings: { theme: 'black', accent: 'blue', language: 'es' },
    alertSettings: { wishlistHits: true, resetReminder: true },
    lastExportAt: 1799422642848,
  });
});

test('both accounts are signed in', () => {
  const credentials = { accessToken: 'token', cookies: { ssid: 'token' } };

  expect(data.accounts).toMatchObject([
    {
      profile: { gameName: 'Tiny Anvil', tag: '777', region: 'kr' },
      credentials,
    },
    {
      profile: { gameName: 'Marrowlight', tag: '0420', region: 'eu' },
      credentials,
    },
  ]);
});

test('the account list can be rebuilt from the slots', async () => {
  delete harness.phone.stores.device.accounts;

  expect(await readPlayerData(await harness.launchApp())).toEqual(data);
});

test('the shop opens with its reveals', () => {
  expect(collector.shop).toMatchObject({
    snapshot: { nextResetAt: Date.UTC(2027, 0, 10) },
    bundles: [
      { name: 'Juramento de Sol', price: 12570 },
      { name: 'Cristal de Azúcar', price: 14395 },
    ],
    accessories: { endsAt: Date.UTC(2027, 0, 12) },
    nightMarket: { endsAt: Date.UTC(2027, 0, 20) },
    revealedIds: {
      daily: [RIFLE_LEVEL_ID, '6fff9e7e-64ec-57f2-0e35-6a33cb016912'],
      nightMarket: ['276fa938-2ff1-2a09-d49c-2a3acad07806'],
    },
  });
});

test('the shop history opens', () => {
  const rifle = {
    name: 'Fusil Lluvia de Ceniza',
    rarity: 'exclusive',
    cost: 2175,
  };

  expect(collector.snapshots).toMatchObject([
    {
      date: '2027-01-09',
      offers: [rifle, { cost: 1775 }, { cost: 875 }, { cost: 1275 }],
    },
    {
      date: '2027-01-08',
      offers: [rifle, { cost: 1775 }, { cost: 1275 }, { cost: 875 }],
    },
  ]);
});

test('the prices open', () => {
  expect(Object.keys(collector.prices)).toHaveLength(18);
  expect(collector.prices[RIFLE_LEVEL_ID]).toBe(2175);
});

test('the wishlist opens', () => {
  expect(collector.wishlist).toMatchObject([
    { skinId: RIFLE_ID, addedAt: 1799422642357 },
  ]);
});

test('the preset opens', () => {
  const [{ name, loadout }] = collector.presets;

  expect(name).toBe('Éco ไทย');
  expect(loadout.cardId).toBe('71e8abb1-6ed1-cc23-fbd5-4310fa7f9d29');
  expect(loadout.guns).toHaveLength(21);
  expect(loadout.guns[0]).toMatchObject({
    skin: { variantId: 'c8b87dc7-9cc5-08ce-574a-5ceac091c60c' },
    charm: { instanceId: '04f24dee-7f73-9965-f895-a962dd68d8eb' },
  });
});

test('the match history opens with its ratings and XP', () => {
  expect(collector.matchRows).toMatchObject([
    {
      summary: { outcome: 'win', points: { own: 13, opposing: 10 } },
      rating: { earned: 20 },
      xp: 4000,
    },
    {
      summary: { outcome: 'loss', points: { own: 4, opposing: 13 } },
      rating: { earned: -17 },
    },
  ]);
});

test('the scoreboards open', () => {
  const [loss, win] = collector.scoreboards;

  expect([loss.rounds.length, win.rounds.length]).toEqual([17, 23]);
  expect(win.players).toHaveLength(10);
  expect(win.players[0]).toMatchObject({
    stats: { kills: 26, deaths: 16, assists: 11 },
    medals: ['mvp', 'ace', 'topFrag'],
  });
});

test('the backup restores the saved items on a new phone', async () => {
  const expectedItems = (await listSavedItems(services)).filter(
    item => !/^device\/|\/reveal /.test(item),
  );
  harness.phone.stores = {};
  const newPhone = await harness.launchWithAccounts(['immortal', 'collector']);

  await importText(harness, newPhone.services, sample.backupText);

  expect(expectedItems).toHaveLength(35);
  expect(await listSavedItems(newPhone.services)).toEqual(
    expect.arrayContaining(expectedItems),
  );
});
