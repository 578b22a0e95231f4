import { distinct } from '../../../modules/device/src/lists';
import type { Formatter } from '../../i18n/Formatter';
import type { en } from '../../i18n/en';
import type { Finding, Measure } from './measures';
import type { SensorResult } from './verdicts';

const ADVICE: Partial<Record<Measure, keyof typeof en.sensorCheck.advice>> = {
  flat: 'level',
  noise: 'steady',
  drift: 'steady',
  gravity: 'steady',
  restless: 'steady',
  field: 'magnet',
  unmoved: 'turnMore',
  covered: 'coverFully',
  dim: 'brighter',
  untoggled: 'call',
};

export function findingText(
  { measure, numbers = [] }: Finding,
  unit: string | undefined,
  format: Formatter,
): string {
  const [value, first, second] = numbers.map((number, index) =>
    format.significant(number, index === 0 ? unit : undefined),
  );
  return format.t(`sensorCheck.measures.${measure}`, { value, first, second });
}

/** Each measured value with its limit, then what to do about any miss. */
export function resultLines({ kind, unit, verdict, findings }: SensorResult, format: Formatter): string[] {
  const { t } = format;
  if (verdict === 'notPresent') return [t(`sensors.costs.${kind}`)];
  const advice = findings.flatMap(({ measure, result }) =>
    result === 'good' ? [] : (ADVICE[measure] ?? []),
  );
  const suspected = findings.some(({ result }) => result === 'suspect');
  const next =
    verdict === 'likelyFault' ? ['twice' as const] : suspected ? ['confirm' as const] : distinct(advice);
  return [
    ...findings.map((finding) => findingText(finding, unit, format)),
    ...next.map((key) => t(`sensorCheck.advice.${key}`)),
  ];
}
