import { derive, missing } from '../../modules/device/src/reading';
import { BACK_CAMERA, FRONT_CAMERA } from './cameraParts';
import { flagship } from './flagship';
import { buildFrom, cpuFiles, drift, features, warm, zoneFiles } from './parts';
import type { Phone } from './phone';
import { sensorsFrom } from './sensorParts';

const PROPERTIES = {
  'ro.product.model': 'Budget 3',
  'ro.product.manufacturer': 'Simulated',
  'ro.product.brand': 'simulated',
  'ro.product.cpu.abilist': 'armeabi-v7a,armeabi',
  'ro.product.first_api_level': '28',
  'ro.board.platform': 'mt6765',
  'ro.hardware': 'mt6765',
  'ro.build.fingerprint': 'simulated/budget/budget:9/PPR1.180610.011/1582:user/release-keys',
  'ro.build.display.id': 'PPR1.180610.011',
  'ro.build.date.utc': '1582000000',
  'ro.build.version.sdk': '28',
  'ro.build.version.release': '9',
  'ro.build.version.security_patch': '2020-02-05',
  'ro.opengles.version': '196610',
  'ro.treble.enabled': 'true',
  'gsm.version.baseband': 'MOLY.LR12A.R3.MP.V84',
};

const CLUSTERS = [
  { count: 4, part: '0xd03', minKhz: 900_000, maxKhz: 2_001_000 },
  { count: 4, part: '0xd03', minKhz: 400_000, maxKhz: 1_500_000 },
];

const TOO_OLD = missing('oldAndroid');

/** Android 9, with no gyroscope, compass, barometer, NFC or fingerprint reader. Its battery counts in mA and mAh. */
export function budget(scale: number): Phone {
  const base = flagship(scale);
  return {
    ...base,
    build: {
      ...buildFrom(PROPERTIES),
      socMaker: TOO_OLD,
      socModel: TOO_OLD,
      vmVersion: '2.1.0',
      kernel: '4.9.117+',
      architecture: 'armv8l',
    },
    properties: PROPERTIES,
    features: features(
      'wifi wifi.direct bluetooth bluetooth_le usb.accessory telephony microphone audio.output camera.flash touchscreen.multitouch',
    ),
    files: {
      ...cpuFiles(CLUSTERS, 'schedplus', 2),
      ...zoneFiles([
        ['mtktscpu', warm(44)],
        ['mtktsbattery', warm(33, 10)],
        ['mtktspa', warm(35, 1)],
        ['mtktscharger', '0\n'],
        ['tzimgs0', '-127000\n'],
      ]),
    },
    gpu: {
      renderer: 'PowerVR Rogue GE8320',
      vendor: 'Imagination Technologies',
      version: 'OpenGL ES 3.2 build 1.10',
    },
    telephony: derive(base.telephony, (phone) => ({ ...phone, networkType: 13, imei: '001234567890124' })),
    radios: {
      wifiOn: true,
      wifi5Ghz: false,
      wifi6Ghz: TOO_OLD,
      wifiStandards: TOO_OLD,
      wpa3: TOO_OLD,
      bluetoothOn: true,
      nfcOn: missing('unreported'),
    },
    cameras: [
      {
        ...BACK_CAMERA,
        apertures: [2.2],
        capabilities: [0],
        sensorMm: [4.69, 3.52],
        isoRange: missing('unreported'),
      },
      FRONT_CAMERA,
    ],
    display: derive(base.display, (display) => ({
      ...display,
      width: 720,
      height: 1520,
      drawnWidth: 720,
      drawnHeight: 1520,
      densityDpi: 280,
      xdpi: 271,
      ydpi: 270,
      refreshRate: 60,
      refreshRates: [60],
      hdrTypes: [],
      timeoutMs: 30_000,
    })),
    storage: {
      capacity: 32e9,
      internal: { total: 24.6e9, free: 3.1e9 },
      removable: [{ total: 63.8e9, free: 40.2e9 }],
    },
    thermalStatus: TOO_OLD,
    ram: (seconds) => ({ total: 1.96e9, free: 4.5e8 + 6e7 * drift(seconds, 3) }),
    battery: (seconds, charging) =>
      derive(base.battery(seconds, charging), (battery) => ({
        ...battery,
        current: derive(battery.current, (microamps) => -Math.round(microamps / 1600)),
        chargeCounter: derive(battery.level, (level) => level * 29),
        cycles: TOO_OLD,
      })),
    appCount: 120 * scale,
    sensors: sensorsFrom([
      [1, 'ACCELEROMETER', 'MTK', 39.2266, 0.0012, 0.001, { minDelayUs: 10_000 }],
      [5, 'LIGHT', 'MTK', 1, 0, 0.001],
      [8, 'PROXIMITY', 'MTK', 9, 1, 0.001, { wakeUp: true }],
      [17, 'SIGNIFICANT_MOTION', 'MTK', 1, 1, 0],
      [19, 'STEP_COUNTER', 'MTK', 2_147_483_648, 1, 0],
    ]),
  };
}
