import BackgroundFetch from 'react-native-background-fetch';

import { backgroundTasks, registerHeadlessTask } from '../backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'react-native-background-fetch';

function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

async function startPeriodicTask(task) {
  await backgroundTasks.schedulePeriodicTask(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  onEvent(TASK_ID);
  return { emitTimeout: () => onTimeout(TASK_ID) };
}

function startHeadlessTask(task) {
  registerHeadlessTask(task);
  const [onEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  onEvent({ taskId: TASK_ID, timeout: false });
  return { emitTimeout: () => onEvent({ taskId: TASK_ID, timeout: true }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe.each([
  ['periodic task', startPeriodicTask],
  ['headless task', startHeadlessTask],
])('%s', (_name, startTask) => {
  it('finishes when the task resolves', async () => {
    await startTask(() => Promise.resolve());
    await jest.advanceTimersByTimeAsync(0);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('logs the error and finishes when the task rejects', async () => {
    const error = new Error('The database is locked');
    jest.spyOn(console, 'warn').mockImplementation();

    await startTask(() => Promise.reject(error));
    await jest.advanceTimersByTimeAsync(0);

    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining(TASK_ID), error);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('aborts the task after 25 seconds', async () => {
    await startTask(waitForAbort);

    await jest.advanceTimersByTimeAsync(24_999);
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('aborts the task and finishes at once on a system timeout', async () => {
    const task = jest.fn(waitForAbort);
    const { emitTimeout } = await startTask(task);

    emitTimeout();

    expect(task.mock.lastCall[0].aborted).toBe(true);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('does not finish again when the task resolves after a system timeout', async () => {
    const { emitTimeout } = await startTask(waitForAbort);

    emitTimeout();
    await jest.runAllTimersAsync();

    expect(BackgroundFetch.finish).toHaveBeenCalledTimes(1);
  });
});

it('rejects when background refresh is turned off', async () => {
  const error = new Error('1');
  BackgroundFetch.configure.mockRejectedValueOnce(error);

  await expect(backgroundTasks.schedulePeriodicTask(jest.fn())).rejects.toBe(error);
});
