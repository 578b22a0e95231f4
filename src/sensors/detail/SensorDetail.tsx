import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { LiveScrollView } from '../../live/LiveScrollView';
import { useRuntime } from '../../runtime';
import { FactRow } from '../../ui/FactRow';
import { rowLines } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { GUTTER } from '../../ui/theme';
import { useShareText } from '../../ui/useShareText';
import { Words } from '../../ui/Words';
import { RecordingNotice } from '../recording/RecordingNotice';
import { useRecorder } from '../recording/useRecorder';
import { SENSORS_LOOK } from '../sensorFacts';
import { sensorRows } from '../sensorRows';
import { sensorTitle } from '../sensorText';
import { useListening } from '../useListening';
import { Part } from './Part';
import { ratesOf } from './rates';
import { SensorReadings } from './SensorReadings';
import { SensorTrace } from './SensorTrace';
import { StateNotice } from './StateNotice';

export function SensorDetail({ sensor }: { sensor: SensorInfo }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { sensorHub } = useRuntime();
  const [trace] = useState(() => new SensorTrace(sensor));
  const [rateHz, setRateHz] = useState(ratesOf(sensor).usual);
  const [pausedAt, setPausedAt] = useState<number>();
  const needed = useListening(trace, rateHz, pausedAt === undefined);
  const { recorder, start } = useRecorder(trace.sensor, rateHz);
  const share = useShareText();
  const title = sensorTitle(sensor, t);
  const rows = sensorRows(sensor, format);

  return (
    <Screen
      title={title}
      accent={SENSORS_LOOK.accent}
      actions={
        needed
          ? []
          : [
              pausedAt === undefined
                ? { icon: 'pause', label: t('sensors.pause'), onPress: () => setPausedAt(sensorHub.nowMs()) }
                : { icon: 'play', label: t('sensors.resume'), onPress: () => setPausedAt(undefined) },
              recorder
                ? {
                    icon: 'stop-circle-outline',
                    label: t('recording.stop'),
                    onPress: () => recorder.end('stopped'),
                  }
                : { icon: 'record-circle-outline', label: t('recording.start'), onPress: start },
              {
                icon: 'share-variant',
                // The share sheet pauses the activity, which would end the recording.
                disabled: recorder !== undefined,
                label: t('share'),
                onPress: () => share('sensor', title, rowLines(rows, format)),
              },
            ]
      }
    >
      {recorder && <RecordingNotice recorder={recorder} />}
      <LiveScrollView>
        {pausedAt === undefined && <StateNotice watch={trace} needed={needed} />}
        {!needed && <SensorReadings trace={trace} pausedAt={pausedAt} rateHz={rateHz} onRate={setRateHz} />}
        <Part title={t('sensors.about')}>
          <Words style={styles.about}>
            {sensor.kind ? t(`sensorKinds.${sensor.kind}.about`) : t('sensors.aboutMakers')}
          </Words>
          {rows.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </Part>
      </LiveScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
