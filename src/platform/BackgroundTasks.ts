/** `signal` aborts shortly before the system suspends the process. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundTasks {
  /** Rejects when the user has turned background refresh off. */
  schedulePeriodicTask: (task: BackgroundTask) => Promise<void>;
}
