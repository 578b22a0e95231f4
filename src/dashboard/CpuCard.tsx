import type { ReactNode } from 'react';
import { isKnown, isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { measure } from '../i18n/values';
import { CoreBars } from '../info/CoreBars';
import { CORE_SPEEDS, CPU_TEMPERATURE } from '../live/sources';
import { useLive } from '../live/useLive';
import { dotted } from '../ui/rows';
import { Headline } from './Headline';
import { useSectionLink } from './useSectionLink';
import { ValueCard } from './ValueCard';

export function CpuCard(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const tempC = useLive(CPU_TEMPERATURE).value;
  const heat = isMissing(tempC)
    ? t('dashboard.noTemperature')
    : tempC !== undefined && format.value(measure('celsius', tempC));
  return (
    <ValueCard wide {...useSectionLink('cpu')} answer={useLive(CORE_SPEEDS)}>
      {({ cores, averageMhz }) => {
        const count = cores.filter((core) => isKnown(core.mhz)).length;
        return (
          <>
            <Headline
              figure={format.value(measure('megahertz', averageMhz))}
              muted={isMissing(averageMhz)}
              detail={dotted(format.reason(averageMhz) ?? t('dashboard.averageOf', { count }), heat)}
            />
            <CoreBars cores={cores} height={44} />
          </>
        );
      }}
    </ValueCard>
  );
}
