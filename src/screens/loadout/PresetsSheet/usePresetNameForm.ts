import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePresets } from '../../../modules/presets/hooks';
import { createPresetNameSchema } from '../../../modules/presets/presetName';
import type { Preset } from '../../../modules/presets/types';

/** The form that names a new preset, or renames `preset`. */
export const usePresetNameForm = (preset?: Preset) => {
  const { t } = useTranslation();
  const takenNames = (usePresets().data ?? [])
    .filter(({ id }) => id !== preset?.id)
    .map(({ name }) => name);

  return useForm({
    defaultValues: { name: preset?.name ?? '' },
    resolver: zodResolver(
      z.object({ name: createPresetNameSchema(t, takenNames) }),
    ),
  });
};

export type PresetNameForm = ReturnType<typeof usePresetNameForm>;
