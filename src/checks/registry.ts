import type { ComponentType } from 'react';
import type { Permission } from '../../modules/device/src/access/permissions';
import { AUDIO_OUTPUT_TYPE, type HardwareComponent } from '../../modules/device/src/hardware/inventory';
import { dimming, response, toggling } from '../sensors/check/measures';
import type { GlyphName } from '../ui/Glyph';
import { DisplayTestView } from './DisplayTestView';
import { startHeadsetTest, startMicrophoneTest } from './drivers/audio';
import { startChargingTest } from './drivers/charging';
import type { DriverContext } from './drivers/context';
import { startFingerprintTest } from './drivers/fingerprint';
import { startBluetoothTest, startNfcTest } from './drivers/radios';
import { startSensorTest } from './drivers/sensors';
import { startVibrationTest } from './drivers/vibration';
import { startVolumeKeyTest } from './drivers/volumeKeys';
import { MultiTouchTestView } from './MultiTouchTestView';
import type { TestSession } from './TestSession';

export interface HardwareTest {
  icon: GlyphName;
  /** The test is skipped if Android reports this component as absent. */
  component?: HardwareComponent;
  /** Requested when the user presses Start. */
  permission?: Permission;
  /** The app cannot detect the result, so reaching the time limit is not reported as a timeout. */
  isManual?: boolean;
  /** The driver opens a system dialog that can pause the activity, so a pause does not end the session. */
  opensSystemDialog?: boolean;
  /** Key under `sensorCheck.advice`, appended to the timeout message. */
  timeoutAdviceKey?: 'brighter' | 'call' | 'turnMore';
  /** Replaces the test screen while the session runs. Such a session has no time limit. */
  FullScreenView?: ComponentType<{ session: TestSession }>;
  startDriver?(context: DriverContext): Promise<void> | void;
}

/** Tests in checklist order. The keys are persisted in `TestResult.testKey`, so renaming one needs a migration. */
const HARDWARE_TESTS = {
  display: { icon: 'cellphone-screenshot', isManual: true, FullScreenView: DisplayTestView },
  multiTouch: { icon: 'gesture-two-double-tap', component: 'multiTouch', FullScreenView: MultiTouchTestView },
  flashlight: {
    icon: 'flashlight',
    component: 'flash',
    isManual: true,
    startDriver: ({ device }) => device.hardware.startTorch(),
  },
  loudspeaker: {
    icon: 'volume-high',
    component: 'speaker',
    isManual: true,
    startDriver: ({ device }) => device.hardware.startTone(AUDIO_OUTPUT_TYPE.speaker),
  },
  earSpeaker: {
    icon: 'phone-in-talk-outline',
    component: 'earpiece',
    isManual: true,
    startDriver: ({ device }) => device.hardware.startTone(AUDIO_OUTPUT_TYPE.earpiece),
  },
  microphone: {
    icon: 'microphone-outline',
    component: 'microphone',
    permission: 'microphone',
    isManual: true,
    startDriver: startMicrophoneTest,
  },
  proximity: {
    icon: 'ear-hearing',
    component: 'proximity',
    timeoutAdviceKey: 'call',
    startDriver: (context) => startSensorTest(context, 'proximity', toggling),
  },
  light: {
    icon: 'brightness-6',
    component: 'light',
    timeoutAdviceKey: 'brighter',
    startDriver: (context) => startSensorTest(context, 'light', dimming),
  },
  accelerometer: {
    icon: 'axis-arrow',
    component: 'accelerometer',
    timeoutAdviceKey: 'turnMore',
    startDriver: (context) => startSensorTest(context, 'accelerometer', response),
  },
  charging: { icon: 'power-plug-outline', startDriver: startChargingTest },
  headset: { icon: 'headphones', startDriver: startHeadsetTest },
  vibration: { icon: 'vibrate', component: 'vibrator', isManual: true, startDriver: startVibrationTest },
  bluetooth: {
    icon: 'bluetooth',
    component: 'bluetooth',
    permission: 'bluetooth',
    opensSystemDialog: true,
    startDriver: startBluetoothTest,
  },
  fingerprint: {
    icon: 'fingerprint',
    component: 'fingerprint',
    opensSystemDialog: true,
    startDriver: startFingerprintTest,
  },
  volumeUp: { icon: 'volume-plus', startDriver: (context) => startVolumeKeyTest(context, 'up') },
  volumeDown: { icon: 'volume-minus', startDriver: (context) => startVolumeKeyTest(context, 'down') },
  nfc: { icon: 'nfc', component: 'nfc', startDriver: startNfcTest },
} satisfies Record<string, HardwareTest>;

export type TestKey = keyof typeof HARDWARE_TESTS;
export const TEST_KEYS = Object.keys(HARDWARE_TESTS) as TestKey[];

export function getHardwareTest(testKey: TestKey): HardwareTest {
  return HARDWARE_TESTS[testKey];
}
