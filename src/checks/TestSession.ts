/** How a session ended. Only `passed` is a verdict: no outcome marks a test as failed. */
export type TestOutcome =
  | 'passed'
  | 'biometricLockout'
  | 'hardwareError'
  | 'interrupted'
  | 'nfcDisabled'
  | 'notEnrolled'
  | 'permissionDenied'
  | 'stopped'
  | 'timeout';

interface TestMeasurement {
  text: string;
  /** Fill ratio of a level meter, from 0 to 1. */
  level?: number;
}

/** One run of one hardware test. It ends exactly once, and runs its cleanup callbacks when it does. */
export class TestSession {
  isRunning = true;
  /** The latest value from the driver. The screen polls it, so an update does not trigger a render. */
  measurement: TestMeasurement | undefined;
  readonly startedAtMs = performance.now();
  private readonly cleanupCallbacks: (() => void)[] = [];

  constructor(private readonly onEnd: (outcome: TestOutcome) => void) {}

  /** Runs `callback` when the session ends, or immediately if it has already ended. */
  addCleanup(callback: () => void): void {
    if (this.isRunning) this.cleanupCallbacks.push(callback);
    else callback();
  }

  addSubscription(subscription: { remove(): void }): void {
    this.addCleanup(() => subscription.remove());
  }

  /** Runs `task`, and ends the session with `hardwareError` if it throws or rejects. */
  async runTask(task: () => unknown): Promise<void> {
    try {
      await task();
    } catch {
      this.endSession('hardwareError');
    }
  }

  /** Runs `task` every `intervalMs` until the session ends. */
  repeatTask(intervalMs: number, task: () => unknown): void {
    const timer = setInterval(() => void this.runTask(task), intervalMs);
    this.addCleanup(() => clearInterval(timer));
  }

  endSession(outcome: TestOutcome): void {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.cleanupCallbacks.forEach((callback) => callback());
    this.onEnd(outcome);
  }
}
