import { hashKey } from '@tanstack/react-query';
import type { AccountScope } from '../../services/account/types';
import { getPresetsStore } from '../../store/presets.store';
import { isSameName, MAX_NAME_LENGTH } from '../presets/presetName';
import { MAX_PRESET_COUNT } from '../presets/presets';
import type { Preset } from '../presets/types';

const isSamePreset = (first: Preset, second: Preset) =>
  first.id === second.id ||
  (isSameName(first.name, second.name) &&
    hashKey([first.loadout]) === hashKey([second.loadout]));

/** `name`, or `name (2)` and so on if it is taken, shortened to fit the length limit. */
const findFreeName = (name: string, presets: readonly Preset[]) => {
  const isTaken = (candidate: string) =>
    presets.some(preset => isSameName(preset.name, candidate));

  let freeName = name;
  for (let copyNumber = 2; isTaken(freeName); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const stem = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    freeName = stem.trimEnd() + suffix;
  }
  return freeName;
};

/** A stored preset is never changed. New ones are added up to the account's limit. */
export const mergePresets = async (
  scope: AccountScope,
  incoming: readonly Preset[],
) => {
  const counts = { addedCount: 0, skippedCount: 0 };
  await getPresetsStore(scope).update(stored => {
    const merged = [...stored];
    for (const preset of incoming) {
      if (merged.some(other => isSamePreset(other, preset))) {
        continue;
      }
      if (merged.length < MAX_PRESET_COUNT) {
        merged.push({ ...preset, name: findFreeName(preset.name, merged) });
        counts.addedCount += 1;
      } else {
        counts.skippedCount += 1;
      }
    }
    return counts.addedCount > 0
      ? merged.sort((first, second) => second.createdAt - first.createdAt)
      : stored;
  });
  return counts;
};
