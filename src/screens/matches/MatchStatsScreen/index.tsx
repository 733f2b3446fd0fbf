import { PushedScreen } from '../../shared/PushedScreen';

export const MatchStatsScreen = () => <PushedScreen title="MatchStats" />;
