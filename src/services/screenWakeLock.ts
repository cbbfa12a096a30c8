export interface ScreenWakeLockService {
  /** Keeps the screen on until the returned function is called. Locks are independent. */
  acquire: () => () => void;
}
