import type { ReactNode } from 'react';
import { valueOr } from '../../../modules/device/src/reading';
import { useFormat } from '../../i18n/FormatProvider';
import { TRAFFIC } from '../../live/sources';
import { partOf, useLive } from '../../live/useLive';
import { useRuntime } from '../../runtime';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { Figures, type Figure } from '../../ui/Figures';
import { Note } from '../../ui/Note';
import { Notice } from '../../ui/Notice';
import { Gauge } from './Gauge';
import { useSpeedTest } from './useSpeedTest';

export function SpeedPanel(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { speedTest } = useRuntime();
  const connection = partOf(useLive(TRAFFIC), (traffic) => traffic.connection).value;
  const network = valueOr(connection, undefined);
  const { phase, speeds, aborted, start, stop } = useSpeedTest(network);
  const obstacle = format.reason(connection) ?? (speedTest ? undefined : t('speedTest.noServer'));
  const problem = obstacle ?? (aborted && `${t(`speedTest.aborted.${aborted}`)} ${t('speedTest.notSaved')}`);

  const gauged = phase === 'upload' ? 'upMbps' : 'downMbps';
  const figures = (['pingMs', 'jitterMs', 'downMbps', 'upMbps'] as const).map((name): Figure => {
    const value = speeds[name];
    const label = t(`speedTest.${name}`);
    return value === undefined
      ? { label, value: t('speedTest.notYet'), tone: 'muted' }
      : { label, value: format.number(value, 1) };
  });

  return (
    <>
      <Gauge
        mbps={speeds[gauged]}
        caption={t(
          phase ? `speedTest.phases.${phase}` : speeds.downMbps ? 'speedTest.downMbps' : 'speedTest.idle',
        )}
      />
      <Figures small digits={7} figures={figures} />
      {problem && <Notice icon="alert-outline" text={problem} />}
      <ActionBar>
        {phase ? (
          <Action emphasis="tonal" label={t('stop')} onPress={stop} />
        ) : (
          <Action label={t('start')} disabled={!network || !speedTest} onPress={start} />
        )}
      </ActionBar>
      <Note>{t('speedTest.note')}</Note>
    </>
  );
}
