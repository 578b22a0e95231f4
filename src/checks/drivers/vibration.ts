import type { DriverContext } from './context';

/** One haptic pulse lasts about 60 ms, which is too short to feel on some phones, so pulses repeat. */
const PULSE_INTERVAL_MS = 100;

export function startVibrationTest({ pulseVibrator, session }: DriverContext): void {
  session.repeatTask(PULSE_INTERVAL_MS, pulseVibrator);
}
