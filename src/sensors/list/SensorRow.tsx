import { memo, useMemo, useState, type ReactNode } from 'react';
import { isKnown, valueOr } from '../../../modules/device/src/reading';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import type { Formatter } from '../../i18n/Formatter';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { useStack } from '../../navigation/routes';
import { AllowAction } from '../../ui/AllowAction';
import { ListRow } from '../../ui/ListRow';
import { dotted } from '../../ui/rows';
import { rangeText, sensorTitle } from '../sensorText';
import { SensorWatch } from '../SensorWatch';
import { useListening } from '../useListening';
import { glanceAt } from './glance';

const BEAT_MS = 500;
/** Two samples a beat, so that each beat finds a new one. */
const RATE_HZ = 4;

function describe(sensor: SensorInfo, format: Formatter): string {
  const range = rangeText(sensor, format);
  return dotted(
    sensor.kind ? sensor.name : `${format.t('sensors.facts.type')} ${sensor.type}`,
    valueOr(sensor.vendor, undefined),
    isKnown(sensor.powerMa) && format.significant(sensor.powerMa, 'mA'),
    isKnown(range) && format.t('sensors.upTo', { range }),
  );
}

/** Give it the sensor's key: a recycled row must not keep another sensor's reading. */
export const SensorRow = memo(function SensorRow({
  sensor,
  visible,
}: {
  sensor: SensorInfo;
  visible: boolean;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const stack = useStack();
  const [watch] = useState(() => new SensorWatch(sensor));
  const needed = useListening(watch, RATE_HZ, visible);
  const glance = useBeat(BEAT_MS, () => glanceAt(watch, format), visible);
  return (
    <ListRow
      testID={`sensor:${sensor.key}`}
      title={sensorTitle(sensor, t)}
      badges={[sensor.wakeUp === true && t('sensors.wakeUp'), sensor.dynamic && t('sensors.dynamic')]}
      detail={useMemo(() => describe(sensor, format), [sensor, format])}
      {...(needed ? { value: t('reason.permission'), tone: 'muted' } : glance)}
      beside={needed && <AllowAction emphasis="text" permission={needed} />}
      onPress={() => stack.navigate('Sensor', { sensorKey: sensor.key })}
    />
  );
});
