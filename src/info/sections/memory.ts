import type { TFunction } from 'i18next';
import {
  readRamChips,
  type Memory,
  type RamChips,
  type Space,
} from '../../../modules/device/src/info/memory';
import { derive, type Reading } from '../../../modules/device/src/reading';
import { amount, measure } from '../../i18n/values';
import { MEMORY } from '../../live/sources';
import type { Fact } from '../../ui/rows';
import type { Section } from '../section';

function usage(label: string, space: Reading<Space>): Fact {
  return { label, value: derive(space, ({ usedShare }) => amount(usedShare * 100, '%')) };
}

function sizes(space: Reading<Space>, kind: 'bytes' | 'ramBytes', t: TFunction): Fact[] {
  return (['used', 'free', 'total'] as const).map((part) => ({
    label: t(`memory.${part}`),
    value: derive(space, (known) => measure(kind, known[part])),
  }));
}

export const memory: Section<RamChips, Memory> = {
  icon: 'memory',
  accent: 'purple',
  facts: { key: ['ramChips'], refresh: 'never', read: ({ info }) => readRamChips(info) },
  live: MEMORY,
  pages: ({ facts: chips, live }, t) => {
    const ram = usage(t('memory.ramInUse'), live.ram);
    const storage = usage(t('memory.storageInUse'), live.internal);
    return {
      figures: [ram, storage],
      rows: [
        { heading: 'RAM' },
        ram,
        ...sizes(live.ram, 'ramBytes', t),
        { label: t('memory.ramType'), value: chips.type },
        { label: t('memory.ramFrequency'), value: amount(chips.mhz, 'MHz') },
        { heading: t('memory.internal') },
        storage,
        ...sizes(live.internal, 'bytes', t),
        { label: t('memory.capacity'), value: measure('bytes', live.capacity), note: t('memory.withSystem') },
        { heading: t('memory.external') },
        ...sizes(live.external, 'bytes', t),
      ],
      note: t('memory.note'),
    };
  },
};
