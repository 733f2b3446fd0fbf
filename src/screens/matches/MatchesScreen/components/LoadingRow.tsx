import { memo } from 'react';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGroup } from '../../../../components/SkeletonGroup';
import { MATCH_ROW_HEIGHT } from '../../../shared/matches/MatchRowFrame';

export const LoadingRow = memo(() => (
  <SkeletonGroup>
    <Skeleton height={MATCH_ROW_HEIGHT} />
  </SkeletonGroup>
));
