import { AUDIO_OUTPUT_TYPE } from '../../modules/device/src/hardware/inventory';
import type { HardwareEvents, HardwareModule } from '../../modules/device/src/hardware/native';
import { drift } from '../phones/parts';
import type { Phone } from '../phones/phone';
import type { Simulator } from '../Simulator';
import { Events } from './Events';

const MICROPHONE_INTERVAL_MS = 100;
const BIOMETRIC_PROMPT_MS = 800;
const BIOMETRIC_RESULT_CODES = { success: 0, lockout: 7, cancelled: 10, notEnrolled: 11 };

export function createSimulatedHardware(simulator: Simulator, phone: Phone): HardwareModule {
  const events = new Events<HardwareEvents>();
  const cleanupCallbacks: (() => void)[] = [];

  const acquireHardware = (name: string): void => {
    if (phone.refusal === 'restricted') throw new Error(`Access to ${name} is restricted by device policy`);
    simulator.outputs.setState({ activeHardware: name });
  };

  return {
    addListener: events.addListener,

    readOutputDevices: async () => {
      const { earpiece, speaker, usbHeadset } = AUDIO_OUTPUT_TYPE;
      const audioOutputTypes = simulator.state.headsetConnected
        ? [earpiece, speaker, usbHeadset]
        : [earpiece, speaker];
      return { hasVibrator: true, audioOutputTypes };
    },

    startTorch: async () => acquireHardware('torch'),

    startTone: async (outputType) =>
      acquireHardware(outputType === AUDIO_OUTPUT_TYPE.earpiece ? 'earpiece' : 'speaker'),

    startMicrophone: async () => {
      acquireHardware('microphone');
      const emitLevel = (): void =>
        events.emit('onMicrophoneLevel', { rms: 10 ** (drift(simulator.seconds() * 8, 1) - 1.8) });
      const timer = setInterval(emitLevel, MICROPHONE_INTERVAL_MS);
      cleanupCallbacks.push(() => clearInterval(timer));
    },

    startNfcReader: async () => {
      acquireHardware('nfcReader');
      const unsubscribe = simulator.world.subscribe((state, previousState) => {
        if (state.nfcTagInRange && !previousState.nfcTagInRange) events.emit('onNfcTag', undefined);
      });
      cleanupCallbacks.push(unsubscribe);
    },

    captureVolumeKeys: async () => {
      simulator.outputs.setState({ activeHardware: 'volumeKeys' });
      const unsubscribe = simulator.world.subscribe(({ pressedVolumeKey }, previousState) => {
        if (pressedVolumeKey === 'none' || pressedVolumeKey === previousState.pressedVolumeKey) return;
        events.emit('onVolumeKey', { isVolumeUp: pressedVolumeKey === 'up' });
      });
      cleanupCallbacks.push(unsubscribe);
    },

    authenticateUser: async () => {
      acquireHardware('biometricPrompt');
      await new Promise((resolve) => setTimeout(resolve, BIOMETRIC_PROMPT_MS));
      return BIOMETRIC_RESULT_CODES[simulator.state.biometricResult];
    },

    releaseAll: async () => {
      cleanupCallbacks.splice(0).forEach((callback) => callback());
      simulator.outputs.setState({ activeHardware: undefined });
    },
  };
}
