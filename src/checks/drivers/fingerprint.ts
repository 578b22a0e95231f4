import type { TestOutcome } from '../TestSession';
import type { DriverContext } from './context';

/** Keys other than 0 are `BiometricPrompt.ERROR_*` codes. */
const OUTCOME_BY_RESULT_CODE: Record<number, TestOutcome> = {
  0: 'passed',
  3: 'timeout', // ERROR_TIMEOUT
  5: 'interrupted', // ERROR_CANCELED
  7: 'biometricLockout', // ERROR_LOCKOUT
  9: 'biometricLockout', // ERROR_LOCKOUT_PERMANENT
  10: 'interrupted', // ERROR_USER_CANCELED
  11: 'notEnrolled', // ERROR_NO_BIOMETRICS
  13: 'interrupted', // ERROR_NEGATIVE_BUTTON
  14: 'notEnrolled', // ERROR_NO_DEVICE_CREDENTIAL
};

export async function startFingerprintTest({ device, format, session }: DriverContext): Promise<void> {
  const title = format.t('hardwareTests.tests.fingerprint.name');
  const resultCode = await device.hardware.authenticateUser(title, format.t('cancel'));
  session.endSession(OUTCOME_BY_RESULT_CODE[resultCode] ?? 'hardwareError');
}
