import {
  locateInSheet,
  locateRole,
  locateText,
  pressButton,
  pressElement,
  pressExactButton,
} from './steps';
import type { Step, TourRow } from './types';

const getAgentTile = locateRole('button', 'collection.agents.unlocked');
const openSettings = pressButton('settings.title');
const optionsSteps = [openSettings, pressButton('settings.accounts.options')];

const importExportedFile: Step = async (page, t) => {
  const download = page.waitForEvent('download');
  await pressExactButton('backup.export')(page, t);
  const path = await (await download).path();
  const chooser = page.waitForEvent('filechooser');
  await pressExactButton('backup.import')(page, t);
  await (await chooser).setFiles(path);
};

const importInvalidFile: Step = async (page, t) => {
  const chooser = page.waitForEvent('filechooser');
  await pressExactButton('backup.import')(page, t);
  await (await chooser).setFiles('app.json');
};

export const MORE_ROWS: TourRow[] = [
  { name: 'More', steps: [], getContent: locateText('common.rr') },
  {
    name: 'Rank',
    steps: [pressButton('settings.more.yourRank')],
    getContent: locateRole('heading', 'rank.calculator.title'),
  },
  {
    name: 'Leaderboard',
    steps: [pressButton('rank.leaderboard.title')],
    getContent: locateRole('group', 'rank.leaderboard.wins_other'),
  },
  {
    name: 'Collection',
    steps: [pressButton('collection.title')],
    getContent: locateRole('radio', 'collection.categories.skin'),
  },
  {
    name: 'CollectionItemSheet',
    steps: [
      pressButton('collection.title'),
      pressElement(locateRole('radio', 'collection.categories.charm')),
      pressElement(page =>
        page
          .getByRole('button')
          .filter({ has: page.locator('img') })
          .first(),
      ),
    ],
    getContent: locateInSheet('heading'),
  },
  {
    name: 'Agents',
    steps: [pressButton('collection.agents.title')],
    getContent: getAgentTile,
  },
  {
    name: 'AgentDetail',
    steps: [pressButton('collection.agents.title'), pressElement(getAgentTile)],
    getContent: locateRole('heading', 'collection.agents.abilities'),
  },
  {
    name: 'Premier',
    steps: [pressButton('compete.premier.title')],
    getContent: locateRole('group', 'compete.premier.record'),
  },
  {
    name: 'Esports',
    steps: [pressButton('compete.esports.title')],
    getContent: locateRole('group', 'compete.esports.versus'),
  },
  {
    name: 'Settings',
    steps: [openSettings],
    getContent: locateRole('button', 'settings.accounts.options'),
  },
  {
    name: 'LanguageSheet',
    steps: [openSettings, pressButton('settings.language')],
    getContent: locateInSheet('radio'),
  },
  {
    name: 'AccountOptionsSheet',
    steps: optionsSteps,
    getContent: locateRole('button', 'settings.accounts.remove'),
  },
  {
    name: 'RemoveAccountSheet',
    steps: [...optionsSteps, pressButton('settings.accounts.remove')],
    getContent: locateText('settings.accounts.removeMessage'),
  },
  {
    name: 'ImportReportSheet',
    steps: [openSettings, importExportedFile],
    getContent: locateRole('dialog', 'backup.report.title'),
  },
  {
    name: 'BackupErrorSheet',
    steps: [openSettings, importInvalidFile],
    getContent: locateText('backup.problems.notBackup.title'),
  },
  {
    name: 'SignIn',
    steps: [openSettings, pressButton('settings.accounts.add')],
    getContent: page => page.locator('iframe'),
  },
];
