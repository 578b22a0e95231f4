import type { Thermals } from '../../../modules/device/src/info/thermal';
import { derive, isMissing } from '../../../modules/device/src/reading';
import { measure } from '../../i18n/values';
import { THERMALS } from '../../live/sources';
import type { Section } from '../section';

export const temperature: Section<unknown, Thermals> = {
  icon: 'thermometer',
  accent: 'red',
  live: THERMALS,
  pages: ({ live: { cpuTempC, status, zones } }, t) => {
    const figures = [
      { label: t('temperature.cpu'), value: measure('celsius', cpuTempC), note: t('temperature.hottest') },
      {
        label: t('temperature.status'),
        value: derive(status, (level) => t(`temperature.statuses.${level}`)),
      },
    ];
    return {
      figures,
      rows: [
        ...figures,
        ...(isMissing(zones)
          ? [{ label: t('temperature.zones'), value: zones }]
          : [
              { heading: t('temperature.zones') },
              ...zones.map(({ name, tempC }) => ({ label: name, value: measure('celsius', tempC) })),
            ]),
      ],
    };
  },
};
