import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { runBackgroundTask } from '../../src/app/runBackgroundTask';
import { getServices } from '../../src/services/getServices';
import { createStandInControl } from '../stand-in/client/control';
import { createStandInTransport } from '../stand-in/client/transport';
import {
  blockInAirplaneMode,
  overrideOnlineStatus,
  setAirplaneMode,
} from './device/airplaneMode';
import { createBrowserDevice } from './device/createBrowserDevice';
import { openLink } from './device/links';
import './matchNativeBehavior';

/** What a phone's operating system does to the app. The control panel and the journeys call these. */
export interface PhoneSystem {
  openApp(): void;
  closeApp(): void;
  openLink(link: string): void;
  runBackgroundTask(): Promise<void>;
  setAirplaneMode(isOn: boolean): void;
}

declare global {
  interface Window {
    phoneSystem: PhoneSystem;
  }
}

export const startApp = (root: Root, standInUrl: string) => {
  overrideOnlineStatus();
  const environment = {
    transport: blockInAirplaneMode(createStandInTransport(standInUrl)),
    device: createBrowserDevice(standInUrl),
  };

  window.phoneSystem = {
    openApp: () => root.render(<App {...environment} />),
    closeApp: () => root.render(null),
    openLink,
    runBackgroundTask: async () => {
      // A rotation moves only the stand-in's clock, and the task skips a shop that has not ended.
      const serverTime = await createStandInControl(standInUrl).getTime();
      getServices(environment).clock.setServerTime(serverTime);
      await runBackgroundTask(environment);
    },
    setAirplaneMode,
  };
  window.phoneSystem.openApp();
};
