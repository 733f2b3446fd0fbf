import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import {
  type ColorToken,
  createThemedStyles,
  radii,
  spacing,
} from '../../../../theme';

interface ValueLineProps {
  label: string;
  value: string;
  color?: ColorToken;
}

export const ValueList = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {children}
    </View>
  );
};

export const ValueLine = ({ label, value, color }: ValueLineProps) => {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.line}>
      <Text variant="bodySmall" color="text2">
        {label}
      </Text>
      <Text variant="label" color={color} isTabular>
        {value}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gutter,
  },
}));
