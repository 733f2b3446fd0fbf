import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyAlpha, radii, spacing, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { OverArt } from './OverArt';
import { Picture } from './Picture';
import { PushedHeader } from './PushedHeader';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface MapHeaderProps {
  imageUri: string | null;
  title: string;
  subtitle?: string;
  /** Shown beside the subtitle. */
  tag?: ReactNode;
  onBack(): void;
  actions?: ReactNode;
}

// The scrim keeps the status bar and the title legible on a bright map.
const SCRIM_OPACITIES = [0.5, 0.15, 0.66, 1];
const SCRIM_LOCATIONS = [0, 0.3, 0.62, 0.95];

/** Extends under the status bar: render it above the scrolling content of an `isEdgeToEdge` screen. */
export const MapHeader = ({
  imageUri,
  title,
  subtitle,
  tag,
  onBack,
  actions,
}: MapHeaderProps) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const scrimColor = isDark ? colors.bg : colors.ink;

  return (
    <OverArt>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          !isDark && styles.rounded,
          { paddingTop: insets.top, backgroundColor: scrimColor },
        ]}
      >
        <Picture
          uri={imageUri}
          resizeMode="cover"
          placeholderIcon={null}
          style={StyleSheet.absoluteFill}
        />
        <GradientFill
          direction="vertical"
          colors={SCRIM_OPACITIES.map(alpha => applyAlpha(scrimColor, alpha))}
          locations={SCRIM_LOCATIONS}
        />
        <PushedHeader onBack={onBack} actions={actions} />
        <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
          <Text
            role="heading"
            aria-level={1}
            variant={isNarrow ? 'h1' : 'display'}
          >
            {title}
          </Text>
          <View style={styles.details}>
            <Text variant="label" color="text2" style={styles.subtitle}>
              {subtitle}
            </Text>
            {tag}
          </View>
        </View>
      </View>
    </OverArt>
  );
};

const styles = StyleSheet.create({
  rounded: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
  },
  summary: {
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  narrowSummary: { paddingTop: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flex: 1 },
});
