import type { Formatter } from '../../i18n/Formatter';
import type { Figure } from '../../ui/Figures';

export function angleFigure(
  label: string,
  degrees: number | undefined,
  format: Formatter,
  decimals = 1,
): Figure {
  return degrees === undefined
    ? { label, value: format.t('sensors.noValue'), tone: 'muted' }
    : { label, value: format.amount(degrees, '°', decimals) };
}
