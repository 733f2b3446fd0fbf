import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';

interface RailProps extends Omit<
  ScrollViewProps,
  'style' | 'contentContainerStyle'
> {
  ref?: Ref<ScrollView>;
}

/** A horizontal scroll view that extends through its parent's margins to the screen's edges. */
export const Rail = (props: RailProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...props}
    style={styles.rail}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin },
  content: { gap: spacing.sm, paddingHorizontal: spacing.margin },
});
