import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { Figures } from '../ui/Figures';
import { STATUS_ICONS } from './statusFormat';
import type { TestSummary } from './testResults';

export function StatusCounts({ summaries }: { summaries: TestSummary[] }): ReactNode {
  const format = useFormat();
  const figures = (['passed', 'failed', 'skipped', 'untested'] as const).map((status) => {
    const testCount = summaries.filter((summary) => summary.status === status).length;
    return {
      label: format.t(`hardwareTests.counts.${status}`),
      value: format.number(testCount),
      tone: testCount > 0 ? STATUS_ICONS[status].tone : 'slate',
    };
  });
  return <Figures digits={5} figures={figures} />;
}
