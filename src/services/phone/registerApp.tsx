import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import type { Device } from '../device/types';
import { registerHeadlessTask } from './backgroundTask';

interface Dependencies {
  transport: AxiosAdapter;
  device: Device;
}

interface Registration extends Dependencies {
  App: ComponentType<Dependencies>;
  runBackgroundTask(dependencies: Dependencies): Promise<void>;
}

/** Registers the two ways in which native code starts the app: the root view and the headless task. */
export const registerApp = ({
  App,
  runBackgroundTask,
  ...dependencies
}: Registration) => {
  const Root = () => <App {...dependencies} />;

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessTask(() => runBackgroundTask(dependencies));
};
