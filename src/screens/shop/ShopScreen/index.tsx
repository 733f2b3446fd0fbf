import { TabScreen } from '../../shared/TabScreen';

export const ShopScreen = () => <TabScreen title="Shop" />;
