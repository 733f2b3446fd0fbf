import { App } from '../../App';
import { runBackgroundTask } from '../../src/app/runBackgroundTask';
import { registerApp } from '../../src/services/phone/registerApp';
import { createStandInTransport } from '../stand-in/client/transport';
import { createStandInDevice } from './createStandInDevice';

// The port is the one in the `phone:stand-in` and `android:stand-in` scripts.
const STAND_IN_URL = 'http://127.0.0.1:8090';

registerApp({
  App,
  runBackgroundTask,
  transport: createStandInTransport(STAND_IN_URL),
  device: createStandInDevice(STAND_IN_URL),
});
