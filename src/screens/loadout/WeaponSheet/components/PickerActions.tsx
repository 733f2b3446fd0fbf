import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { Gun, GunSlot } from '../../../../modules/loadout/types';
import { useLoadoutActions } from '../../hooks/useLoadoutActions';
import { styles } from '../styles';

interface PickerActionsProps {
  gun: Gun;
  slot: GunSlot;
  onDone(): void;
}

export const PickerActions = ({ gun, slot, onDone }: PickerActionsProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { applyChange } = useLoadoutActions();
  const removeCharm = () =>
    applyChange({ guns: [{ weaponId: gun.weaponId, charm: null }] });

  return (
    <View style={styles.row}>
      {slot === 'charm' && (
        <Button
          variant="glass"
          label={t('loadout.picker.noCharm')}
          isDisabled={!isOnline || !gun.charm}
          onPress={removeCharm}
          style={styles.shrink}
        />
      )}
      <Button
        label={t('common.done')}
        onPress={onDone}
        style={styles.doneButton}
      />
    </View>
  );
};
