import type { TFunction } from 'i18next';
import { isMissing, type Reading } from '../../modules/device/src/reading';
import type { Settings } from '../store/settings';
import type { Value } from './values';

const TEMPERATURE_SCALES = {
  C: { unit: '°C', factor: 1, offset: 0 },
  F: { unit: '°F', factor: 1.8, offset: 32 },
};

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const TIME_UNITS = [
  ['d', 86_400_000],
  ['h', 3_600_000],
  ['min', 60_000],
  ['s', 1000],
] as const;
const MONTH_MS = 30.44 * 86_400_000;

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  weekday: { weekday: 'short' },
} as const;

/** Turns every number, unit and date into text, for one language and one temperature unit. */
export class Formatter {
  readonly temperature: (typeof TEMPERATURE_SCALES)['C'];
  // Making an Intl formatter costs far more than using one.
  private readonly numbers: Intl.NumberFormat[] = [];
  private readonly dates: Partial<Record<keyof typeof DATE_STYLES, Intl.DateTimeFormat>> = {};

  constructor(
    readonly t: TFunction,
    readonly locale: string,
    tempUnit: Settings['tempUnit'],
  ) {
    this.temperature = TEMPERATURE_SCALES[tempUnit];
  }

  number(value: number, decimals = 0): string {
    if (!Number.isFinite(value)) return this.t('unavailable');
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    this.numbers[decimals] ??= new Intl.NumberFormat(this.locale, digits);
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
    return this.numbers[decimals].format(roundsToZero ? 0 : value);
  }

  amount(value: number, unit: string | undefined, decimals = 0): string {
    const number = this.number(value, decimals);
    return unit && Number.isFinite(value) ? `${number}${unit === '°' ? '' : ' '}${unit}` : number;
  }

  /** For figures of any size, such as a sensor's range: three or four significant digits, or all before the point. */
  significant(value: number, unit?: string): string {
    const [digits, exponent] = Number(value.toPrecision(Math.abs(value) < 10 ? 3 : 4))
      .toExponential()
      .split('e');
    const decimals = (digits.split('.')[1]?.length ?? 0) - Number(exponent);
    return this.amount(value, unit, decimals > 0 ? Math.min(decimals, 12) : 0);
  }

  /** Storage is sold in powers of 1000 and RAM in powers of 1024. */
  bytes(value: number, base: 1000 | 1024 = 1000): string {
    const power = BYTE_UNITS.findIndex((unit, index) => value / base ** index < 999.5 || unit === 'TB');
    const scaled = value / base ** power;
    return this.amount(scaled, BYTE_UNITS[power], power > 0 && scaled < 99.95 ? 1 : 0);
  }

  degrees(celsius: number): number {
    return celsius * this.temperature.factor + this.temperature.offset;
  }

  date(time: number, style: keyof typeof DATE_STYLES): string {
    return (this.dates[style] ??= new Intl.DateTimeFormat(this.locale, DATE_STYLES[style])).format(time);
  }

  value(reading: Reading<Value>): string {
    const { t } = this;
    if (isMissing(reading)) return t(reading.missing === 'coreOffline' ? 'offline' : 'unavailable');
    if (typeof reading === 'string') return reading;
    if (typeof reading === 'boolean') return t(reading ? 'yes' : 'no');
    if (Array.isArray(reading)) return reading.map((item) => this.value(item)).join(', ') || t('none');
    switch (reading.kind) {
      case 'amount':
        return this.amount(reading.value, reading.unit, reading.decimals);
      case 'approx':
        return t('approx', { value: this.value(reading.value) });
      case 'celsius':
        return this.amount(this.degrees(reading.value), this.temperature.unit, 1);
      case 'megahertz':
        return reading.value < 999.5
          ? this.amount(reading.value, 'MHz')
          : this.amount(reading.value / 1000, 'GHz', 2);
      case 'bytes':
        return this.bytes(reading.value);
      case 'ramBytes':
        return this.bytes(reading.value, 1024);
      case 'bytesPerSecond':
        return `${this.bytes(reading.value)}/s`;
      case 'duration':
        return this.duration(reading.value, TIME_UNITS);
      case 'minutes':
        return this.duration(reading.value, reading.value < 60_000 ? TIME_UNITS : TIME_UNITS.slice(1, 3));
      case 'age':
        return this.age(reading.value);
      case 'date':
      case 'dateTime':
        return this.date(reading.value, reading.kind);
    }
  }

  reason(reading: unknown): string | undefined {
    return isMissing(reading) ? this.t(`reason.${reading.missing}`) : undefined;
  }

  private duration(ms: number, units: readonly (typeof TIME_UNITS)[number][]): string {
    const counts = units.map(([, size], index) =>
      Math.floor((ms % (units[index - 1]?.[1] ?? Infinity)) / size),
    );
    const parts = units.map(([unit], index) => this.amount(counts[index], unit));
    return parts.slice(counts.findIndex((count) => count > 0)).join(' ');
  }

  private age(ms: number): string {
    const months = Math.floor(ms / MONTH_MS);
    const years = months >= 12 ? this.t('years', { count: Math.floor(months / 12) }) : '';
    const rest = months % 12 > 0 ? this.t('months', { count: months % 12 }) : '';
    return `${years} ${rest}`.trim() || this.t('days', { count: Math.floor(ms / 86_400_000) });
  }
}
