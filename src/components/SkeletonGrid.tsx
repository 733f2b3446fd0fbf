import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Skeleton } from './Skeleton';

interface SkeletonGridProps {
  rowCount: number;
  columnCount?: number;
  /** The height of one cell. */
  height: number;
  radius?: number;
  gap?: number;
}

/** The placeholder for a list or a grid of equal cells. */
export const SkeletonGrid = ({
  rowCount,
  columnCount = 1,
  height,
  radius,
  gap = spacing.gutter,
}: SkeletonGridProps) => (
  <View style={{ gap }}>
    {Array.from({ length: rowCount }, (_row, rowIndex) => (
      <View key={rowIndex} style={[styles.row, { gap }]}>
        {Array.from({ length: columnCount }, (_column, columnIndex) => (
          <Skeleton
            key={columnIndex}
            height={height}
            radius={radius}
            style={styles.cell}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
