import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Swords from 'lucide-react-native/icons/swords';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { type Tab, TabBar } from '../components/TabBar';
import type { TabName } from './types';

export const MainTabBar = ({ state, navigation }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const tabs: Tab<TabName>[] = [
    { key: 'Shop', label: t('common.tabs.shop'), icon: ShoppingBag },
    { key: 'Loadout', label: t('common.tabs.loadout'), icon: Crosshair },
    { key: 'Matches', label: t('common.tabs.matches'), icon: Swords },
    { key: 'Pass', label: t('common.tabs.pass'), icon: Ticket },
    { key: 'More', label: t('common.tabs.more'), icon: LayoutGrid },
  ];

  const selectTab = (name: string) => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  };

  return (
    <TabBar
      tabs={tabs}
      activeKey={state.routeNames[state.index] ?? 'Shop'}
      onSelect={selectTab}
    />
  );
};
