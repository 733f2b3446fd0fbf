import { PushedScreen } from '../../shared/PushedScreen';

export const PlayerSummaryScreen = () => <PushedScreen title="PlayerSummary" />;
