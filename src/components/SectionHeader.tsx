import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type ColorToken } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorToken;
  caption?: string;
  captionIcon?: IconComponent;
  /** Shown at the right, such as a `TextButton` or a live countdown. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeader = ({
  title,
  color,
  caption,
  captionIcon,
  trailing,
  style,
}: SectionHeaderProps) => (
  <View style={[styles.header, style]}>
    <Text role="heading" variant="h3" color={color} style={styles.text}>
      {title}
    </Text>
    {caption !== undefined && (
      <View style={styles.caption}>
        {captionIcon && <Icon icon={captionIcon} size={14} color="text2" />}
        <Text variant="caption" color="text2" style={styles.text}>
          {caption}
        </Text>
      </View>
    )}
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gutter,
  },
  caption: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
