import { simulatedDevice } from '../../dev/device/device';
import { sensorsFrom } from '../../dev/phones/sensorParts';
import { replay } from '../../dev/replay/replay';
import { Simulator } from '../../dev/Simulator';
import { readTick } from '../../modules/device/src/info/probe';
import { decodeSensors } from '../../modules/device/src/sensors/sensorList';
import { Formatter } from '../../src/i18n/Formatter';
import { createTranslator } from '../../src/i18n/translator';

/** What the screens show of a small recording. */
export const shown = async (recording) => JSON.parse(await replay(recording));

export const deviceWith = (recording) => simulatedDevice(new Simulator({ recording }));

export async function tickOf(probe, info) {
  return probe.decode(...(await readTick(info, [probe])));
}

export function sensorOf(type: number, facts = {}) {
  return decodeSensors(
    sensorsFrom([[type, 'Test sensor', 'Test', 100, 0.01, 0.1, { handle: type, ...facts }]]),
  )[0];
}

export const sample = (timeMs: number, ...values: number[]) => ({
  timeMs,
  timed: timeMs > 0,
  epochMs: timeMs,
  accuracy: 3,
  values,
});

export const formatter = (language = 'en', tempUnit = 'C') =>
  new Formatter(createTranslator(language), language, tempUnit);
