import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from '../components/ToastHost';
import { ServicesContext } from '../services/context';
import { DeviceContext } from '../services/device/context';
import { getServices } from '../services/getServices';
import type { Environment } from '../services/types';
import { AppTasks } from './AppTasks';
import { StartupGate } from './StartupGate';
import { subscribeToSystemState } from './systemState';

export const AppProvider = ({
  children,
  ...environment
}: PropsWithChildren<Environment>) => {
  useEffect(subscribeToSystemState, []);

  return (
    <ServicesContext value={getServices(environment)}>
      <DeviceContext value={environment.device}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StartupGate>
              {children}
              <AppTasks />
              <ToastHost />
            </StartupGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    </ServicesContext>
  );
};
