import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useRuntime } from '../runtime';
import { Action } from '../ui/Action';
import { Notice } from '../ui/Notice';
import type { HardwareTest } from './registry';
import type { TestOutcome } from './TestSession';

/** Intent action of the system settings page that resolves each outcome. */
const SETTINGS_ACTIONS: Partial<Record<TestOutcome, string>> = {
  nfcDisabled: 'android.settings.NFC_SETTINGS',
  notEnrolled: 'android.settings.SECURITY_SETTINGS',
};

/** Explains why a session ended without a verdict. */
export function OutcomeNotice({ test, outcome }: { test: HardwareTest; outcome: TestOutcome }): ReactNode {
  const { t } = useFormat();
  const { device } = useRuntime();
  if (outcome === 'passed' || outcome === 'stopped') return null;

  const settingsAction = SETTINGS_ACTIONS[outcome];
  const sentences = [t(`hardwareTests.outcomes.${outcome}`)];
  if (outcome === 'timeout' && test.timeoutAdviceKey)
    sentences.push(t(`sensorCheck.advice.${test.timeoutAdviceKey}`));

  return (
    <>
      <Notice text={sentences.join(' ')} />
      {settingsAction && (
        <Action
          emphasis="text"
          label={t('access.openSettings')}
          onPress={() => device.access.openSettings(settingsAction, false)}
        />
      )}
    </>
  );
}
