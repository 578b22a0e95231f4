import { requireNativeModule } from 'expo';
import type { Device } from '../modules/device/src/device';

export const device: Device = {
  access: requireNativeModule('GlassbackAccess'),
  apps: requireNativeModule('GlassbackApps'),
  hardware: requireNativeModule('GlassbackHardware'),
  info: requireNativeModule('GlassbackInfo'),
  junk: requireNativeModule('GlassbackJunk'),
  monitor: requireNativeModule('GlassbackMonitor'),
  sensors: requireNativeModule('GlassbackSensors'),
  usage: requireNativeModule('GlassbackUsage'),
  wifi: requireNativeModule('GlassbackWifi'),
};
