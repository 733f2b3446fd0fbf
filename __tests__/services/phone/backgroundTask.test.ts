import BackgroundFetch from 'react-native-background-fetch';
import { registerHeadlessTask } from '../../../src/services/phone/backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const dispatchHeadlessEvent = (task, timeout = false) => {
  registerHeadlessTask(task);
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return handleEvent({ taskId: 'fetch', timeout });
};

beforeEach(() => jest.clearAllMocks());

test('finishes only after the task resolves', async () => {
  let resolveTask;
  const completion = dispatchHeadlessEvent(
    () => new Promise(resolve => (resolveTask = resolve)),
  );
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();

  resolveTask();
  await completion;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes when the task rejects', async () => {
  const task = () => Promise.reject(new Error('offline'));

  await expect(dispatchHeadlessEvent(task)).rejects.toThrow('offline');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a timeout event without running the task again', async () => {
  const task = jest.fn();

  await dispatchHeadlessEvent(task, true);
  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
