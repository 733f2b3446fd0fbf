import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill } from '../../../../components/GradientFill';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import {
  type AccentName,
  accents,
  createThemedStyles,
  MIN_TARGET_SIZE,
  radii,
} from '../../../../theme';

interface AccentSwatchProps {
  name: AccentName;
  isSelected: boolean;
  onPress(): void;
}

export const AccentSwatch = ({
  name,
  isSelected,
  onPress,
}: AccentSwatchProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { from, to, onAccent } = accents[name];

  return (
    <Touchable
      role="radio"
      aria-label={t(`settings.accent.${name}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {isSelected && <View style={styles.ring} />}
      <View style={styles.swatch}>
        <GradientFill direction="horizontal" colors={[from, to]} />
        {isSelected && <Icon icon={Check} tint={onAccent} />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 4 },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
