import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Glow } from '../../../../components/Glow';
import { Icon, type IconComponent } from '../../../../components/Icon';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useHasShortLines } from '../../../../components/useHasShortLines';
import { spacing } from '../../../../theme';

interface BrowseTileProps extends PropsWithChildren {
  title: string;
  /** Undefined without data, in which case a skeleton shows until `hasFailed`. */
  caption: string | undefined;
  hasFailed: boolean;
  /** Shown when there are no children. */
  placeholderIcon: IconComponent;
  glowColor: string;
  onPress(): void;
}

export const BrowseTile = ({
  title,
  caption,
  hasFailed,
  placeholderIcon,
  glowColor,
  onPress,
  children,
}: BrowseTileProps) => {
  const titleVariant = useHasShortLines() ? 'title' : 'h3';
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <View style={styles.art}>
          <Glow color={glowColor} strength={0.3} style={styles.glow} />
          {children || <Icon icon={placeholderIcon} size={40} color="text3" />}
        </View>
        <Text variant={titleVariant} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="text2">
            {caption}
          </Text>
        )}
        {caption === undefined && !hasFailed && (
          <Skeleton height={16} width="60%" />
        )}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: 14 },
  art: {
    height: 106,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    marginBottom: 6,
  },
  glow: { inset: -32 },
});
