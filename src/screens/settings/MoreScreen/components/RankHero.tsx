import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../../components/describeFailure';
import { HeroCard } from '../../../../components/HeroCard';
import { Icon } from '../../../../components/Icon';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGroup } from '../../../../components/SkeletonGroup';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { Resource } from '../../../../hooks/types';
import { useTier } from '../../../../modules/rank/hooks';
import { UNRANKED_TIER } from '../../../../modules/rank/tiers';
import type { RankInfo } from '../../../../modules/rank/types';
import { styles } from '../styles';
import { RankSummary } from './RankSummary';

export const RankHero = ({ rank }: { rank: Resource<RankInfo> }) => {
  const { data, failure } = rank;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badgeUrl } = useTier(data?.tier ?? UNRANKED_TIER);

  return (
    <Touchable onPress={() => navigation.navigate('Rank')}>
      <HeroCard
        imageUri={badgeUrl}
        art={
          data && badgeUrl ? null : (
            <Icon icon={Shield} size={40} color="text2" />
          )
        }
      >
        <Text variant="bodySmall">{t('settings.more.yourRank')}</Text>
        {data && <RankSummary tier={data.tier} rr={data.rr} />}
        {!data && failure && (
          <Text variant="h3">{describeFailure(failure, t).title}</Text>
        )}
        {!data && !failure && (
          <SkeletonGroup style={styles.rankSkeleton}>
            <Skeleton height={36} width="80%" />
            <Skeleton height={8} />
          </SkeletonGroup>
        )}
      </HeroCard>
    </Touchable>
  );
};
