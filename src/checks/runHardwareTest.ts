import type { DriverContext } from './drivers/context';
import type { HardwareTest } from './registry';

export const TEST_TIMEOUT_MS = 30_000;

/** Starts the driver of `test`, with the timeout, the background check and the hardware release that all tests share. */
export function runHardwareTest(test: HardwareTest, context: DriverContext): void {
  const { device, lifecycle, session } = context;
  session.addCleanup(() => void device.hardware.releaseAll());

  if (!test.FullScreenView) {
    const timer = setTimeout(
      () => session.endSession(test.isManual ? 'stopped' : 'timeout'),
      TEST_TIMEOUT_MS,
    );
    session.addCleanup(() => clearTimeout(timer));
  }

  if (!test.opensSystemDialog) {
    const unsubscribe = lifecycle.subscribe(() => {
      if (!lifecycle.isForeground()) session.endSession('interrupted');
    });
    session.addCleanup(unsubscribe);
  }

  void session.runTask(() => test.startDriver?.(context));
}
