import type { RawCamera } from '../../modules/device/src/info/native';
import { missing } from '../../modules/device/src/reading';

export const BACK_CAMERA: RawCamera = {
  id: '0',
  facing: 1,
  apertures: [Math.fround(1.8)],
  focalLengths: [Math.fround(5.4)],
  isoRange: [50, 3200],
  capabilities: [0, 1, 2, 3],
  pixels: [4080, 3060],
  unbinnedPixels: missing('unreported'),
  sensorMm: [8.16, 6.12],
  focusModes: [0, 1, 2, 3, 4],
  hasFlash: true,
  exposureModes: [0, 1, 2, 3],
  formats: [0x20, 0x22, 0x23, 0x25, 0x100],
  faceModes: [0, 1, 2],
};

export const FRONT_CAMERA: RawCamera = {
  ...BACK_CAMERA,
  id: '1',
  facing: 0,
  apertures: [Math.fround(2.2)],
  focalLengths: [Math.fround(3.3)],
  capabilities: [0],
  pixels: [3264, 2448],
  sensorMm: [4.48, 3.36],
  focusModes: [0],
  hasFlash: false,
  exposureModes: [0, 1],
  formats: [0x22, 0x23, 0x100],
};
