import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../../theme';

export const PickersSkeleton = () => (
  <>
    <Skeleton width={90} height={24} />
    <SkeletonGrid
      rowCount={1}
      columnCount={4}
      height={62}
      radius={radii.tile}
      gap={spacing.sm}
    />
    <Skeleton width={70} height={24} />
    <Skeleton height={MIN_TARGET_SIZE} />
  </>
);

export const SkinPageSkeleton = () => (
  <>
    <Skeleton height={280} radius={radii.hero} />
    <Skeleton width={90} height={22} />
    <Skeleton width="70%" height={40} />
    <PickersSkeleton />
  </>
);
