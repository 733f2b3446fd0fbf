import EyeOff from 'lucide-react-native/icons/eye-off';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../../components/ResourceView';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { StateCard } from '../../../../components/StateCard';
import type { Resource } from '../../../../hooks/types';
import { RECENT_MATCH_COUNT } from '../../../../modules/lobby/queries';
import type { NamedPlayer } from '../../../../modules/lobby/types';
import type { HistoryEntry } from '../../../../modules/matches/types';
import { MATCH_ROW_HEIGHT } from '../../../shared/matches/MatchRowFrame';
import { RecentMatchRow } from './RecentMatchRow';

interface RecentMatchesProps {
  player: NamedPlayer;
  matches: Resource<HistoryEntry[]>;
}

export const RecentMatches = ({ player, matches }: RecentMatchesProps) => {
  const { t } = useTranslation();
  const emptyReason = player.isHidden ? 'private' : 'noMatches';

  return (
    <>
      <SectionHeader title={t('lobby.summary.matches')} />
      <ResourceView
        resource={matches}
        skeleton={
          <SkeletonGrid
            rowCount={RECENT_MATCH_COUNT}
            height={MATCH_ROW_HEIGHT}
          />
        }
        empty={
          <StateCard
            icon={player.isHidden ? EyeOff : Swords}
            title={t(`lobby.summary.${emptyReason}.title`)}
            message={t(`lobby.summary.${emptyReason}.message`)}
          />
        }
        hidesNotice
      >
        {entries =>
          entries.map(({ id }) => (
            <RecentMatchRow key={id} matchId={id} puuid={player.puuid} />
          ))
        }
      </ResourceView>
    </>
  );
};
