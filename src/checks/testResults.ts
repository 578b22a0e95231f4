import * as v from 'valibot';
import { readHardwareInventory, type HardwareInventory } from '../../modules/device/src/hardware/inventory';
import { useFacts, type Facts } from '../live/useFacts';
import { partOf, type Answer } from '../live/useLive';
import { isoTime, listKind, newId } from '../store/kinds';
import { useStored } from '../store/useStored';
import type { Vault } from '../store/Vault';
import { getHardwareTest, TEST_KEYS, type TestKey } from './registry';

const TestResultSchema = v.object({
  id: v.string(),
  testKey: v.picklist(TEST_KEYS),
  status: v.picklist(['untested', 'passed', 'failed', 'skipped']),
  runAt: isoTime,
  /** `automatic` if the app detected the result, `manual` if the user pressed Pass or Fail. */
  note: v.optional(v.picklist(['automatic', 'manual'])),
});

type TestResult = v.InferOutput<typeof TestResultSchema>;
export type TestStatus = TestResult['status'];

/** The current status of one test. `runAt` and `note` are set only if a result is stored. */
export type TestSummary = Pick<TestResult, 'testKey' | 'status'> &
  Partial<Pick<TestResult, 'runAt' | 'note'>>;

/** At most one result per `testKey`. `untested` and `skipped` are derived, and are never stored. */
export const TEST_RESULTS = listKind('testResults', TestResultSchema);

const HARDWARE_INVENTORY: Facts<HardwareInventory> = {
  key: ['hardwareInventory'],
  refresh: 'never',
  read: readHardwareInventory,
};

export function saveTestResult(vault: Vault, fields: Pick<TestResult, 'testKey' | 'status' | 'note'>): void {
  const result = { id: newId(), runAt: new Date().toISOString(), ...fields };
  void vault
    .open(TEST_RESULTS)
    .update((results) => [...results.filter(({ testKey }) => testKey !== result.testKey), result]);
}

function summarizeTest(testKey: TestKey, inventory: HardwareInventory, results: TestResult[]): TestSummary {
  const { component } = getHardwareTest(testKey);
  if (component && inventory[component] === false) return { testKey, status: 'skipped' };
  return results.find((result) => result.testKey === testKey) ?? { testKey, status: 'untested' };
}

/** Returns one summary per test, in the order of `TEST_KEYS`. */
export function useTestSummaries(): Answer<TestSummary[]> {
  const [results, , isLoaded] = useStored(TEST_RESULTS);
  return partOf(useFacts(isLoaded ? HARDWARE_INVENTORY : undefined), (inventory) =>
    TEST_KEYS.map((testKey) => summarizeTest(testKey, inventory, results)),
  );
}
