import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { Accented } from '../ui/Accented';
import { Action } from '../ui/Action';
import { ActionBar } from '../ui/ActionBar';
import { Instruction } from '../ui/Instruction';
import { Screen } from '../ui/Screen';
import { OutcomeNotice } from './OutcomeNotice';
import { getHardwareTest, TEST_KEYS } from './registry';
import { SessionProgress } from './SessionProgress';
import { TESTS_ACCENT } from './statusFormat';
import { StatusLabel } from './StatusLabel';
import type { TestSummary } from './testResults';
import { useTestSession } from './useTestSession';

/** The screen layout that all hardware tests share. */
export function TestRunner({ summary }: { summary: TestSummary }): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  const { testKey, status } = summary;
  const { session, outcome, startSession, saveManualResult } = useTestSession(testKey);
  const test = getHardwareTest(testKey);
  const testIndex = TEST_KEYS.indexOf(testKey);
  const nextTestKey = TEST_KEYS.at(testIndex + 1);
  const isAwaitingVerdict = session !== undefined || (outcome !== undefined && outcome !== 'passed');
  const hasVerdict = status !== 'untested' && !isAwaitingVerdict;

  const openNextScreen = (): void => {
    if (nextTestKey) stack.setParams({ testKey: nextTestKey });
    else stack.popTo('TestReport');
  };

  if (session && test.FullScreenView) {
    return (
      <Accented accent={TESTS_ACCENT}>
        <test.FullScreenView session={session} />
      </Accented>
    );
  }

  return (
    <Screen title={t(`hardwareTests.tests.${testKey}.name`)} accent={TESTS_ACCENT}>
      <Instruction
        icon={test.icon}
        overline={t('hardwareTests.position', { position: testIndex + 1, total: TEST_KEYS.length })}
        text={t(
          status === 'skipped' ? 'hardwareTests.nothingToTest' : `hardwareTests.tests.${testKey}.instruction`,
        )}
      >
        {session && <SessionProgress session={session} />}
        {outcome && <OutcomeNotice test={test} outcome={outcome} />}
        {hasVerdict && <StatusLabel summary={summary} />}
        {session && (
          <Action emphasis="tonal" label={t('stop')} onPress={() => session.endSession('stopped')} />
        )}
        {!session && status !== 'skipped' && (
          <Action
            emphasis={hasVerdict || outcome ? 'tonal' : 'filled'}
            label={t(hasVerdict || outcome ? 'hardwareTests.runAgain' : 'start')}
            onPress={startSession}
          />
        )}
      </Instruction>
      <ActionBar>
        {isAwaitingVerdict && (
          <>
            <Accented accent="red">
              <Action label={t('hardwareTests.fail')} onPress={() => saveManualResult('failed')} />
            </Accented>
            <Action label={t('hardwareTests.pass')} onPress={() => saveManualResult('passed')} />
          </>
        )}
        {!session && (
          <Action
            emphasis={hasVerdict ? 'filled' : 'text'}
            label={t(nextTestKey ? 'hardwareTests.nextTest' : 'testReport.open')}
            onPress={openNextScreen}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
