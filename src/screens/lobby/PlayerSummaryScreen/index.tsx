import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { useLobby } from '../../../modules/lobby/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { PushedScreen } from '../../shared/PushedScreen';
import { NoLobbyCard } from '../components/NoLobbyCard';
import { PlayerSummary } from './components/PlayerSummary';

export const PlayerSummaryScreen = ({
  route,
}: ScreenProps<'PlayerSummary'>) => {
  const { t } = useTranslation();
  const poll = useLobby();

  return (
    <PushedScreen title={t('lobby.summary.title')}>
      <ResourceView
        resource={poll}
        skeleton={<SkeletonGrid rowCount={3} height={148} />}
      >
        {lobby => {
          const player = lobby?.players.find(
            ({ puuid }) => puuid === route.params.puuid,
          );
          return lobby && player ? (
            <PlayerSummary lobby={lobby} lobbyPlayer={player} />
          ) : (
            <NoLobbyCard />
          );
        }}
      </ResourceView>
    </PushedScreen>
  );
};
