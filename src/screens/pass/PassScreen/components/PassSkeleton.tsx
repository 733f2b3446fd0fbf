import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { radii, spacing } from '../../../../theme';

export const PassSkeleton = () => (
  <>
    <Skeleton height={164} radius={radii.hero} />
    <Skeleton height={24} width={110} />
    <SkeletonGrid
      rowCount={1}
      columnCount={3}
      height={132}
      radius={radii.tile}
      gap={spacing.sm}
    />
  </>
);
