import { range } from '../../modules/device/src/lists';
import { missing } from '../../modules/device/src/reading';
import { BACK_CAMERA, FRONT_CAMERA } from './cameraParts';
import { FLAGSHIP_SENSORS } from './flagshipSensors';
import { buildFrom, cpuFiles, drift, features, repeated, warm, zoneFiles } from './parts';
import type { Phone } from './phone';
import { sensorsFrom } from './sensorParts';

const PROPERTIES = {
  'ro.product.model': 'Flagship 9',
  'ro.product.manufacturer': 'Simulated',
  'ro.product.brand': 'simulated',
  'ro.product.board': 'pineapple',
  'ro.product.cpu.abilist': 'arm64-v8a',
  'ro.product.first_api_level': '34',
  'ro.board.platform': 'pineapple',
  'ro.hardware': 'qcom',
  'ro.soc.manufacturer': 'QTI',
  'ro.soc.model': 'SM8650',
  'ro.bootloader': 'F9XXU4BYD9',
  'ro.boot.hardware.ddr': '12GiB,Micron,LPDDR5X',
  'ro.build.fingerprint': 'simulated/flagship/flagship:15/AP3A.240905.015/4BYD9:user/release-keys',
  'ro.build.display.id': 'AP3A.240905.015.4BYD9',
  'ro.build.date.utc': '1744700000',
  'ro.build.ab_update': 'true',
  'ro.build.version.sdk': '35',
  'ro.build.version.release': '15',
  'ro.build.version.oneui': '70000',
  'ro.build.version.security_patch': '2025-04-01',
  'ro.opengles.version': '196610',
  'ro.treble.enabled': 'true',
  'gsm.version.baseband': 'F9XXU4BYD9,F9XXU4BYD9',
};

const CLUSTERS = [
  { count: 2, part: '0xd80', minKhz: 364_800, maxKhz: 2_265_600 },
  { count: 5, part: '0xd81', minKhz: 499_200, maxKhz: 3_148_800 },
  { count: 1, part: '0xd82', minKhz: 480_000, maxKhz: 3_398_400 },
];

const ZONES: Parameters<typeof zoneFiles>[0] = [
  ...range(8).map((core): [string, ReturnType<typeof warm>] => [
    `cpu-${core >> 2}-${core % 4}`,
    warm(38 + core / 2),
  ]),
  ['gpuss-0', warm(36.5)],
  ['ddr', warm(36)],
  ['camera-0', warm(34)],
  ['skin-msm-therm', warm(32)],
  ['battery', warm(30)],
  ['mmw0', '-273000\n'],
  ['sdr0-pa', ''],
  ['cpu-hw-trip-0', '95000\n'],
  ['pm8550b-ibat-lvl0', '512\n'],
  ['vbat', '4120\n'],
];

export const flagship = (scale: number): Phone => ({
  build: {
    ...buildFrom(PROPERTIES),
    vmVersion: '2.1.0',
    kernel: '6.1.99-android14-11',
    architecture: 'aarch64',
  },
  properties: PROPERTIES,
  features: [
    ...features('wifi wifi.direct wifi.aware bluetooth bluetooth_le nfc nfc.hce uwb usb.host usb.accessory'),
    ...features('telephony fingerprint microphone audio.output camera.flash touchscreen.multitouch'),
    { name: 'android.hardware.vulkan.version', version: 0x403000 },
  ],
  files: { ...cpuFiles(CLUSTERS, 'walt'), ...zoneFiles(repeated(ZONES, scale)) },
  refusal: 'unreported',
  gpu: { renderer: 'Adreno (TM) 750', vendor: 'Qualcomm', version: 'OpenGL ES 3.2 V@0762.24' },
  telephony: {
    slots: 2,
    simState: 5,
    operator: 'Example Mobile',
    roaming: false,
    networkType: 20,
    sims: [{ slot: 0, carrier: 'Example Mobile', country: 'gb' }],
    imei: missing('restricted'),
  },
  radios: {
    wifiOn: true,
    wifi5Ghz: true,
    wifi6Ghz: true,
    wifiStandards: [4, 5, 6, 8],
    wpa3: true,
    bluetoothOn: true,
    nfcOn: true,
  },
  cameras: [
    { ...BACK_CAMERA, unbinnedPixels: [8160, 6120] },
    FRONT_CAMERA,
    {
      ...BACK_CAMERA,
      id: '2',
      apertures: [2.2],
      focalLengths: [2.2],
      sensorMm: [5.6, 4.2],
      pixels: [4000, 3000],
    },
  ],
  display: {
    width: 1440,
    height: 3120,
    drawnWidth: 1440,
    drawnHeight: 3120,
    densityDpi: 560,
    xdpi: 512.3,
    ydpi: 511.3,
    fontScale: 1,
    refreshRate: 120.00001,
    refreshRates: [120.00001, 60.000004, 120.00001, 24],
    hdrTypes: [2, 3, 4],
    brightness: 112,
    brightnessMode: 1,
    timeoutMs: 120_000,
    orientation: 1,
  },
  storage: { capacity: 256e9, internal: { total: 238.4e9, free: 91.7e9 }, removable: [] },
  thermalStatus: 0,
  ram: (seconds) => ({ total: 11.7e9, free: 4.4e9 + 2e8 * drift(seconds, 3) }),
  battery: (seconds, charging) => {
    const level = Math.min(100, Math.max(5, 78 + (charging ? 1 : -1) * Math.floor(seconds / 120)));
    return {
      level,
      scale: 100,
      status: charging ? 2 : 3,
      health: 2,
      plugged: charging ? 1 : 0,
      technology: 'Li-ion',
      temperature: Math.round(305 + 8 * drift(seconds / 5, 4)),
      voltage: Math.round((charging ? 4260 : 4030) + 12 * drift(seconds, 5)),
      current: Math.round((charging ? 1_750_000 : -410_000) + 140_000 * drift(seconds, 6)),
      chargeCounter: level * 47_600,
      cycles: 214,
    };
  },
  network: 'open',
  appCount: 500 * scale,
  sensors: sensorsFrom(repeated(FLAGSHIP_SENSORS, scale)),
  sensorFeed: 'motion',
});
