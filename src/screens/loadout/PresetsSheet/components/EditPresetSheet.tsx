import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Sheet } from '../../../../components/Sheet';
import { showFailureToast } from '../../../../components/toast';
import {
  deletePreset,
  renamePreset,
} from '../../../../modules/presets/presets';
import type { Preset } from '../../../../modules/presets/types';
import { useScope } from '../../../../services/account/context';
import { usePresetNameForm } from '../usePresetNameForm';
import { PresetNameField } from './PresetNameField';

interface EditPresetSheetProps {
  preset: Preset;
  onClose(): void;
}

export const EditPresetSheet = ({ preset, onClose }: EditPresetSheetProps) => {
  const { id, name } = preset;
  const { t } = useTranslation();
  const scope = useScope();
  const form = usePresetNameForm(preset);
  const { isDirty } = form.formState;
  const [prompt, setPrompt] = useState<'delete' | 'discard' | null>(null);
  const closePrompt = () => setPrompt(null);

  return (
    <>
      <Sheet
        isOpen
        title={name}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setPrompt('discard') : onClose}
        footer={
          <Button
            variant="danger"
            icon={Trash2}
            label={t('loadout.presets.delete')}
            onPress={() => setPrompt('delete')}
          />
        }
      >
        <PresetNameField
          form={form}
          label={t('loadout.presets.newName')}
          submitLabel={t('loadout.presets.rename')}
          onSubmit={newName => renamePreset(scope, id, newName).then(onClose)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={prompt === 'delete'}
        title={t('loadout.presets.deleteTitle', { name })}
        message={t('loadout.presets.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          deletePreset(scope, id).then(onClose, showFailureToast)
        }
        onClose={closePrompt}
      />
      <ConfirmSheet
        isOpen={prompt === 'discard'}
        title={t('loadout.presets.discardTitle')}
        message={t('loadout.presets.discardMessage', { name })}
        confirmLabel={t('loadout.presets.discard')}
        onConfirm={onClose}
        onClose={closePrompt}
      />
    </>
  );
};
