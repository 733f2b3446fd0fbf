import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AfterFirstFrame } from '../components/AfterFirstFrame';
import { ToastHost } from '../components/ToastHost';
import { ServicesContext } from '../services/context';
import { DeviceContext } from '../services/device/context';
import { getServices } from '../services/getServices';
import type { Environment } from '../services/types';
import { AppTasks } from './AppTasks';
import { StartupGate } from './StartupGate';
import { subscribeToSystemState } from './systemState';

/**
 * `initialWindowMetrics` is null when iOS launches the app in the background. Without metrics the
 * provider renders no children until a native layout, so the background task would not start.
 */
const WINDOWLESS_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export const AppProvider = ({
  children,
  ...environment
}: PropsWithChildren<Environment>) => {
  useEffect(subscribeToSystemState, []);

  return (
    <ServicesContext value={getServices(environment)}>
      <DeviceContext value={environment.device}>
        <GestureHandlerRootView>
          <SafeAreaProvider
            initialMetrics={initialWindowMetrics ?? WINDOWLESS_METRICS}
          >
            <StartupGate>
              {children}
              <AfterFirstFrame>
                <AppTasks />
              </AfterFirstFrame>
              <ToastHost />
            </StartupGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    </ServicesContext>
  );
};
