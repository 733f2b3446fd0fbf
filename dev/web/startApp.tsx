import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { runBackgroundTask } from '../../src/app/runBackgroundTask';
import { createStandInTransport } from '../stand-in/client/transport';
import { createBrowserDevice } from './device/createBrowserDevice';
import { openLink } from './device/links';
import './matchNativeBehavior';

/** What a phone's operating system does to the app. The control panel and the journeys call these. */
export interface PhoneSystem {
  openApp(): void;
  closeApp(): void;
  openLink(link: string): void;
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    phoneSystem: PhoneSystem;
  }
}

export const startApp = (root: Root, standInUrl: string) => {
  const environment = {
    transport: createStandInTransport(standInUrl),
    device: createBrowserDevice(standInUrl),
  };

  window.phoneSystem = {
    openApp: () => root.render(<App {...environment} />),
    closeApp: () => root.render(null),
    openLink,
    runBackgroundTask: () => runBackgroundTask(environment),
  };
  window.phoneSystem.openApp();
};
