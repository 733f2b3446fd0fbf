import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { radii } from '../../../../theme';

export const ShopSkeleton = ({ cardHeight }: { cardHeight: number }) => (
  <>
    <Skeleton width={96} height={14} />
    <Skeleton width={168} height={40} radius={radii.control} />
    <SkeletonGrid rowCount={2} columnCount={2} height={cardHeight} />
    <Skeleton height={54} radius={radii.pill} />
    <Skeleton width={120} height={26} />
    <SkeletonGrid
      rowCount={1}
      columnCount={2}
      height={58}
      radius={radii.tile}
    />
  </>
);
