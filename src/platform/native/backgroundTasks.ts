import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTask, BackgroundTasks } from '../BackgroundTasks';
import { logger } from './logger';

const MIN_FETCH_INTERVAL_MINUTES = 15;
// Both systems allow about 30 seconds.
const TASK_TIMEOUT_MS = 25_000;

const controllersByTaskId = new Map<string, AbortController>();

async function runTask(taskId: string, task: BackgroundTask): Promise<void> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
  controllersByTaskId.set(taskId, controller);
  try {
    await task(controller.signal);
  } catch (error) {
    logger.logWarning(`Background task taskId=${taskId} failed`, error);
  }
  clearTimeout(timeoutId);
  // After a system timeout this run is already finished, and a later run can have the same taskId.
  if (controllersByTaskId.get(taskId) === controller) {
    finishTask(taskId);
  }
}

function finishTask(taskId: string): void {
  controllersByTaskId.delete(taskId);
  BackgroundFetch.finish(taskId);
}

function handleSystemTimeout(taskId: string): void {
  controllersByTaskId.get(taskId)?.abort();
  finishTask(taskId);
}

export const backgroundTasks: BackgroundTasks = {
  async schedulePeriodicTask(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => void runTask(taskId, task),
      handleSystemTimeout,
    );
  },
};

/** Registers the task that Android runs instead of the periodic one when the app has no activity. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      handleSystemTimeout(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
