import { decodeCamera, type CameraInfo, type CameraMode } from '../../../modules/device/src/info/cameras';
import { derive, missing, valueOr, type Reading } from '../../../modules/device/src/reading';
import { amount, amounts } from '../../i18n/values';
import { dotted } from '../../ui/rows';
import type { Section } from '../section';

export const camera: Section<CameraInfo[]> = {
  icon: 'camera-outline',
  accent: 'orange',
  facts: {
    key: ['cameras'],
    refresh: 'never',
    read: async ({ info }) =>
      derive(await info.readCameras(), (all) =>
        all.length > 0 ? all.map(decodeCamera) : missing('noHardware'),
      ),
  },
  pages: ({ facts: cameras }, t) =>
    cameras.map((lens) => {
      const modes = (names: Reading<CameraMode[]>): Reading<string[]> =>
        derive(names, (all) => all.map((name) => t(`camera.modes.${name}`)));
      const facing = derive(lens.facing, (side) => t(`camera.facings.${side}`));
      const megapixels = { label: t('camera.megapixels'), value: amount(lens.megapixels, 'MP', 1) };
      const aperture = {
        label: t('camera.aperture'),
        value: derive(lens.apertures, (all) => all.map((stop) => `f/${Number(stop.toFixed(2))}`)),
      };
      return {
        name: dotted(`ID ${lens.id}`, valueOr(facing, undefined)),
        figures: [megapixels, aperture],
        rows: [
          { label: t('camera.facing'), value: facing },
          megapixels,
          { label: t('display.resolution'), value: derive(lens.pixels, (size) => `${size.join(' × ')} px`) },
          aperture,
          { label: t('camera.focalLength'), value: amounts(lens.focalLengthsMm, 'mm', 2) },
          { label: t('camera.cropFactor'), value: amount(lens.cropFactor, '×', 1) },
          {
            label: t('camera.iso'),
            value: derive(lens.isoMin, (min) => derive(lens.isoMax, (max) => `${min}–${max}`)),
          },
          { label: t('camera.raw'), value: lens.raw },
          { label: t('camera.focusModes'), value: modes(lens.focusModes) },
          { label: t('camera.flashModes'), value: modes(lens.flashModes) },
          { label: t('camera.faceModes'), value: modes(lens.faceModes) },
          { label: t('camera.formats'), value: lens.formats },
        ],
        note: t('camera.note'),
      };
    }),
};
