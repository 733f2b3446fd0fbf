import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { canHoldCharm } from '../../../modules/loadout/charms';
import { useOwnership } from '../../../modules/loadout/itemHooks';
import type {
  Gun,
  GunSlot,
  GunTables,
  Loadout,
} from '../../../modules/loadout/types';
import { useGunDescription } from '../hooks/useGunDescription';
import { GunPreview } from './components/GunPreview';
import { OptionPicker } from './components/OptionPicker';
import { PickerActions } from './components/PickerActions';
import { SaveStatus } from './components/SaveStatus';

interface WeaponSheetProps {
  gun: Gun;
  loadout: Loadout;
  tables: GunTables;
  onClose(): void;
}

export const WeaponSheet = ({
  gun,
  loadout,
  tables,
  onClose,
}: WeaponSheetProps) => {
  const { t } = useTranslation();
  const description = useGunDescription(gun, tables);
  const resource = useOwnership(gun.weaponId);
  const [slot, setSlot] = useState<GunSlot>(
    canHoldCharm(gun.weaponId) ? 'charm' : 'skin',
  );

  return (
    <Sheet
      isOpen
      isTall
      title={t(`loadout.picker.${slot}.title`)}
      subtitle={description.skinName}
      onClose={onClose}
      footer={
        <>
          <SaveStatus loadout={loadout} />
          <PickerActions gun={gun} slot={slot} onDone={onClose} />
        </>
      }
    >
      <ResourceView
        resource={resource}
        skeleton={
          <>
            <GunPreview {...description} />
            <Skeleton height={44} />
            <SkeletonGrid rowCount={2} columnCount={3} height={142} />
          </>
        }
      >
        {ownership => (
          <OptionPicker
            gun={gun}
            loadout={loadout}
            ownership={ownership}
            charms={tables.charms}
            slot={slot}
            onChangeSlot={setSlot}
            description={description}
          />
        )}
      </ResourceView>
    </Sheet>
  );
};
