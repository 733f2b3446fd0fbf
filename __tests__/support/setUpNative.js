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

// React captures a stack for every element, and jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;
