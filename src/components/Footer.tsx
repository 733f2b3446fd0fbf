import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface FooterProps extends PropsWithChildren {
  bottomInset: number;
}

/** The actions at the bottom of a screen or a sheet. */
export const Footer = ({ bottomInset, children }: FooterProps) => (
  <View
    style={[
      styles.footer,
      { paddingBottom: Math.max(bottomInset + spacing.sm, spacing.md) },
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.sm,
  },
});
