import BackgroundFetch from 'react-native-background-fetch';

type Task = () => Promise<void>;

const MINIMUM_INTERVAL_MINUTES = 30;

// The system throttles an app that does not report the end of a task.
const runTask = async (taskId: string, task: Task) => {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** Rejects on iOS while Background App Refresh is turned off. */
export const scheduleBackgroundTask = async (task: Task) => {
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => runTask(taskId, task),
    timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
  );
};

/** Android runs `task` in place of the scheduled one when the app has no activity. */
export const registerHeadlessTask = (task: Task) =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
