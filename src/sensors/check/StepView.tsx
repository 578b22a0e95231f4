import { useState, type ReactNode } from 'react';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { useActive } from '../../live/useActive';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { Instruction } from '../../ui/Instruction';
import { Notice } from '../../ui/Notice';
import { Measuring } from './Measuring';
import type { Observation } from './observe';
import { STEPS, wasMoved } from './steps';

interface Props {
  index: number;
  sensors: SensorInfo[];
  onDone(observation: Observation): void;
}

export function StepView({ index, sensors, onDone }: Props): ReactNode {
  const { t } = useFormat();
  const step = STEPS[index];
  const [measuring, setMeasuring] = useState(false);
  const [moved, setMoved] = useState<Observation>();
  // Sensors stop when the app is left, which must not be mistaken for silence.
  if (!useActive() && measuring) setMeasuring(false);

  const finish = (observation: Observation): void => {
    setMeasuring(false);
    if (wasMoved(step, observation)) setMoved(observation);
    else onDone(observation);
  };

  return (
    <Instruction
      icon={step.icon}
      overline={t('sensorCheck.stepOf', { step: index + 1, steps: STEPS.length })}
      title={t(`sensorCheck.steps.${step.name}.title`)}
      text={t(`sensorCheck.steps.${step.name}.text`)}
    >
      {measuring ? (
        <Measuring step={step} sensors={sensors} onDone={finish} />
      ) : (
        <>
          {moved && <Notice icon="vibrate" text={t('sensorCheck.moved')} />}
          <ActionBar>
            <Action label={t(moved ? 'sensorCheck.repeat' : 'start')} onPress={() => setMeasuring(true)} />
            {moved && (
              <Action emphasis="text" label={t('sensorCheck.carryOn')} onPress={() => onDone(moved)} />
            )}
          </ActionBar>
        </>
      )}
    </Instruction>
  );
}
