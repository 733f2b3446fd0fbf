import { TabScreen } from '../../shared/TabScreen';

export const MatchesScreen = () => <TabScreen title="Matches" />;
