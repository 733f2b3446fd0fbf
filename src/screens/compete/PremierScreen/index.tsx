import { PushedScreen } from '../../shared/PushedScreen';

export const PremierScreen = () => <PushedScreen title="Premier" />;
