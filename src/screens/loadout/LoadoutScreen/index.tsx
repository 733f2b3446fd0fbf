import { TabScreen } from '../../shared/TabScreen';

export const LoadoutScreen = () => <TabScreen title="Loadout" />;
