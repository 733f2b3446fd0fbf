import { PushedScreen } from '../../shared/PushedScreen';

export const AgentDetailScreen = () => <PushedScreen title="AgentDetail" />;
