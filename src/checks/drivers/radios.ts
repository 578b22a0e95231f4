import { derive, isMissing, type Reading } from '../../../modules/device/src/reading';
import { POLL_INTERVAL_MS, type DriverContext } from './context';

const ACTION_ENABLE_BLUETOOTH = 'android.bluetooth.adapter.action.REQUEST_ENABLE';

async function readRadioState(
  { device }: DriverContext,
  field: 'bluetoothOn' | 'nfcOn',
): Promise<Reading<boolean>> {
  const { radios } = await device.info.readTick(['radios'], []);
  return derive(radios, (radioStates) => radioStates[field]);
}

/** Passes when the adapter is enabled, a state that Android reaches only after the controller initializes. */
export async function startBluetoothTest(context: DriverContext): Promise<void> {
  const { device, session } = context;
  const isEnabled = await readRadioState(context, 'bluetoothOn');
  if (isMissing(isEnabled)) return session.endSession('hardwareError');
  session.repeatTask(POLL_INTERVAL_MS, async () => {
    if ((await readRadioState(context, 'bluetoothOn')) === true) session.endSession('passed');
  });
  if (!isEnabled && session.isRunning) await device.access.openSettings(ACTION_ENABLE_BLUETOOTH, false);
}

export async function startNfcTest(context: DriverContext): Promise<void> {
  const { device, session } = context;
  if ((await readRadioState(context, 'nfcOn')) === false) return session.endSession('nfcDisabled');
  session.addSubscription(device.hardware.addListener('onNfcTag', () => session.endSession('passed')));
  if (session.isRunning) await device.hardware.startNfcReader();
}
