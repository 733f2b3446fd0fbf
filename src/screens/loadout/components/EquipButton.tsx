import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showFailureToast } from '../../../components/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { includesChange } from '../../../modules/loadout/changes';
import { useIsSaving, useLoadout } from '../../../modules/loadout/hooks';
import { useOwnership } from '../../../modules/loadout/itemHooks';
import { getSkinAvailability } from '../../../modules/loadout/ownership';
import type { EquippedSkin, Gun } from '../../../modules/loadout/types';
import { useLoadoutActions } from '../hooks/useLoadoutActions';

type SkinChange = Pick<Gun, 'weaponId' | 'skin'>;

const OwnedSkinButton = ({ weaponId, skin }: SkinChange) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: loadout, failure, reload } = useLoadout();
  const isSaving = useIsSaving();
  const { applyChange } = useLoadoutActions();
  const change = { guns: [{ weaponId, skin }] };
  const isEquipped = loadout !== undefined && includesChange(loadout, change);

  const handlePress = () =>
    loadout
      ? applyChange(change, t('loadout.saved'))
      : showFailureToast(failure, {
          label: t('common.tryAgain'),
          onPress: reload,
        });

  return (
    <Button
      variant="glass"
      isCompact
      icon={isEquipped ? Check : Crosshair}
      label={t(isEquipped ? 'loadout.equipped' : 'loadout.equip')}
      isLoading={loadout ? isEquipped && isSaving : failure === null}
      isDisabled={isEquipped || !isOnline}
      onPress={handlePress}
    />
  );
};

const OwnershipGate = ({ weaponId, skin }: SkinChange) => {
  const ownership = useOwnership(weaponId).data;
  return ownership &&
    getSkinAvailability(ownership, weaponId, skin) === 'owned' ? (
    <OwnedSkinButton weaponId={weaponId} skin={skin} />
  ) : null;
};

/** Renders nothing, and requests no loadout, unless the skin is owned in that level and variant. */
export const EquipButton = ({ skinId, levelId, variantId }: EquippedSkin) => {
  const weaponId = useCatalogueTable('skins').data?.findRow(skinId)?.weaponId;
  return weaponId ? (
    <OwnershipGate weaponId={weaponId} skin={{ skinId, levelId, variantId }} />
  ) : null;
};
