import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { MainKind, SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { useRuntime } from '../../runtime';
import { Meter } from '../../ui/Meter';
import { useScreenAwake } from '../../ui/useScreenAwake';
import { Words } from '../../ui/Words';
import { createObservation, observe, type Observation } from './observe';
import type { Step } from './steps';

interface Props {
  step: Step;
  sensors: SensorInfo[];
  onDone(observation: Observation): void;
}

/** Runs one step from the moment that it is mounted, and counts it down. */
export function Measuring({ step, sensors, onDone }: Props): ReactNode {
  const format = useFormat();
  const { sensorHub } = useRuntime();
  const totalMs = step.settleMs + step.durationMs;
  const [beganAt] = useState(() => performance.now());
  const [observation] = useState(() => createObservation(sensors, Object.keys(step.measures) as MainKind[]));
  const elapsedMs = useBeat(250, () => Math.min(totalMs, performance.now() - beganAt));
  const finish = useEffectEvent(() => onDone(observation));
  useScreenAwake();

  useEffect(() => {
    let stop: (() => void) | undefined;
    let timer = setTimeout(() => {
      stop = observe(sensorHub, observation);
      timer = setTimeout(() => finish(), step.durationMs);
    }, step.settleMs);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [observation, sensorHub, step]);

  return (
    <>
      <Words look="figure" tone="accent">
        {format.amount(Math.ceil((totalMs - elapsedMs) / 1000), 's')}
      </Words>
      <Meter share={elapsedMs / totalMs} />
    </>
  );
}
