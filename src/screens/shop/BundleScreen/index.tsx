import { PushedScreen } from '../../shared/PushedScreen';

export const BundleScreen = () => <PushedScreen title="Bundle" />;
