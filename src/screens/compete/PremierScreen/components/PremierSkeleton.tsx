import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { radii, spacing } from '../../../../theme';

export const PremierSkeleton = () => (
  <>
    <Skeleton height={148} radius={radii.hero} />
    <Skeleton height={108} />
    <SkeletonGrid
      rowCount={3}
      columnCount={2}
      height={56}
      radius={radii.tile}
      gap={spacing.sm}
    />
    <SkeletonGrid rowCount={3} height={72} gap={spacing.sm} />
  </>
);
