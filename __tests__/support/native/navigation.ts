import { act, screen, within } from '@testing-library/react-native';
import { TabNavigator } from '../../../src/navigation/TabNavigator';
import { advanceUntil } from './virtualTime';

const TAB_NAMES = ['Shop', 'Loadout', 'Matches', 'Pass', 'More'];

/** Navigates by route, since a fault may hide the button that leads to a screen. */
export const createNavigator = async () => {
  const { navigation } = await advanceUntil(
    () => screen.UNSAFE_getByType(TabNavigator).props,
  );
  const viewsByName = {};

  return {
    routeNames: [...TAB_NAMES, ...navigation.getState().routeNames],

    /** Pushes the screen, or goes back to it; a closed one cannot be reopened. Returns its queries. */
    openScreen: ({ name, params }: { name: string; params?: object }) => {
      const target = TAB_NAMES.includes(name)
        ? ['Tabs', { screen: name }]
        : [name, params];
      act(() => navigation.navigate(...target, { pop: true }));
      viewsByName[name] ??= within(
        screen.UNSAFE_root.find(({ type }) => type?.name === `${name}Screen`),
      );
      return viewsByName[name];
    },

    returnToTabs: () =>
      act(() => navigation.navigate('Tabs', undefined, { pop: true })),
  };
};
