import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import {
  createThemedStyles,
  radii,
  spacing,
  type ThemeName,
  ThemeProvider,
  useTheme,
} from '../../../../theme';
import { ThemeThumbnail } from './ThemeThumbnail';

interface ThemeOptionProps {
  name: ThemeName;
  isSelected: boolean;
  onPress(): void;
}

export const ThemeOption = ({
  name,
  isSelected,
  onPress,
}: ThemeOptionProps) => {
  const { t } = useTranslation();
  const { accentName, language } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View>
        <ThemeProvider name={name} accent={accentName} language={language}>
          <ThemeThumbnail />
        </ThemeProvider>
        <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      </View>
      <View style={styles.caption}>
        {isSelected && <Icon icon={Check} size={14} color="accent" />}
        <Text
          variant="label"
          color={isSelected ? 'text' : 'text2'}
          align="center"
          style={styles.label}
        >
          {t(`settings.theme.${name}`)}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, gap: 6 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.accent },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
