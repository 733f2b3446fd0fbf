import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Segmented } from '../../../../components/Segmented';
import type { SkinDetail } from '../../../../modules/catalogue/types';
import { getUpgradeKind } from '../../../../modules/skins/upgrades';
import type { PickerProps } from '../types';

export const LevelPicker = ({
  levels,
  lockedIds,
  selectedIndex,
  onSelect,
}: PickerProps & Pick<SkinDetail, 'levels'>) => {
  const { t } = useTranslation();
  const upgradeKind = getUpgradeKind(
    levels[selectedIndex]?.upgrade,
    selectedIndex,
  );
  const options = levels.map((level, index) => {
    const isLocked = lockedIds.includes(level.id);
    const label = t('common.level', { level: index + 1 });
    return {
      value: index,
      label: String(index + 1),
      icon: isLocked ? Lock : undefined,
      accessibilityLabel: isLocked ? t('skins.lockedOption', { label }) : label,
    };
  });

  return (
    <View style={styles.picker}>
      <SectionHeader
        title={t('skins.level')}
        caption={t(`skins.upgrades.${upgradeKind}`)}
      />
      <Segmented
        label={t('skins.level')}
        options={options}
        value={selectedIndex}
        onChange={onSelect}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 6 },
});
