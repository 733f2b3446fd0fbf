import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { useLobby } from '../../../modules/lobby/hooks';
import { PushedScreen } from '../../shared/PushedScreen';
import { NoLobbyCard } from '../components/NoLobbyCard';
import { LobbyHeader } from './components/LobbyHeader';
import { Roster } from './components/Roster';

export const LiveLobbyScreen = () => {
  const { t } = useTranslation();
  const poll = useLobby();

  return poll.data ? (
    <Screen isEdgeToEdge>
      <LobbyHeader lobby={poll.data} />
      <Roster lobby={poll.data} poll={poll} />
    </Screen>
  ) : (
    <PushedScreen title={t('lobby.title')}>
      <ResourceView
        resource={poll}
        skeleton={<SkeletonGrid rowCount={2} height={272} />}
      >
        {() => <NoLobbyCard />}
      </ResourceView>
    </PushedScreen>
  );
};
