import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { usePhoneName } from '../live/usePhoneName';
import { useStored } from '../store/useStored';
import { Confirm } from '../ui/Confirm';
import { Heading } from '../ui/Heading';
import { Loaded } from '../ui/Loaded';
import { rowLines } from '../ui/rows';
import { Screen } from '../ui/Screen';
import { useShareText } from '../ui/useShareText';
import { StatusCounts } from './StatusCounts';
import { formatStatusDetail, TESTS_ACCENT } from './statusFormat';
import { TEST_RESULTS, useTestSummaries } from './testResults';
import { TestSummaryRow } from './TestSummaryRow';

export function TestReportScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const shareText = useShareText();
  const phoneName = usePhoneName();
  const summariesQuery = useTestSummaries();
  const [results, updateResults] = useStored(TEST_RESULTS);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const summaries = valueOr(summariesQuery.value, undefined) ?? [];

  const shareReport = (): void => {
    const rows = summaries.map((summary) => ({
      label: t(`hardwareTests.tests.${summary.testKey}.name`),
      value: t(`hardwareTests.statuses.${summary.status}`),
      note: formatStatusDetail(summary, format),
    }));
    shareText('test-report', t('testReport.title'), [phoneName, '', ...rowLines(rows, format)]);
  };

  return (
    <Screen
      title={t('testReport.title')}
      accent={TESTS_ACCENT}
      actions={[
        results.length > 0 && {
          icon: 'delete-outline',
          label: t('testReport.clear'),
          onPress: () => setIsConfirmingClear(true),
        },
        summaries.length > 0 && { icon: 'share-variant', label: t('share'), onPress: shareReport },
      ]}
    >
      <Loaded answer={summariesQuery}>
        {() => (
          <ScrollView>
            <StatusCounts summaries={summaries} />
            <Heading>{phoneName}</Heading>
            {summaries.map((summary) => (
              <TestSummaryRow
                key={summary.testKey}
                summary={summary}
                detail={formatStatusDetail(summary, format)}
              />
            ))}
          </ScrollView>
        )}
      </Loaded>
      {isConfirmingClear && (
        <Confirm
          title={t('testReport.clearTitle')}
          message={t('testReport.clearMessage')}
          confirmLabel={t('delete')}
          onConfirm={() => updateResults(() => [])}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
