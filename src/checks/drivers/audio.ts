import { AUDIO_OUTPUT_TYPE } from '../../../modules/device/src/hardware/inventory';
import { isMissing } from '../../../modules/device/src/reading';
import { POLL_INTERVAL_MS, type DriverContext } from './context';

/** The level at which the microphone meter is empty. */
const METER_MIN_DBFS = -70;

const HEADSET_TYPES = [
  AUDIO_OUTPUT_TYPE.wiredHeadset,
  AUDIO_OUTPUT_TYPE.wiredHeadphones,
  AUDIO_OUTPUT_TYPE.usbDevice,
  AUDIO_OUTPUT_TYPE.usbHeadset,
];

export function startMicrophoneTest({ device, format, session }: DriverContext): Promise<void> {
  const subscription = device.hardware.addListener('onMicrophoneLevel', ({ rms }) => {
    const dbfs = 20 * Math.log10(rms);
    session.measurement = {
      text: rms > 0 ? format.amount(dbfs, 'dBFS') : format.t('hardwareTests.silence'),
      level: Math.max(0, 1 - dbfs / METER_MIN_DBFS),
    };
  });
  session.addSubscription(subscription);
  return device.hardware.startMicrophone();
}

export function startHeadsetTest({ device, session }: DriverContext): void {
  session.repeatTask(POLL_INTERVAL_MS, async () => {
    const { audioOutputTypes } = await device.hardware.readOutputDevices();
    if (isMissing(audioOutputTypes)) session.endSession('hardwareError');
    else if (audioOutputTypes.some((type) => HEADSET_TYPES.includes(type))) session.endSession('passed');
  });
}
