import type { MainKind } from '../../../modules/device/src/sensors/sensorList';
import type { Tally } from '../../../modules/device/src/sensors/Tally';
import type { GlyphName } from '../../ui/Glyph';
import {
  dimming,
  drift,
  field,
  flat,
  gravity,
  noise,
  obstacle,
  pressure,
  response,
  toggling,
  type Finding,
} from './measures';
import type { Observation } from './observe';

export interface Step {
  name: 'still' | 'turn' | 'cover';
  icon: GlyphName;
  /** Time for the hand to leave the phone before measuring starts. */
  settleMs: number;
  durationMs: number;
  measures: Partial<Record<MainKind, ((tally: Tally) => Finding)[]>>;
}

export const STEPS: Step[] = [
  {
    name: 'still',
    icon: 'table-furniture',
    settleMs: 2000,
    durationMs: 5000,
    measures: {
      accelerometer: [gravity, flat, noise],
      gyroscope: [drift, noise],
      magnetometer: [field, noise],
      barometer: [pressure],
    },
  },
  {
    name: 'turn',
    icon: 'infinity',
    settleMs: 0,
    durationMs: 8000,
    measures: { accelerometer: [response], gyroscope: [response], magnetometer: [response] },
  },
  {
    name: 'cover',
    icon: 'hand-back-right-outline',
    settleMs: 0,
    durationMs: 8000,
    measures: { light: [dimming], proximity: [toggling] },
  },
];

/** The phone was held or moved: the accelerometer is noisy, and no working gyroscope says otherwise. */
export function wasMoved(step: Step, { accelerometer, gyroscope }: Observation): boolean {
  const witnesses = [accelerometer, gyroscope].flatMap((tally) =>
    tally && !obstacle(tally, step.durationMs) ? tally : [],
  );
  return (
    step.name === 'still' &&
    witnesses.length > 0 &&
    witnesses.every((tally) => noise(tally).result !== 'good')
  );
}

export function findingsOf(step: Step, observation: Observation, kind: MainKind): Finding[] {
  const tally = observation[kind];
  if (!tally) return [];
  const blocked = obstacle(tally, step.durationMs);
  if (blocked) return [blocked];
  if (kind !== 'barometer' && wasMoved(step, observation))
    return [{ measure: 'restless', result: 'untested' }];
  return step.measures[kind]?.map((measure) => measure(tally)) ?? [];
}
