import { decimalsOf } from '../../../modules/device/src/sensors/channels';
import { isTrigger } from '../../../modules/device/src/sensors/sensorList';
import type { Formatter } from '../../i18n/Formatter';
import type { Tone } from '../../ui/theme';
import { channelName, proximityText, shownValue, unitName } from '../sensorText';
import type { SensorWatch } from '../SensorWatch';

export interface Glance {
  value: string;
  valueDetail?: string;
  tone?: Tone;
}

/** What a list row shows at its right: one live number, or the sensor's state in words. */
export function glanceAt(watch: SensorWatch, format: Formatter): Glance {
  const { t } = format;
  const { sensor, state, channels } = watch;
  if (state !== 'live') return { value: t(`sensors.states.${state}`), tone: 'muted' };
  if (isTrigger(sensor))
    return { value: format.number(watch.count), valueDetail: t('sensors.events', { count: watch.count }) };

  const value = shownValue(watch.latest[watch.mainIndex], sensor.unit, format);
  if (!Number.isFinite(value)) return { value: t('sensors.states.invalid'), tone: 'muted' };
  const unit = unitName(sensor.unit, format);
  const proximity = proximityText(watch, t);
  if (proximity) return { value: proximity, valueDetail: format.significant(value, unit) };
  const part = channels.length > 1 && !watch.hasMagnitude && channelName(channels[0], t);
  return {
    value: format.number(value, decimalsOf(sensor)),
    valueDetail: [part, unit].filter(Boolean).join(', ') || undefined,
  };
}
