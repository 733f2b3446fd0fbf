import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGroup } from '../../../../components/SkeletonGroup';
import { useRecoveryAction } from '../../../../components/useRecoveryAction';
import { usePlayerMatch } from '../../../../modules/lobby/playerHooks';
import { MatchRow } from '../../../shared/matches/MatchRow';
import { MATCH_ROW_HEIGHT } from '../../../shared/matches/MatchRowFrame';

interface RecentMatchRowProps {
  matchId: string;
  puuid: string;
}

/** Opens no scoreboard, whose name lookup could reveal a hidden player who queues with this one. */
export const RecentMatchRow = ({ matchId, puuid }: RecentMatchRowProps) => {
  const { t } = useTranslation();
  const { data: summary, failure, reload } = usePlayerMatch(matchId, puuid);
  const recoveryAction = useRecoveryAction(failure, reload);

  if (summary) {
    return <MatchRow summary={summary} />;
  }
  return failure ? (
    <Notice
      icon={CloudAlert}
      message={t('matches.notLoaded')}
      action={recoveryAction}
    />
  ) : (
    <SkeletonGroup>
      <Skeleton height={MATCH_ROW_HEIGHT} />
    </SkeletonGroup>
  );
};
