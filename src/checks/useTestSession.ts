import { useEffect, useEffectEvent, useState } from 'react';
import { readAccess, type Permission } from '../../modules/device/src/access/permissions';
import { useFormat } from '../i18n/FormatProvider';
import { useRuntime } from '../runtime';
import { useRequestPermission } from '../ui/PermissionProvider';
import { getHardwareTest, type TestKey } from './registry';
import { runHardwareTest } from './runHardwareTest';
import { saveTestResult } from './testResults';
import { TestSession, type TestOutcome } from './TestSession';

interface TestSessionState {
  /** Set while the test is running. */
  session?: TestSession;
  /** Set after the test has ended. */
  outcome?: TestOutcome;
}

interface TestSessionControls {
  startSession(): Promise<void>;
  saveManualResult(status: 'passed' | 'failed'): void;
}

export function useTestSession(testKey: TestKey): TestSessionState & TestSessionControls {
  const runtime = useRuntime();
  const format = useFormat();
  const requestPermission = useRequestPermission();
  const [state, setState] = useState<TestSessionState>({});
  const test = getHardwareTest(testKey);

  // The driver starts in an effect, so no hardware is acquired if the screen unmounts during a permission prompt.
  const runSession = useEffectEvent((session: TestSession) =>
    runHardwareTest(test, { ...runtime, format, session }),
  );
  useEffect(() => {
    if (state.session) runSession(state.session);
    return () => state.session?.endSession('interrupted');
  }, [state.session]);

  const ensurePermission = async (permission: Permission): Promise<boolean> => {
    const isGranted = async (): Promise<boolean> =>
      (await readAccess(runtime.device.access)).granted[permission];
    if (await isGranted()) return true;
    await requestPermission(permission);
    return isGranted();
  };

  const handleSessionEnd = (outcome: TestOutcome): void => {
    setState({ outcome });
    if (outcome === 'passed') saveTestResult(runtime.vault, { testKey, status: 'passed', note: 'automatic' });
  };

  const startSession = async (): Promise<void> => {
    const canStart = !test.permission || (await ensurePermission(test.permission));
    setState(canStart ? { session: new TestSession(handleSessionEnd) } : { outcome: 'permissionDenied' });
  };

  const saveManualResult = (status: 'passed' | 'failed'): void => {
    state.session?.endSession('stopped');
    setState({});
    saveTestResult(runtime.vault, { testKey, status, note: 'manual' });
  };

  return { ...state, startSession, saveManualResult };
}
