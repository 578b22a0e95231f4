import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { MEMORY } from '../live/sources';
import { partOf, useLive } from '../live/useLive';
import { Headline } from './Headline';
import { useSectionLink } from './useSectionLink';
import { ValueCard } from './ValueCard';

export function RamCard(): ReactNode {
  const format = useFormat();
  return (
    <ValueCard {...useSectionLink('memory')} title="RAM" answer={partOf(useLive(MEMORY), ({ ram }) => ram)}>
      {({ used, total, usedShare }) => (
        <Headline
          figure={format.amount(usedShare * 100, '%')}
          detail={format.t('dashboard.usedOf', {
            used: format.bytes(used, 1024),
            total: format.bytes(total, 1024),
          })}
          share={usedShare}
        />
      )}
    </ValueCard>
  );
}
