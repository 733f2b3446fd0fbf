import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { LoadoutScreen } from '../screens/loadout/LoadoutScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { PassScreen } from '../screens/pass/PassScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { useServices } from '../services/context';
import { getLastTabStore } from '../store/lastTab.store';
import { MainTabBar } from './MainTabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

const renderScreenLayout = ({ children }: PropsWithChildren) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);

export const TabNavigator = () => {
  const lastTabStore = getLastTabStore(useServices());

  return (
    <Tabs.Navigator
      initialRouteName={lastTabStore.getState()}
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => lastTabStore.setState(route.name),
      })}
    >
      <Tabs.Screen name="Shop" getComponent={() => ShopScreen} />
      <Tabs.Screen name="Loadout" getComponent={() => LoadoutScreen} />
      <Tabs.Screen name="Matches" getComponent={() => MatchesScreen} />
      <Tabs.Screen name="Pass" getComponent={() => PassScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
};
