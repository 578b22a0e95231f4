import type { ReactNode } from 'react';
import { valueOr } from '../../modules/device/src/reading';
import type { ScreenProps } from '../navigation/routes';
import { useTestSummaries } from './testResults';
import { TestRunner } from './TestRunner';

export function TestScreen({ route }: ScreenProps<'HardwareTest'>): ReactNode {
  const { testKey } = route.params;
  // This screen opens only from the checklist or the report, so the summaries are already cached.
  const summaries = valueOr(useTestSummaries().value, undefined);
  const summary = summaries?.find((candidate) => candidate.testKey === testKey);
  return summary && <TestRunner key={testKey} summary={summary} />;
}
