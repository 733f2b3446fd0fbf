import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { BANNER_HEIGHT } from '../../components/Banner';
import { WEAPON_CARD_HEIGHT } from '../styles';

export const LoadoutSkeleton = () => (
  <>
    <Skeleton height={BANNER_HEIGHT} />
    <Skeleton height={26} width={104} />
    <SkeletonGrid rowCount={4} columnCount={2} height={WEAPON_CARD_HEIGHT} />
  </>
);
