import { derive, missing } from '../../modules/device/src/reading';
import { flagship } from './flagship';
import { buildFrom } from './parts';
import type { Phone } from './phone';

const RESTRICTED = missing('restricted');
const UNSUPPORTED = -2147483648;

/** A managed Android 16 phone that refuses most reads. */
export function locked(scale: number): Phone {
  const base = flagship(scale);
  return {
    ...base,
    build: buildFrom({
      'ro.product.model': 'Locked 1',
      'ro.product.manufacturer': 'Simulated',
      'ro.build.version.sdk': '36',
      'ro.build.version.release': '16',
    }),
    properties: {},
    files: {},
    refusal: 'restricted',
    gpu: missing('failed'),
    telephony: RESTRICTED,
    radios: RESTRICTED,
    cameras: RESTRICTED,
    display: derive(base.display, (display) => ({
      ...display,
      xdpi: 0.4,
      ydpi: 0.4,
      hdrTypes: missing('unreported'),
      brightness: RESTRICTED,
      brightnessMode: RESTRICTED,
      timeoutMs: RESTRICTED,
    })),
    storage: derive(base.storage, (storage) => ({ ...storage, capacity: RESTRICTED, removable: RESTRICTED })),
    thermalStatus: 1,
    battery: (seconds, charging) =>
      derive(base.battery(seconds, charging), (battery) => ({
        ...battery,
        health: 1,
        technology: '',
        temperature: missing('unreported'),
        voltage: 0,
        current: UNSUPPORTED,
        chargeCounter: UNSUPPORTED,
        cycles: 0,
      })),
    network: 'guarded',
    appCount: 40 * scale,
    sensors: derive(base.sensors, (all) => all.slice(0, 8)),
    sensorFeed: 'refused',
  };
}
