import { useConfirmedLobby } from '../../modules/lobby/hooks';
import { LiveBannerButton } from './LiveBannerButton';

export const LiveBanner = () => {
  const lobby = useConfirmedLobby();
  return lobby && <LiveBannerButton phase={lobby.phase} mapId={lobby.mapId} />;
};
