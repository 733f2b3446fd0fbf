import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import type { Loadout } from '../../../modules/loadout/types';
import type { Preset } from '../../../modules/presets/types';
import { useLoadoutActions } from '../hooks/useLoadoutActions';
import { EditPresetSheet } from './components/EditPresetSheet';
import { NewPresetField } from './components/NewPresetField';
import { PresetList } from './components/PresetList';
import {
  type SkippedItemsReport,
  SkippedItemsSheet,
} from './components/SkippedItemsSheet';
import { usePresetNameForm } from './usePresetNameForm';

interface PresetsSheetProps {
  isOpen: boolean;
  loadout: Loadout;
  onClose(): void;
}

/** Stays mounted while closed, so that a typed name and the result of a slow write are not lost. */
export const PresetsSheet = ({
  isOpen,
  loadout,
  onClose,
}: PresetsSheetProps) => {
  const { t } = useTranslation();
  const form = usePresetNameForm();
  const { submitEdit, reportResult } = useLoadoutActions();
  const [editedPreset, setEditedPreset] = useState<Preset | null>(null);
  const [report, setReport] = useState<SkippedItemsReport | null>(null);

  const applyPreset = async (preset: Preset) => {
    const result = await submitEdit({ change: preset.loadout });
    const title = t('loadout.presets.applied', { name: preset.name });
    if (result?.skippedItems.length) {
      setReport({ title, items: result.skippedItems });
    } else if (result) {
      reportResult(result, title);
    }
  };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        isTall
        title={t('loadout.presets.title')}
        subtitle={t('loadout.presets.subtitle')}
        onClose={onClose}
      >
        <PresetList
          loadout={loadout}
          header={<NewPresetField form={form} loadout={loadout} />}
          onApply={applyPreset}
          onEdit={setEditedPreset}
        />
      </Sheet>
      {editedPreset && (
        <EditPresetSheet
          preset={editedPreset}
          onClose={() => setEditedPreset(null)}
        />
      )}
      {report && (
        <SkippedItemsSheet {...report} onClose={() => setReport(null)} />
      )}
    </>
  );
};
