import { PushedScreen } from '../../shared/PushedScreen';

export const LiveLobbyScreen = () => <PushedScreen title="LiveLobby" />;
