import { PushedScreen } from '../../shared/PushedScreen';

export const AgentsScreen = () => <PushedScreen title="Agents" />;
