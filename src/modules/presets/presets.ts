import uuid from 'react-native-uuid';
import type { AccountScope } from '../../services/account/types';
import { getPresetsStore } from '../../store/presets.store';
import type { Equipment } from '../loadout/types';
import type { Preset } from './types';

/** A preset takes about 8 KB, so this keeps the record well under 1 MB. */
export const MAX_PRESET_COUNT = 50;

/** `name` must have passed the preset name schema. */
export const savePreset = async (
  scope: AccountScope,
  name: string,
  { guns, cardId, titleId }: Equipment,
): Promise<'saved' | 'limitReached'> => {
  const preset: Preset = {
    id: uuid.v4(),
    name,
    loadout: { guns, cardId, titleId },
    createdAt: Date.now(),
  };
  const presets = await getPresetsStore(scope).update(current =>
    current.length < MAX_PRESET_COUNT ? [preset, ...current] : current,
  );
  return presets.includes(preset) ? 'saved' : 'limitReached';
};

export const renamePreset = (
  scope: AccountScope,
  presetId: string,
  name: string,
) =>
  getPresetsStore(scope).update(presets =>
    presets.map(preset =>
      preset.id === presetId ? { ...preset, name } : preset,
    ),
  );

export const deletePreset = (scope: AccountScope, presetId: string) =>
  getPresetsStore(scope).update(presets =>
    presets.filter(preset => preset.id !== presetId),
  );
