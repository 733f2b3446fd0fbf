import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Loadout } from '../../../../modules/loadout/types';
import {
  MAX_PRESET_COUNT,
  savePreset,
} from '../../../../modules/presets/presets';
import { useScope } from '../../../../services/account/context';
import type { PresetNameForm } from '../usePresetNameForm';
import { PresetNameField } from './PresetNameField';

interface NewPresetFieldProps {
  form: PresetNameForm;
  loadout: Loadout;
}

export const NewPresetField = ({ form, loadout }: NewPresetFieldProps) => {
  const { t } = useTranslation();
  const scope = useScope();

  const handleSubmit = async (name: string) => {
    if ((await savePreset(scope, name, loadout)) === 'limitReached') {
      form.setError('name', {
        message: t('loadout.presets.limitReached', { max: MAX_PRESET_COUNT }),
      });
      return;
    }
    Keyboard.dismiss();
    form.reset();
  };

  return (
    <PresetNameField
      form={form}
      label={t('loadout.presets.name')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
    />
  );
};
