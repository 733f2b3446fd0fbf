import { PushedScreen } from '../../shared/PushedScreen';

export const HistoryScreen = () => <PushedScreen title="History" />;
