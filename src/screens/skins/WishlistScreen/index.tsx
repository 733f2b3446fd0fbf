import { PushedScreen } from '../../shared/PushedScreen';

export const WishlistScreen = () => <PushedScreen title="Wishlist" />;
