require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
const Reanimated = require('react-native-reanimated');

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Reanimated.setUpTests();
// The bottom sheet logs a Reanimated warning on every render under jest.
Reanimated.configureReanimatedLogger({
  level: Reanimated.ReanimatedLogLevel.error,
});
