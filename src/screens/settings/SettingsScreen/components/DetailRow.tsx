import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { type ColorToken, spacing } from '../../../../theme';

interface DetailRowProps extends PropsWithChildren {
  icon: IconComponent;
  iconColor?: ColorToken;
  title: string;
  description: string;
  trailing?: ReactNode;
}

/** A row of a `RowGroup`. `children` take its full width, below the text. */
export const DetailRow = ({
  icon,
  iconColor = 'accent',
  title,
  description,
  trailing,
  children,
}: DetailRowProps) => (
  <View style={styles.row}>
    <View style={styles.summary}>
      <Icon icon={icon} color={iconColor} />
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="bodySmall" color="text2">
          {description}
        </Text>
      </View>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.gutter, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  text: { flex: 1 },
});
