import { useEffect, useState } from 'react';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { useActive } from '../../live/useActive';
import { useRuntime } from '../../runtime';
import { fileNamePart } from '../../ui/fileName';
import { useToast } from '../../ui/ToastProvider';
import { Recorder, type Outcome } from './Recorder';
import { countsText, RECORDING_NOTES } from './recordingNotes';

/** Records a sensor for as long as its screen is in front. */
export function useRecorder(
  sensor: SensorInfo,
  rateHz: number,
): { recorder: Recorder | undefined; start(): void } {
  const format = useFormat();
  const toast = useToast();
  const { sensorHub, recordings, lifecycle, vault } = useRuntime();
  const active = useActive();
  const [recorder, setRecorder] = useState<Recorder>();

  useEffect(
    () => recorder && sensorHub.subscribe(sensor, rateHz, recorder),
    [recorder, sensor, rateHz, sensorHub],
  );
  useEffect(() => {
    if (active) return () => recorder?.end(lifecycle.isForeground() ? 'leftScreen' : 'leftApp');
  }, [active, recorder, lifecycle]);

  const start = (): void => {
    const stamp = new Date().toISOString().replace(/[-:.]/g, '');
    const fileName = `${fileNamePart(sensor.kind ?? sensor.name) || 'sensor'}-${stamp}.csv`;
    const note = (outcome: Outcome | undefined): void =>
      void vault
        .open(RECORDING_NOTES)
        .update((notes) => [
          ...notes.filter((other) => other.fileName !== fileName),
          ...(outcome ? [{ fileName, sensorType: sensor.type, sensorName: sensor.name, ...outcome }] : []),
        ]);
    const finish = (outcome: Outcome): void => {
      const saved = outcome.rows > 0;
      const result = saved
        ? format.t('recording.saved', { counts: countsText(outcome, format) })
        : format.t('recording.nothingSaved');
      setRecorder(undefined);
      note(saved ? outcome : undefined);
      toast(`${format.t(`recording.endings.${outcome.ending}`)}. ${result}`);
    };
    // This note stands if Android kills the app before the recording can end.
    note({ ending: 'interrupted', rows: 0, lost: 0 });
    setRecorder(new Recorder(sensor, (text) => recordings.append(fileName, text), finish));
  };

  return { recorder, start };
}
