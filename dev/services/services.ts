import type { Services } from '../../src/services';
import { simulatedDevice } from '../device/device';
import type { Simulator } from '../Simulator';
import { createSimulatedBilling } from './billing';
import type { Disk } from './disk';
import { simulatedFolderPicker } from './folders';
import { simulatedRecordings } from './recordings';
import { scriptedSpeedTest } from './speedTest';
import { simulatedStorage } from './storage';

export function simulatedServices(simulator: Simulator, disk: Disk): Services {
  return {
    device: simulatedDevice(simulator),
    storage: simulatedStorage(simulator, disk),
    lifecycle: { isForeground: () => simulator.state.foreground, subscribe: simulator.world.subscribe },
    sharing: {
      shareText: async (fileName, text) => simulator.outputs.setState({ shared: { fileName, text } }),
    },
    recordings: simulatedRecordings(simulator, disk),
    pickFolder: simulatedFolderPicker(simulator),
    speedTest: scriptedSpeedTest(simulator),
    billing: createSimulatedBilling(simulator),
    pulseVibrator: async () => simulator.outputs.setState({ activeHardware: 'vibrator' }),
  };
}
