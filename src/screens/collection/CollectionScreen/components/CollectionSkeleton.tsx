import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { spacing } from '../../../../theme';
import { ItemGridSkeleton } from '../../../shared/itemGrid/ItemGrid';

export const CollectionSkeleton = () => (
  <>
    <Skeleton width={110} height={16} style={styles.centered} />
    <Skeleton width={180} height={54} style={styles.centered} />
    <Skeleton height={8} />
    <Skeleton width={240} height={20} style={styles.centered} />
    <SkeletonGrid rowCount={1} columnCount={4} height={36} gap={spacing.sm} />
    <ItemGridSkeleton />
  </>
);

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
