import { derive, isMissing, type Reading } from '../../../modules/device/src/reading';
import { POLL_INTERVAL_MS, type DriverContext } from './context';

async function readPluggedState({ device }: DriverContext): Promise<Reading<boolean>> {
  const { battery } = await device.info.readTick(['battery'], []);
  return derive(battery, ({ plugged }) => derive(plugged, (powerSource) => powerSource !== 0));
}

/** Passes when the plugged-in state differs from its value at the start of the session. */
export async function startChargingTest(context: DriverContext): Promise<void> {
  const { session } = context;
  const wasPlugged = await readPluggedState(context);
  if (isMissing(wasPlugged)) return session.endSession('hardwareError');
  session.repeatTask(POLL_INTERVAL_MS, async () => {
    if ((await readPluggedState(context)) === !wasPlugged) session.endSession('passed');
  });
}
