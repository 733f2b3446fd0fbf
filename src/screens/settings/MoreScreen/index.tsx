import { TabScreen } from '../../shared/TabScreen';

export const MoreScreen = () => <TabScreen title="More" />;
