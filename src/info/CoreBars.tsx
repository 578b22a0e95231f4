import type { ReactNode } from 'react';
import type { LiveCore } from '../../modules/device/src/info/cores';
import { isKnown, valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { Columns } from '../ui/Columns';

/** One bar per core, all on the scale of the fastest. */
export function CoreBars({ cores, height }: { cores: LiveCore[]; height: number }): ReactNode {
  const { t } = useFormat();
  if (!cores.some((core) => isKnown(core.mhz))) return null;
  const top = Math.max(...cores.flatMap((core) => [valueOr(core.maxMhz, 0), valueOr(core.mhz, 0)]));
  const columns = cores.map(({ mhz }) => ({
    share: valueOr(mhz, 0) / top,
    captions: [
      isKnown(mhz)
        ? String(Math.round(mhz))
        : mhz.missing === 'coreOffline'
          ? t('offlineShort')
          : t('notAvailableShort'),
    ],
  }));
  return <Columns columns={columns} height={height} label={t('cpu.bars')} />;
}
