import { valueOr } from '../../../modules/device/src/reading';
import { mainSensor, readSensors, type MainKind } from '../../../modules/device/src/sensors/sensorList';
import type { Tally } from '../../../modules/device/src/sensors/Tally';
import type { Finding } from '../../sensors/check/measures';
import { observe } from '../../sensors/check/observe';
import { glanceAt } from '../../sensors/list/glance';
import { SensorWatch } from '../../sensors/SensorWatch';
import type { DriverContext } from './context';

const EVALUATION_INTERVAL_MS = 250;

/** Streams the default sensor of `kind`, and passes when `evaluateSamples` (a sensor check rule) returns `good`. */
export async function startSensorTest(
  { device, format, sensorHub, session }: DriverContext,
  kind: MainKind,
  evaluateSamples: (tally: Tally) => Finding,
): Promise<void> {
  const sensor = mainSensor(valueOr(await readSensors(device.sensors), []), kind);
  if (!sensor) return session.endSession('hardwareError');
  const watch = new SensorWatch(sensor);
  session.addCleanup(observe(sensorHub, { [kind]: watch }));
  session.repeatTask(EVALUATION_INTERVAL_MS, () => {
    const { value, valueDetail = '' } = glanceAt(watch, format);
    session.measurement = { text: `${value} ${valueDetail}`.trim() };
    if (watch.refused) session.endSession('hardwareError');
    else if (watch.count > 0 && evaluateSamples(watch).result === 'good') session.endSession('passed');
  });
}
