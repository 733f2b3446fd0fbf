import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { MapHeader } from '../../../../components/MapHeader';
import { Tag } from '../../../../components/Tag';
import { useFormatter } from '../../../../i18n/format';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { useQueueName } from '../../../../modules/matches/hooks';
import {
  findPlayer,
  summarizeMatch,
} from '../../../../modules/matches/summary';
import type { Match, RatingChange } from '../../../../modules/matches/types';
import { useScope } from '../../../../services/account/context';
import {
  getRatingColor,
  joinDetails,
  useMatchLabels,
} from '../../../shared/matches/useMatchLabels';
import { ShareButton } from './ShareButton';

interface ScoreboardHeaderProps {
  match: Match | undefined;
  rating: RatingChange | undefined;
}

const formatNeutralScore = ({ teams }: Match) =>
  teams.length === 2 && teams.map(team => team.points).join('–');

export const ScoreboardHeader = ({ match, rating }: ScoreboardHeaderProps) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { accountId } = useScope();
  const { formatDuration } = useFormatter();
  const labels = useMatchLabels();
  const getQueueName = useQueueName();
  const map = useCatalogueTable('maps').data?.findRow(match?.mapId);

  if (!match) {
    return (
      <MapHeader
        imageUri={null}
        title={t('matches.scoreboard.title')}
        onBack={goBack}
      />
    );
  }

  const { title, score } = labels.describeResult(
    summarizeMatch(match, accountId),
  );
  const hasPlayed = findPlayer(match, accountId) !== undefined;
  const headline = hasPlayed
    ? [title, score]
    : [t('matches.scoreboard.title'), formatNeutralScore(match)];

  return (
    <MapHeader
      imageUri={map?.splashUrl ?? null}
      title={headline.filter(Boolean).join(' ')}
      subtitle={joinDetails(
        map?.name,
        getQueueName(match.queueId),
        match.durationMs !== null && formatDuration(match.durationMs),
        match.isSurrendered && t('matches.surrender'),
      )}
      tag={
        rating && (
          <Tag
            variant="solid"
            color={getRatingColor(rating.earned)}
            icon={rating.earned < 0 ? TrendingDown : TrendingUp}
            label={labels.formatRatingChange(rating.earned)}
          />
        )
      }
      actions={hasPlayed && <ShareButton match={match} rating={rating} />}
      onBack={goBack}
    />
  );
};
