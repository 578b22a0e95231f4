import type { Device } from '../../modules/device/src/device';
import type { Simulator } from '../Simulator';
import { simulatedAccess } from './access';
import { simulatedApps } from './apps';
import { simulatedInfo } from './info';
import { simulatedSensors } from './sensors';
import { simulatedUsage } from './usage';

/** Stands in for the Kotlin half, and for nothing above it. */
export function simulatedDevice(simulator: Simulator): Device {
  const phone = simulator.buildPhone();
  const info = simulatedInfo(simulator, phone);
  return {
    access: simulatedAccess(simulator, phone),
    apps: simulatedApps(phone),
    info,
    sensors: simulatedSensors(simulator, phone),
    usage: simulatedUsage(simulator, phone),
  };
}
