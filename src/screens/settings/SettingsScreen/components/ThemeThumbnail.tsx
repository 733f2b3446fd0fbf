import { View } from 'react-native';
import { AccentFill } from '../../../../components/AccentFill';
import { Glow } from '../../../../components/Glow';
import { GradientFill } from '../../../../components/GradientFill';
import {
  applyAlpha,
  createThemedStyles,
  getRarityColors,
  radii,
  useTheme,
} from '../../../../theme';

const CARD_RARITIES = ['exclusive', 'premium'] as const;

/** A miniature of the shop in the current theme. */
export const ThemeThumbnail = () => {
  const theme = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <Glow {...theme.pageGlow} style={styles.glow} />
      <View style={styles.cards}>
        {CARD_RARITIES.map(rarity => {
          const { fill } = getRarityColors(theme, rarity);
          return (
            <View key={rarity} style={[styles.card, { borderColor: fill }]}>
              <GradientFill
                direction="vertical"
                colors={[applyAlpha(fill, 0.5), applyAlpha(fill, 0.12)]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.button}>
        <AccentFill />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    gap: 6,
    padding: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.bg,
    overflow: 'hidden',
  },
  glow: { top: -70, left: -70, width: 180, height: 150 },
  cards: { flexDirection: 'row', gap: 6 },
  card: {
    flex: 1,
    height: 36,
    borderRadius: 9,
    borderWidth: 1,
    overflow: 'hidden',
  },
  button: { height: 14 },
}));
