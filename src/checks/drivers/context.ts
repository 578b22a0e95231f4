import type { Formatter } from '../../i18n/Formatter';
import type { Runtime } from '../../runtime';
import type { TestSession } from '../TestSession';

/** Drivers poll the native module directly, because the app's refresh interval can be as long as 5 s. */
export const POLL_INTERVAL_MS = 500;

/** The argument of every test driver. A driver acquires the hardware, and ends `session` if it detects a result. */
export interface DriverContext extends Runtime {
  session: TestSession;
  format: Formatter;
}
