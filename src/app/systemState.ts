import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// The reachability check would poll a Google host on iOS. `configure` drops
// the existing listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

const updateOnlineState = ({ isConnected }: NetInfoState) =>
  onlineManager.setOnline(isConnected !== false);

const updateFocusState = () =>
  focusManager.setFocused(AppState.currentState !== 'background');

/** Tells React Query when the device is online and when the app is in the foreground. */
export const subscribeToSystemState = () => {
  updateFocusState();
  const appStateSubscription = AppState.addEventListener(
    'change',
    updateFocusState,
  );
  const unsubscribeFromNetwork = NetInfo.addEventListener(updateOnlineState);
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
};

/** Reads both states directly: a suspended process misses events, and a headless one has no listeners. */
export const refreshSystemState = async () => {
  updateFocusState();
  updateOnlineState(await NetInfo.refresh());
};
