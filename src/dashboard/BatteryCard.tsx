import type { ReactNode } from 'react';
import { isKnown, isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { amount, approx } from '../i18n/values';
import { BATTERY } from '../live/battery';
import { useLive } from '../live/useLive';
import { dotted } from '../ui/rows';
import { Headline } from './Headline';
import { useSectionLink } from './useSectionLink';
import { ValueCard } from './ValueCard';

export function BatteryCard(): ReactNode {
  const format = useFormat();
  return (
    <ValueCard {...useSectionLink('battery')} answer={useLive(BATTERY)}>
      {({ levelPct, status, watts, roughVoltage }) => (
        <Headline
          figure={format.value(amount(levelPct, '%'))}
          muted={isMissing(levelPct)}
          detail={dotted(
            format.reason(levelPct),
            isKnown(status) && format.t(`battery.statuses.${status}`),
            isKnown(watts) &&
              format.value(roughVoltage ? approx(amount(watts, 'W', 1)) : amount(watts, 'W', 2)),
          )}
          share={isKnown(levelPct) ? levelPct / 100 : undefined}
        />
      )}
    </ValueCard>
  );
}
