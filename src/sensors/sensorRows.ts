import { derive, isKnown } from '../../modules/device/src/reading';
import type { SensorInfo } from '../../modules/device/src/sensors/sensorList';
import type { Formatter } from '../i18n/Formatter';
import { amount } from '../i18n/values';
import type { Fact } from '../ui/rows';
import { rangeText, shownDifference, unitName } from './sensorText';

/** Every fact that Android gives about a sensor. */
export function sensorRows(sensor: SensorInfo, format: Formatter): Fact[] {
  const { t } = format;
  const { unit, minRateHz, maxRateHz } = sensor;
  const rates = [
    { label: t('sensors.facts.slowest'), value: derive(minRateHz, (hz) => format.significant(hz, 'Hz')) },
    { label: t('sensors.facts.fastest'), value: derive(maxRateHz, (hz) => format.significant(hz, 'Hz')) },
  ];
  return [
    { label: t('sensors.facts.name'), value: sensor.name },
    { label: t('sensors.facts.vendor'), value: sensor.vendor },
    { label: t('sensors.facts.maxRange'), value: rangeText(sensor, format) },
    {
      label: t('sensors.facts.resolution'),
      value: derive(sensor.resolution, (step) =>
        format.significant(shownDifference(step, unit, format), unitName(unit, format)),
      ),
    },
    { label: t('sensors.facts.power'), value: derive(sensor.powerMa, (ma) => format.significant(ma, 'mA')) },
    { label: t('sensors.facts.mode'), value: t(`sensors.modes.${sensor.mode}`) },
    ...rates.filter(({ value }) => sensor.mode === 'continuous' || isKnown(value)),
    { label: t('sensors.wakeUp'), value: sensor.wakeUp },
    { label: t('sensors.dynamic'), value: sensor.dynamic },
    { label: t('sensors.facts.fifoMax'), value: amount(sensor.fifoMax) },
    { label: t('sensors.facts.fifoReserved'), value: amount(sensor.fifoReserved) },
    { label: t('sensors.facts.version'), value: derive(sensor.version, String) },
    { label: t('sensors.facts.type'), value: String(sensor.type) },
    { label: t('sensors.facts.stringType'), value: sensor.stringType },
  ];
}
