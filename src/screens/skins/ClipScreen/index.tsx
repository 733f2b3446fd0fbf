import { PushedScreen } from '../../shared/PushedScreen';

export const ClipScreen = () => <PushedScreen title="Clip" />;
