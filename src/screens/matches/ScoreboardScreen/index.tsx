import { PushedScreen } from '../../shared/PushedScreen';

export const ScoreboardScreen = () => <PushedScreen title="Scoreboard" />;
