import { TabScreen } from '../../shared/TabScreen';

export const PassScreen = () => <TabScreen title="Pass" />;
