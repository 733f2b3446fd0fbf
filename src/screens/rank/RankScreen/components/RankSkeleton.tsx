import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { radii } from '../../../../theme';

export const RankSkeleton = () => (
  <>
    <Skeleton
      width={128}
      height={128}
      radius={radii.pill}
      style={styles.centered}
    />
    <Skeleton width={170} height={56} style={styles.centered} />
    <Skeleton height={36} />
    <SkeletonGrid rowCount={2} height={200} />
  </>
);

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
