import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rarity } from '../config/rarities';
import { applyAlpha, getRarityColors, radii, useTheme } from '../theme';

export interface CardFrameProps {
  rarity: Rarity | null;
  /** A wishlist hit: a thicker border and a halo. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The rarity border that both sides of an offer card share. It grows to fill its parent. */
export const CardFrame = ({
  rarity,
  isHighlighted,
  style,
  children,
}: PropsWithChildren<CardFrameProps>) => {
  const theme = useTheme();
  const { fill } = getRarityColors(theme, rarity);
  const borderColor =
    theme.isDark && !isHighlighted ? applyAlpha(fill, 0.65) : fill;

  return (
    <View
      style={[
        styles.frame,
        isHighlighted && { boxShadow: `0 0 18px ${applyAlpha(fill, 0.6)}` },
        style,
      ]}
    >
      <View style={[styles.content, { backgroundColor: theme.colors.surface }]}>
        {children}
      </View>
      <View
        style={[
          styles.border,
          isHighlighted && styles.highlightedBorder,
          { borderColor },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: radii.card },
  content: { flexGrow: 1, borderRadius: radii.card, overflow: 'hidden' },
  // An overlay, so that the border's width does not move the content.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
  highlightedBorder: { borderWidth: 2.5 },
});
