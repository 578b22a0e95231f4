import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { Action } from '../ui/Action';
import { ActionBar } from '../ui/ActionBar';
import { Loaded } from '../ui/Loaded';
import { StatusCounts } from './StatusCounts';
import { useTestSummaries } from './testResults';
import { TestSummaryRow } from './TestSummaryRow';

export function TestChecklist(): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  return (
    <Loaded answer={useTestSummaries()}>
      {(summaries) => (
        <>
          <ScrollView>
            <StatusCounts summaries={summaries} />
            {summaries.map((summary) => (
              <TestSummaryRow key={summary.testKey} summary={summary} />
            ))}
          </ScrollView>
          <ActionBar>
            <Action label={t('testReport.open')} onPress={() => stack.navigate('TestReport')} />
          </ActionBar>
        </>
      )}
    </Loaded>
  );
}
