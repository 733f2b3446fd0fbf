import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, getRarityColors, spacing, useTheme } from '../theme';
import { CardFrame, type CardFrameProps } from './CardFrame';
import { GradientFill } from './GradientFill';
import { ItemArt } from './ItemArt';
import { RarityTag } from './RarityTag';
import { Text } from './Text';

interface CardFaceProps extends CardFrameProps {
  imageUri: string | null;
  /** A row above the art: the rarity by default, null for none. */
  header?: ReactNode;
  title?: string;
  /** A row below the title. */
  footer?: ReactNode;
  /** Tightens the spacing and the title for a short card. */
  isCompact?: boolean;
}

/** A revealed offer or an equipped weapon. The art takes the height that the text leaves. */
export const CardFace = ({
  rarity,
  imageUri,
  header = <RarityTag rarity={rarity} variant="plain" />,
  title,
  footer,
  isCompact,
  ...frameProps
}: CardFaceProps) => {
  const theme = useTheme();
  const { glow } = getRarityColors(theme, rarity);
  return (
    <CardFrame rarity={rarity} {...frameProps}>
      <GradientFill
        direction="vertical"
        colors={[
          applyAlpha(glow, theme.isDark ? 0.26 : 0.22),
          applyAlpha(glow, 0),
        ]}
        locations={[0, 0.75]}
      />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {header && <View style={[styles.row, styles.header]}>{header}</View>}
        <ItemArt
          uri={imageUri}
          rarity={rarity}
          isTilted
          style={[styles.art, isCompact && styles.compactArt]}
        />
        {title !== undefined && (
          <Text variant={isCompact ? 'labelSmall' : 'label'} numberOfLines={2}>
            {title}
          </Text>
        )}
        {footer && <View style={[styles.row, styles.footer]}>{footer}</View>}
      </View>
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: 11,
  },
  compactContent: { gap: 0, paddingHorizontal: 11, paddingVertical: 7 },
  row: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  header: { zIndex: 1 },
  footer: { flexWrap: 'wrap' },
  art: { flexGrow: 1, minHeight: 48, marginHorizontal: -6 },
  compactArt: { minHeight: 32, marginTop: -spacing.xs },
});
