import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells React Query when the device is online and when the app is in the foreground. */
export const useSystemEvents = () => {
  useEffect(() => {
    // The reachability check would poll a Google host on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const updateFocus = () =>
      focusManager.setFocused(AppState.currentState !== 'background');
    updateFocus();
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);
};
