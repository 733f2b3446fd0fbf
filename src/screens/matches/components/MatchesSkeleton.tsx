import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../theme';
import { MATCH_ROW_HEIGHT } from '../../shared/matches/MatchRowFrame';

export const MatchesSkeleton = () => (
  <>
    <View style={styles.stats}>
      <Skeleton width={108} height={108} radius={radii.pill} />
      <View style={styles.figures}>
        <SkeletonGrid
          rowCount={1}
          columnCount={2}
          height={48}
          radius={radii.control}
        />
        <Skeleton height={22} />
      </View>
    </View>
    <Skeleton height={MIN_TARGET_SIZE} />
    <SkeletonGrid rowCount={1} columnCount={3} height={36} />
    <Skeleton width={96} height={26} />
    <SkeletonGrid rowCount={5} height={MATCH_ROW_HEIGHT} gap={spacing.sm} />
  </>
);

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  figures: { flex: 1, gap: spacing.gutter },
});
