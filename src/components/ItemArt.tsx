import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rarity } from '../config/rarities';
import { getRarityColors, useTheme } from '../theme';
import { Glow } from './Glow';
import { Picture } from './Picture';

interface ItemArtProps {
  uri: string | null;
  rarity?: Rarity | null;
  /** For weapons. */
  isTilted?: boolean;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** An item's picture on a glow of its rarity color. */
export const ItemArt = ({
  uri,
  rarity = null,
  isTilted,
  style,
}: ItemArtProps) => {
  const theme = useTheme();
  return (
    <View style={[styles.art, style]}>
      <Glow
        color={getRarityColors(theme, rarity).glow}
        strength={theme.isDark ? 0.52 : 0.4}
        style={styles.glow}
      />
      <Picture
        uri={uri}
        style={
          isTilted && uri !== null ? styles.tilted : StyleSheet.absoluteFill
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  art: { pointerEvents: 'none' },
  glow: { top: '-28%', bottom: '-28%', left: '-10%', right: '-10%' },
  tilted: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    left: 0,
    right: 0,
    transform: [{ rotate: '-16deg' }],
  },
});
