import {
  locateInSheet,
  locateRole,
  locateText,
  pressButton,
  pressElement,
  pressExactButton,
} from './steps';
import type { Locate, Step, TourRow } from './types';

/** A weapon card is named by its weapon, skin and charm. */
const getWeaponCard: Locate = page =>
  page.getByRole('button', { name: /.+, .+, .+/ }).first();

const getPresetMenu = locateRole('button', 'loadout.presets.manageNamed');

const getPresetsContent: Locate = (page, t) =>
  getPresetMenu(page, t).or(locateText('loadout.presets.emptyTitle')(page, t));

const ensurePreset: Step = async (page, t) => {
  await getPresetsContent(page, t).waitFor();
  if (await getPresetMenu(page, t).isHidden()) {
    await page.getByRole('textbox').fill('Eco');
    await pressExactButton('common.save')(page, t);
  }
};

const editPresetSteps = [
  pressButton('loadout.presets.title'),
  ensurePreset,
  pressElement(getPresetMenu),
];

export const LOADOUT_ROWS: TourRow[] = [
  { name: 'Loadout', steps: [], getContent: getWeaponCard },
  {
    name: 'CharmSheet',
    steps: [pressElement(getWeaponCard)],
    getContent: locateRole('radio', 'loadout.picker.freeCount_other'),
  },
  {
    name: 'SkinSheet',
    steps: [
      pressElement(getWeaponCard),
      pressElement(locateRole('radio', 'loadout.picker.skin.segment')),
    ],
    getContent: locateRole('radio', 'loadout.equipped'),
  },
  {
    name: 'TitleSheet',
    steps: [pressButton('loadout.titles.change')],
    getContent: locateInSheet('radio'),
  },
  {
    name: 'PresetsSheet',
    steps: [pressButton('loadout.presets.title')],
    getContent: getPresetsContent,
  },
  {
    name: 'EditPresetSheet',
    steps: editPresetSteps,
    getContent: locateRole('textbox', 'loadout.presets.newName'),
  },
  {
    name: 'DeletePresetSheet',
    steps: [...editPresetSteps, pressExactButton('loadout.presets.delete')],
    getContent: locateText('loadout.presets.deleteMessage'),
  },
  {
    name: 'PlayerCards',
    steps: [pressButton('loadout.cards.title')],
    getContent: locateRole('radio', 'loadout.equipped'),
  },
];
