import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { getHardwareTest } from './registry';
import { STATUS_ICONS } from './statusFormat';
import type { TestSummary } from './testResults';

interface Props {
  summary: TestSummary;
  detail?: string;
}

export function TestSummaryRow({ summary: { testKey, status, runAt }, detail }: Props): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  return (
    <ListRow
      testID={`test:${testKey}`}
      icon={getHardwareTest(testKey).icon}
      title={t(`hardwareTests.tests.${testKey}.name`)}
      detail={detail}
      value={t(`hardwareTests.statuses.${status}`)}
      tone={runAt ? STATUS_ICONS[status].tone : 'muted'}
      trailing={<Glyph {...STATUS_ICONS[status]} size={20} />}
      onPress={() => stack.navigate('HardwareTest', { testKey })}
    />
  );
}
