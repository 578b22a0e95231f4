import type { ReactNode } from 'react';
import { isKnown, isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { measure } from '../i18n/values';
import { TRAFFIC } from '../live/sources';
import { useLive } from '../live/useLive';
import { dotted } from '../ui/rows';
import { Headline } from './Headline';
import { useSectionLink } from './useSectionLink';
import { ValueCard } from './ValueCard';

export function NetworkCard(): ReactNode {
  const format = useFormat();
  const { t } = format;
  return (
    <ValueCard {...useSectionLink('network')} answer={useLive(TRAFFIC)}>
      {({ connection, down, up }) => {
        const kind = isKnown(connection) && t(`network.kinds.${connection}`);
        const sending = t('dashboard.sending', { rate: format.value(measure('bytesPerSecond', up)) });
        return isMissing(down) && down.missing === 'measuring' ? (
          <Headline muted figure={t('reason.measuring')} detail={dotted(kind)} />
        ) : (
          <Headline
            figure={format.value(measure('bytesPerSecond', down))}
            muted={isMissing(down)}
            detail={format.reason(down) ?? `${dotted(t('dashboard.receiving'), kind)}\n${sending}`}
          />
        );
      }}
    </ValueCard>
  );
}
