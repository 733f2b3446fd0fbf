import { useRoute } from '@react-navigation/native';
import { useConfirmedLobby } from '../../modules/lobby/hooks';
import { LiveBannerButton } from './LiveBannerButton';

export const LiveBanner = () => {
  const lobby = useConfirmedLobby();
  // Every other tab has a gradient button or hero of its own.
  const isProminent = useRoute().name === 'Matches';
  return (
    lobby && (
      <LiveBannerButton
        phase={lobby.phase}
        mapId={lobby.mapId}
        isProminent={isProminent}
      />
    )
  );
};
