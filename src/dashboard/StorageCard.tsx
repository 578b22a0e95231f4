import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { MEMORY } from '../live/sources';
import { partOf, useLive } from '../live/useLive';
import { Headline } from './Headline';
import { useSectionLink } from './useSectionLink';
import { ValueCard } from './ValueCard';

const LOOKS = {
  internal: { icon: 'harddisk', accent: 'orange' },
  external: { icon: 'sd', accent: 'brown' },
} as const;

export function StorageCard({ volume }: { volume: keyof typeof LOOKS }): ReactNode {
  const format = useFormat();
  const answer = partOf(useLive(MEMORY), (memory) => memory[volume]);
  return (
    <ValueCard
      {...useSectionLink('memory')}
      {...LOOKS[volume]}
      title={format.t(`memory.${volume}`)}
      answer={answer}
    >
      {({ free, total, usedShare }) => (
        <Headline
          figure={format.bytes(free)}
          detail={format.t('dashboard.freeOf', { total: format.bytes(total) })}
          share={usedShare}
        />
      )}
    </ValueCard>
  );
}
