import { PushedScreen } from '../../shared/PushedScreen';

export const SkinDetailScreen = () => <PushedScreen title="SkinDetail" />;
