import { getTranslator } from '../../../src/i18n';
import { loadoutQuery } from '../../../src/modules/loadout/api';
import { createPresetNameSchema } from '../../../src/modules/presets/presetName';
import {
  MAX_PRESET_COUNT,
  savePreset,
} from '../../../src/modules/presets/presets';
import { getPresetsStore } from '../../../src/store/presets.store';
import { setUpHarness } from '../../support/harness';

describe('a preset name', () => {
  const schema = createPresetNameSchema(getTranslator('en'), ['Éco']);

  test.each([
    ['  Full \r\n buy ', 'Full buy'],
    ['Cafe\u0301', 'Café'],
    ['ชุดประหยัด', 'ชุดประหยัด'],
    ['🔫'.repeat(30), '🔫'.repeat(30)],
  ])('%j is saved as %j', (input, expected) => {
    expect(schema.parse(input)).toBe(expected);
  });

  test.each([
    ['', 'Enter 1–30 characters'],
    [' \u3000\u200b', 'Enter 1–30 characters'],
    ['x'.repeat(31), 'Enter 1–30 characters'],
    [' e\u0301CO', 'You already have a preset with this name'],
  ])('%j is refused with "%s"', (input, message) => {
    expect(schema.safeParse(input).error.issues).toMatchObject([{ message }]);
  });
});

describe('stored presets', () => {
  const harness = setUpHarness();
  let scope;
  let loadout;

  beforeEach(async () => {
    scope = await harness.launchSignedIn();
    loadout = await loadoutQuery.getFreshValue(scope);
  });

  test('survive a relaunch, newest first', async () => {
    await Promise.all([
      savePreset(scope, 'Eco', loadout),
      savePreset(scope, 'Full buy', loadout),
    ]);

    const { guns, cardId, titleId } = loadout;
    expect(
      await getPresetsStore(await harness.relaunchAs()).load(),
    ).toMatchObject([
      { name: 'Full buy' },
      { name: 'Eco', loadout: { guns, cardId, titleId } },
    ]);
  });

  test('belong to one account', async () => {
    await savePreset(scope, 'Eco', loadout);

    const otherScope = await harness.signIn(scope.services, 'newcomer');
    expect(await getPresetsStore(otherScope).load()).toEqual([]);
  });

  test('are refused past the limit, which keeps the record under 1 MB', async () => {
    for (let index = 0; index < MAX_PRESET_COUNT; index++) {
      await savePreset(scope, `Preset ${index}`, loadout);
    }

    expect(await savePreset(scope, 'Extra', loadout)).toBe('limitReached');
    const presets = await getPresetsStore(scope).load();
    expect(presets).toHaveLength(MAX_PRESET_COUNT);
    expect(JSON.stringify(presets).length).toBeLessThan(1_000_000);
  });
});
