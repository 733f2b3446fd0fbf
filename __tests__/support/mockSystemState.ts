// An online phone with the app in the background. Import this before the code under test.
jest.mock('react-native', () => ({ AppState: { currentState: 'background' } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => ({ isConnected: true }),
}));

export {};
