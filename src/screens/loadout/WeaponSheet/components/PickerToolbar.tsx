import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { SearchField } from '../../../../components/SearchField';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Segmented } from '../../../../components/Segmented';
import { TextButton } from '../../../../components/TextButton';
import type { GunSlot } from '../../../../modules/loadout/types';
import { styles } from '../styles';

interface PickerToolbarProps {
  slot: GunSlot;
  canChangeSlot: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  onChangeSlot(slot: GunSlot): void;
  onChangeQuery(query: string | null): void;
}

const SLOTS: readonly GunSlot[] = ['charm', 'skin'];

export const PickerToolbar = ({
  slot,
  canChangeSlot,
  query,
  onChangeSlot,
  onChangeQuery,
}: PickerToolbarProps) => {
  const { t } = useTranslation();
  const searchLabel = t(`loadout.picker.${slot}.search`);
  const getSlotLabel = (value: GunSlot) => t(`loadout.picker.${value}.segment`);

  if (query !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.fill}>
          <SearchField
            autoFocus
            label={searchLabel}
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <TextButton
          label={t('common.cancel')}
          onPress={() => onChangeQuery(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {canChangeSlot ? (
          <Segmented
            label={t('loadout.picker.slot')}
            options={SLOTS.map(value => ({
              value,
              label: getSlotLabel(value),
            }))}
            value={slot}
            onChange={onChangeSlot}
          />
        ) : (
          <SectionHeader title={getSlotLabel(slot)} />
        )}
      </View>
      <IconButton
        icon={Search}
        label={searchLabel}
        onPress={() => onChangeQuery('')}
      />
    </View>
  );
};
