import { PushedScreen } from '../../shared/PushedScreen';

export const CollectionScreen = () => <PushedScreen title="Collection" />;
