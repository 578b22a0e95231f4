import { requireNativeModule } from 'expo';
import type { Device } from '../modules/device/src/device';

export const device: Device = {
  access: requireNativeModule('GlassbackAccess'),
  apps: requireNativeModule('GlassbackApps'),
  info: requireNativeModule('GlassbackInfo'),
  junk: requireNativeModule('GlassbackJunk'),
  sensors: requireNativeModule('GlassbackSensors'),
  usage: requireNativeModule('GlassbackUsage'),
  wifi: requireNativeModule('GlassbackWifi'),
};
