import type { Channel } from '../../../modules/device/src/sensors/catalog';
import type { Sample } from '../../../modules/device/src/sensors/SensorHub';
import { accuracyName } from '../accuracy';

/** Headers are plain ASCII, which every spreadsheet reads in the same way. */
const ASCII_UNITS: Record<string, string> = { 'm/s²': 'm/s^2', µT: 'uT', '°': 'deg', '°C': 'degC' };

function columnName({ quantity, axis, unit }: Channel): string {
  const name = [quantity?.replace(/[A-Z]/g, '_$&'), axis].filter(Boolean).join('_').toLowerCase();
  return unit ? `${name} (${ASCII_UNITS[unit] ?? unit})` : name;
}

export function csvHeader(channels: Channel[]): string {
  return `${['elapsed (s)', 'time (UTC)', ...channels.map(columnName), 'accuracy'].join(',')}\n`;
}

/** Sensors send 32-bit floats. Seven digits usually give the same float back, and nine always do. */
function cell(value: number | undefined): string {
  if (value === undefined) return '';
  const short = Number(value.toPrecision(7));
  return String(Math.fround(short) === Math.fround(value) ? short : Number(value.toPrecision(9)));
}

/** Times count from the first sample on the sensor's clock, so setting the phone's clock does not bend them. */
export function csvRow(sample: Sample, first: Sample, channels: Channel[]): string {
  const elapsedMs = sample.timeMs - first.timeMs;
  const cells = channels.map((_, index) => cell(sample.values[index]));
  const accuracy = accuracyName(sample.accuracy) ? sample.accuracy : '';
  const time = new Date(first.epochMs + elapsedMs).toISOString();
  return `${[(elapsedMs / 1000).toFixed(6), time, ...cells, accuracy].join(',')}\n`;
}
