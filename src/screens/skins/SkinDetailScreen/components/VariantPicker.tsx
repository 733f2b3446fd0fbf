import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Picture } from '../../../../components/Picture';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SelectionMark } from '../../../../components/SelectionMark';
import { Touchable } from '../../../../components/Touchable';
import type { SkinDetail } from '../../../../modules/catalogue/types';
import { getVariantLabel } from '../../../../modules/skins/names';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import type { PickerProps } from '../types';

export const VariantPicker = ({
  variants,
  lockedIds,
  selectedIndex,
  onSelect,
}: PickerProps & Pick<SkinDetail, 'variants'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = variants.map((variant, index) => ({
    ...variant,
    label: index === 0 ? t('skins.original') : getVariantLabel(variant.name),
    isLocked: lockedIds.includes(variant.id),
  }));

  return (
    <View style={styles.picker}>
      <SectionHeader
        title={t('skins.variant')}
        caption={options[selectedIndex]?.label}
      />
      <View
        role="radiogroup"
        aria-label={t('skins.variant')}
        style={styles.row}
      >
        {options.map(({ id, label, imageUrl, isLocked }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={isLocked ? t('skins.lockedOption', { label }) : label}
            onPress={() => onSelect(index)}
            style={styles.option}
          >
            <Picture uri={imageUrl} style={styles.picture} />
            {isLocked && <Icon icon={Lock} size={12} color="text2" />}
            {index === selectedIndex && <SelectionMark corner="bottom" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    maxWidth: 120,
    height: 62,
    padding: 9,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  picture: {
    position: 'absolute',
    top: 10,
    bottom: 10,
    left: spacing.xs,
    right: spacing.xs,
    transform: [{ rotate: '-16deg' }],
  },
}));
