import type { Tally } from '../../../modules/device/src/sensors/Tally';
import type { Formatter } from '../../i18n/Formatter';
import { seriesTone, type Tone } from '../../ui/theme';
import { channelName, unitName } from '../sensorText';

/** How often each part of the screen looks at the trace. Each is a multiple of the first, to share its frames. */
export const BEAT_MS = { chart: 90, figures: 360, statistics: 720 };

/** A channel or the magnitude, as the screen presents it. */
export interface Series {
  name: string;
  /** The name, with the unit where that is not said by a later series. */
  label: string;
  unit: string | undefined;
  tone: Tone;
}

export function seriesOf({ channels, hasMagnitude }: Tally, format: Formatter): Series[] {
  const { t } = format;
  const all = channels.map((channel, index) => ({
    name: channelName(channel, t),
    unit: channel.unit,
    tone: channels.length === 1 ? 'accent' : seriesTone(index),
  }));
  if (hasMagnitude) all.push({ name: t('sensors.magnitude'), unit: channels[0].unit, tone: 'accent' });
  return all.map((series, index) => {
    const unit = hasMagnitude && index < channels.length ? undefined : unitName(series.unit, format);
    return { ...series, label: unit ? (all.length === 1 ? unit : `${series.name}, ${unit}`) : series.name };
  });
}
