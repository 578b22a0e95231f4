import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { usePhoneName } from '../../live/usePhoneName';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useShareText } from '../../ui/useShareText';
import { SENSORS_LOOK, useSensors } from '../sensorFacts';
import type { Observation } from './observe';
import { resultLines } from './resultText';
import { ResultView } from './ResultView';
import { STEPS } from './steps';
import { StepView } from './StepView';
import { judge, type SensorResult } from './verdicts';

export function SensorCheckScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const share = useShareText();
  const phoneName = usePhoneName();
  const sensors = useSensors();
  const [{ done, earlier }, setRun] = useState<{ done: Observation[]; earlier?: SensorResult[] }>({
    done: [],
  });
  const results = done.length === STEPS.length && judge(done, earlier);

  const shareResults = (all: SensorResult[]): void => {
    const lines = all.flatMap((result) => [
      '',
      `${t(`sensorKinds.${result.kind}.name`)}: ${t(`sensorCheck.verdicts.${result.verdict}`)}`,
      ...resultLines(result, format),
    ]);
    share('sensor-check', t('sensorCheck.title'), [
      phoneName,
      format.date(Date.now(), 'dateTime'),
      ...lines,
      '',
      t('sensorCheck.note'),
    ]);
  };

  return (
    <Screen
      title={t('sensorCheck.title')}
      accent={SENSORS_LOOK.accent}
      actions={[
        results && { icon: 'share-variant', label: t('share'), onPress: () => shareResults(results) },
      ]}
    >
      {results ? (
        <ResultView results={results} onRepeat={() => setRun({ done: [], earlier: results })} />
      ) : (
        <Loaded answer={sensors}>
          {(all) => (
            <StepView
              key={done.length}
              index={done.length}
              sensors={all}
              onDone={(observation) => setRun({ done: [...done, observation], earlier })}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
