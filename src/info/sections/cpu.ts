import type { TFunction } from 'i18next';
import type { Core, CoreSpeeds } from '../../../modules/device/src/info/cores';
import { readCpuInfo, type CpuInfo } from '../../../modules/device/src/info/cpu';
import { distinct, groupBy } from '../../../modules/device/src/lists';
import { derive, knownOf, valueOr, type Reading } from '../../../modules/device/src/reading';
import { amount, amounts, measure } from '../../i18n/values';
import { CORE_SPEEDS } from '../../live/sources';
import { dotted } from '../../ui/rows';
import { CpuChart } from '../CpuChart';
import type { Section } from '../section';

function processors(cores: Core[], t: TFunction): Reading<string> {
  const designs = groupBy(cores, (core) => valueOr(core.name, t('cpu.unnamed')));
  return derive(knownOf(cores.map((core) => core.name)), () =>
    [...designs].map(([name, members]) => `${members.length} × ${name}`).join(',\n'),
  );
}

function describe({ name, minMhz, maxMhz }: Core): string | undefined {
  const span = derive(minMhz, (min) => derive(maxMhz, (max) => `${Math.round(min)}–${Math.round(max)} MHz`));
  return dotted(valueOr(name, undefined), valueOr(span, undefined)) || undefined;
}

/** Returns the distinct `maxMhz` values of `cores`, which is usually one per cluster. */
function listMaxFrequencies(cores: Core[]): Reading<number[]> {
  return derive(knownOf(cores.map((core) => core.maxMhz)), distinct);
}

export const cpu: Section<CpuInfo, CoreSpeeds> = {
  icon: 'chip',
  accent: 'blue',
  facts: { key: ['cpu'], refresh: 'never', read: ({ info }) => readCpuInfo(info) },
  live: CORE_SPEEDS,
  Chart: CpuChart,
  pages: ({ facts, live }, t) => {
    const average = { label: t('cpu.average'), value: measure('megahertz', live.averageMhz) };
    const count = { label: t('cpu.cores'), value: derive(facts.cores, (cores) => amount(cores.length)) };
    return {
      figures: [average, count],
      rows: [
        { label: 'SoC', value: facts.soc },
        { label: t('cpu.processors'), value: derive(facts.cores, (cores) => processors(cores, t)) },
        count,
        { label: t('cpu.architecture'), value: facts.architecture },
        { label: t('cpu.abis'), value: facts.abis },
        { label: t('cpu.hardware'), value: facts.hardware },
        { label: t('cpu.governor'), value: facts.governors },
        { heading: t('cpu.frequency') },
        average,
        { label: t('cpu.maxFrequency'), value: amounts(derive(facts.cores, listMaxFrequencies), 'MHz') },
        ...live.cores.map((core, number) => ({
          label: t('cpu.core', { number }),
          value: measure('megahertz', core.mhz),
          note: describe(core),
        })),
        { heading: 'GPU' },
        { label: t('cpu.gpuRenderer'), value: facts.gpuRenderer },
        { label: t('cpu.gpuVendor'), value: facts.gpuVendor },
        { label: t('cpu.gpuVersion'), value: facts.gpuVersion },
      ],
    };
  },
};
