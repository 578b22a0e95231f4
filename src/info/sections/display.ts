import type { Display } from '../../../modules/device/src/info/display';
import { derive } from '../../../modules/device/src/reading';
import { amount, amounts, approx, measure } from '../../i18n/values';
import { DISPLAY } from '../../live/sources';
import type { Section } from '../section';

export const display: Section<unknown, Display> = {
  icon: 'brightness-6',
  accent: 'amber',
  live: DISPLAY,
  pages: ({ live }, t) => {
    const pixels = `${live.width} × ${live.height}`;
    const refresh = { label: t('display.refresh'), value: amount(live.refreshHz, 'Hz') };
    return {
      figures: [{ label: t('display.pixels'), value: pixels }, refresh],
      rows: [
        { label: t('display.resolution'), value: `${pixels} px` },
        { label: t('display.size'), value: approx(amount(live.inches, t('display.inches'), 1)) },
        { label: t('display.pixelDensity'), value: approx(amount(live.ppi, 'ppi')) },
        { label: t('display.layoutDensity'), value: amount(live.densityDpi, 'dpi') },
        refresh,
        { label: t('display.refreshRates'), value: amounts(live.refreshRatesHz, 'Hz') },
        { label: 'HDR', value: live.hdr },
        { heading: t('settings.title') },
        {
          label: t('display.brightness'),
          value: amount(live.brightness),
          note: t('display.brightnessScale'),
        },
        { label: t('display.adaptive'), value: live.adaptiveBrightness },
        {
          label: t('display.timeout'),
          value: live.timeoutMs === Infinity ? t('display.never') : measure('minutes', live.timeoutMs),
        },
        { label: t('display.fontScale'), value: derive(live.fontScale, (scale) => amount(scale * 100, '%')) },
        { label: t('display.orientation'), value: derive(live.orientation, (way) => t(`display.${way}`)) },
      ],
    };
  },
};
