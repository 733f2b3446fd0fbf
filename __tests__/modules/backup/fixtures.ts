import { importBackup } from '../../../src/modules/backup/importBackup';
import { DAY_MS } from '../../../src/utils/time';
import { getPuuid } from '../../support/harness';
import { createMatch } from '../matches/createMatch';

export const createId = (index: number) =>
  `abcdef00-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const createPreset = (index: number, name = `Preset ${index}`) => ({
  id: createId(index),
  name,
  loadout: { guns: [], cardId: createId(index), titleId: createId(0) },
  createdAt: index,
});

const createSnapshot = (date: string) => ({
  id: Date.parse(date) + DAY_MS,
  date,
  fetchedAt: Date.parse(date),
  nextResetAt: Date.parse(date) + DAY_MS,
  offers: [
    {
      catalogueId: createId(1),
      name: 'Fusil Ceniza Ñandú',
      rarity: 'premium',
      imageUrl: 'https://media.valorant-api.com/skin.png',
      skinLevelId: createId(2),
      cost: 1775,
    },
  ],
});

export const createAccountBackup = (fields = {}) => ({
  id: getPuuid('collector'),
  gameName: 'Marrowlight',
  tag: '0420',
  wishlist: [{ skinId: createId(1), addedAt: 1 }],
  presets: [createPreset(1, 'Eco')],
  reveals: [],
  prices: { [createId(3)]: 4350 },
  snapshots: ['2026-12-05', '2026-11-05'].map(createSnapshot),
  matches: [{ match: { ...createMatch(), id: createId(4) }, xp: 4000 }],
  ...fields,
});

export const createBackup = (accounts = [createAccountBackup()]) => ({
  format: 'buyphase-backup',
  version: 1,
  exportedAt: Date.parse('2027-01-01'),
  accounts,
});

export const importText = ({ phone }, services, text: string) => {
  phone.fileToPick = { sizeBytes: 0, readText: async () => text };
  return importBackup(services);
};

/** Imports a file with one account, the collector, with `fields` replaced. */
export const importAccount = async (harness, { services }, fields = {}) => {
  const text = JSON.stringify(createBackup([createAccountBackup(fields)]));
  const [report] = await importText(harness, services, text);
  return report.result;
};
