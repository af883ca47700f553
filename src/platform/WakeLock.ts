export interface WakeLock {
  /** Keeps the screen from locking until the returned function is called. */
  acquire: () => () => void;
}
