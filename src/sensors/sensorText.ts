import type { TFunction } from 'i18next';
import { derive, type Reading } from '../../modules/device/src/reading';
import type { Channel } from '../../modules/device/src/sensors/catalog';
import { proximityOf } from '../../modules/device/src/sensors/proximity';
import type { SensorInfo } from '../../modules/device/src/sensors/sensorList';
import type { Tally } from '../../modules/device/src/sensors/Tally';
import type { Formatter } from '../i18n/Formatter';

export function sensorTitle({ kind, name }: Pick<SensorInfo, 'kind' | 'name'>, t: TFunction): string {
  return kind ? t(`sensorKinds.${kind}.name`) : name;
}

export function channelName({ quantity, axis }: Channel, t: TFunction): string {
  return [quantity && t(`sensors.quantities.${quantity}`), axis].filter(Boolean).join(' ');
}

export function unitName(unit: string | undefined, format: Formatter): string | undefined {
  if (unit === '°C') return format.temperature.unit;
  return unit === 'steps' || unit === 'bpm' || unit === 'quarter turns'
    ? format.t(`sensors.units.${unit}`)
    : unit;
}

/** A value in the user's unit. */
export function shownValue(value: number, unit: string | undefined, format: Formatter): number {
  return unit === '°C' ? format.degrees(value) : value;
}

/** A difference between two values, such as σ or a resolution, in the user's unit. */
export function shownDifference(value: number, unit: string | undefined, format: Formatter): number {
  return unit === '°C' ? value * format.temperature.factor : value;
}

export function rangeText({ maxRange, unit }: SensorInfo, format: Formatter): Reading<string> {
  return derive(maxRange, (range) =>
    format.significant(shownValue(range, unit, format), unitName(unit, format)),
  );
}

export function proximityText(tally: Tally, t: TFunction): string | undefined {
  const word =
    tally.sensor.kind === 'proximity' && proximityOf(tally.latest[0], tally.sensor, tally.statisticsOf(0));
  return word ? t(`sensors.${word}`) : undefined;
}
