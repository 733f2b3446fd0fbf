import { PushedScreen } from '../../shared/PushedScreen';

export const RankScreen = () => <PushedScreen title="Rank" />;
