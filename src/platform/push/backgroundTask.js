import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  // In minutes; the shortest interval that either OS allows.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** Runs `task` whenever the OS grants background time, on Android after termination too. */
export const registerBackgroundTask = task => {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  const runTask = async taskId => {
    // The OS throttles an app that does not call finish, so a failure is ignored until the next run.
    await task().catch(() => {});
    finishTask(taskId);
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // Rejects on iOS when Background App Refresh is off.
  BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask).catch(() => {});
};
