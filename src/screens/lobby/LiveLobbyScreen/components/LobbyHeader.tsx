import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { MapHeader } from '../../../../components/MapHeader';
import { Tag } from '../../../../components/Tag';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import type { Lobby } from '../../../../modules/lobby/types';
import { useQueueName } from '../../../../modules/matches/hooks';
import { joinDetails } from '../../../shared/matches/useMatchLabels';

export const LobbyHeader = ({ lobby }: { lobby: Lobby }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useCatalogueTable('maps').data?.findRow(lobby.mapId);
  const getQueueName = useQueueName();

  return (
    <MapHeader
      imageUri={map?.splashUrl ?? null}
      title={t('lobby.title')}
      subtitle={joinDetails(map?.name, getQueueName(lobby.queueId))}
      tag={
        <Tag
          variant="solid"
          color={lobby.phase === 'inGame' ? 'win' : 'warning'}
          icon={Radio}
          label={t(`lobby.phases.${lobby.phase}`)}
        />
      }
      onBack={navigation.goBack}
    />
  );
};
