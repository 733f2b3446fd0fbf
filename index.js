import axios from 'axios';
import { App } from './App';
import { runBackgroundTask } from './src/app/runBackgroundTask';
import { phoneDevice } from './src/services/phone';
import { registerApp } from './src/services/phone/registerApp';

registerApp({
  App,
  runBackgroundTask,
  transport: axios.getAdapter('xhr'),
  device: phoneDevice,
});
