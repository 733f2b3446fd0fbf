import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, fixedColors, radii, spacing, useTheme } from '../theme';
import { Glow } from './Glow';
import { GradientFill } from './GradientFill';
import { OverArt } from './OverArt';
import { Picture } from './Picture';
import { Rings } from './Rings';

interface HeroCardProps extends PropsWithChildren {
  imageUri?: string | null;
  /** Shown in the rings instead of `imageUri`. */
  art?: ReactNode;
  /** Spans the card's width, below the text and the art. */
  footer?: ReactNode;
}

const RING_DIAMETERS = [120, 158, 200];

export const HeroCard = ({
  imageUri = null,
  art,
  footer,
  children,
}: HeroCardProps) => {
  const { accent, colors } = useTheme();
  return (
    <OverArt>
      <View style={styles.card}>
        <GradientFill
          direction="horizontal"
          colors={[accent.textOnLight, colors.heroEnd]}
        />
        <View style={styles.rim} />
        <View style={styles.row}>
          <View style={styles.content}>{children}</View>
          <View style={styles.art}>
            <Glow color={accent.glow} strength={0.45} style={styles.glow} />
            <Rings
              diameters={RING_DIAMETERS}
              color={colors.white}
              strength={0.2}
            />
            {art ?? <Picture uri={imageUri} style={StyleSheet.absoluteFill} />}
          </View>
        </View>
        {footer}
      </View>
    </OverArt>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 148,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: radii.hero,
    backgroundColor: fixedColors.heroEnd,
    overflow: 'hidden',
  },
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: applyAlpha(fixedColors.white, 0.14),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, gap: 2, zIndex: 1 },
  art: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: { inset: -56 },
});
