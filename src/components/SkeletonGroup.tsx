import { createContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { spacing } from '../theme';

const SWEEP_DURATION_MS = 1200;
/** Stored data arrives sooner, so most skeletons never mount their gradients and animated styles. */
const SWEEP_DELAY_MS = 400;

/** The sweep's progress, from 0 to 1; null until it starts. */
export const SweepContext = createContext<SharedValue<number> | null>(null);

/** Announces loading once, and drives every `Skeleton` inside it from one animation. */
export const SkeletonGroup = ({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) => {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const [isSweeping, setIsSweeping] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSweeping(true);
      progress.set(
        withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1),
      );
    }, SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style]}
    >
      <SweepContext value={isSweeping ? progress : null}>
        {children}
      </SweepContext>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.gutter },
});
