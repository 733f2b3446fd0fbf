import { PushedScreen } from '../../shared/PushedScreen';

export const LeaderboardScreen = () => <PushedScreen title="Leaderboard" />;
