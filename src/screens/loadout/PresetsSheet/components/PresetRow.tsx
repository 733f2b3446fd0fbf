import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Picture } from '../../../../components/Picture';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useFormatter } from '../../../../i18n/format';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { useIsSaving } from '../../../../modules/loadout/hooks';
import type { Preset } from '../../../../modules/presets/types';
import { useStyles } from '../styles';

export interface PresetActions {
  onApply(preset: Preset): void;
  onEdit(preset: Preset): void;
}

interface PresetRowProps extends PresetActions {
  preset: Preset;
  isEquipped: boolean;
}

export const PresetRow = ({
  preset,
  isEquipped,
  onApply,
  onEdit,
}: PresetRowProps) => {
  const { name, loadout, createdAt } = preset;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const isSaving = useIsSaving();
  const card = useCatalogueTable('cards').data?.findRow(loadout.cardId);

  return (
    <View style={styles.row}>
      {!isNarrow && (
        <Picture
          uri={card?.imageUrl ?? null}
          resizeMode="cover"
          placeholderIcon={Layers}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.rowText}>
        <Text variant="title">{name}</Text>
        <Text variant="caption" color={isEquipped ? 'win' : 'text2'}>
          {isEquipped ? t('loadout.equipped') : formatDate(createdAt)}
        </Text>
      </View>
      <Button
        variant="glass"
        isCompact
        label={t('loadout.presets.apply')}
        aria-label={t('loadout.presets.applyNamed', { name })}
        isLoading={isEquipped && isSaving}
        isDisabled={!isOnline}
        onPress={() => onApply(preset)}
      />
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        color="text2"
        label={t('loadout.presets.manageNamed', { name })}
        onPress={() => onEdit(preset)}
        style={styles.menuButton}
      />
    </View>
  );
};
