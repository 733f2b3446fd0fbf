import { PushedScreen } from '../../shared/PushedScreen';

export const PlayerCardsScreen = () => <PushedScreen title="PlayerCards" />;
