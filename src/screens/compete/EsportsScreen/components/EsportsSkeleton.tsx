import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { spacing } from '../../../../theme';

export const EsportsSkeleton = () => (
  <>
    <Skeleton height={44} />
    <SkeletonGrid rowCount={1} columnCount={4} height={36} gap={spacing.sm} />
    <SkeletonGrid rowCount={4} height={124} gap={spacing.sm} />
  </>
);
