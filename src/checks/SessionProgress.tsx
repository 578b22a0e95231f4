import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useBeat } from '../live/useBeat';
import { Meter } from '../ui/Meter';
import { useScreenAwake } from '../ui/useScreenAwake';
import { Words } from '../ui/Words';
import { TEST_TIMEOUT_MS } from './runHardwareTest';
import type { TestSession } from './TestSession';

const REFRESH_INTERVAL_MS = 100;

/** Shows the live measurement and the remaining time of a running session. */
export function SessionProgress({ session }: { session: TestSession }): ReactNode {
  const { t } = useFormat();
  const { measurement, remainingSeconds } = useBeat(REFRESH_INTERVAL_MS, () => ({
    measurement: session.measurement,
    remainingSeconds: Math.max(
      0,
      Math.ceil((session.startedAtMs + TEST_TIMEOUT_MS - performance.now()) / 1000),
    ),
  }));
  useScreenAwake();

  return (
    <>
      {measurement && (
        <Words look="figure" tone="accent" align="center">
          {measurement.text}
        </Words>
      )}
      {measurement?.level !== undefined && <Meter share={measurement.level} />}
      <Words tone="muted">{t('hardwareTests.running', { remainingSeconds })}</Words>
    </>
  );
}
