import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import type { Environment } from '../types';
import { registerHeadlessTask } from './backgroundTask';

interface Registration extends Environment {
  App: ComponentType<Environment>;
  runBackgroundTask(environment: Environment): Promise<void>;
}

/** Registers the two ways in which native code starts the app: the root view and the headless task. */
export const registerApp = ({
  App,
  runBackgroundTask,
  ...environment
}: Registration) => {
  const Root = () => <App {...environment} />;

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessTask(() => runBackgroundTask(environment));
};
