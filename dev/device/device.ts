import type { Device } from '../../modules/device/src/device';
import type { Simulator } from '../Simulator';
import { simulatedAccess } from './access';
import { simulatedApps } from './apps';
import { createSimulatedHardware } from './hardware';
import { simulatedInfo } from './info';
import { simulatedJunk } from './junk';
import { createSimulatedMonitor } from './monitor';
import { simulatedSensors } from './sensors';
import { simulatedUsage } from './usage';
import { simulatedWifi } from './wifi';

/** Stands in for the Kotlin half, and for nothing above it. */
export function simulatedDevice(simulator: Simulator): Device {
  const phone = simulator.buildPhone();
  const info = simulatedInfo(simulator, phone);
  return {
    access: simulatedAccess(simulator, phone),
    apps: simulatedApps(phone),
    hardware: createSimulatedHardware(simulator, phone),
    info,
    junk: simulatedJunk(simulator),
    monitor: createSimulatedMonitor(simulator, info),
    sensors: simulatedSensors(simulator, phone),
    usage: simulatedUsage(simulator, phone),
    wifi: simulatedWifi(simulator, phone),
  };
}
