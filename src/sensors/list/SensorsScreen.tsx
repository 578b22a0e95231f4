import { useState, type ReactNode } from 'react';
import { valueOr } from '../../../modules/device/src/reading';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { Loaded } from '../../ui/Loaded';
import { rowLines, type Row } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useShareText } from '../../ui/useShareText';
import { SENSORS_LOOK, useSensors } from '../sensorFacts';
import { sensorRows } from '../sensorRows';
import { sensorTitle } from '../sensorText';
import { listItems } from './listItems';
import { SensorList } from './SensorList';

export function SensorsScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const share = useShareText();
  const answer = useSensors();
  const known = valueOr(answer.value, undefined);
  const [query, setQuery] = useState<string>();
  const searching = query !== undefined;

  const shareAll = (sensors: SensorInfo[]): void => {
    const rows = listItems(sensors, '', t).flatMap((item): Row[] => {
      if ('heading' in item) return [{ heading: item.heading.toUpperCase() }];
      if ('sensor' in item)
        return [{ heading: sensorTitle(item.sensor, t) }, ...sensorRows(item.sensor, format)];
      return [{ label: t(`sensorKinds.${item.absent}.name`), value: t(`sensors.costs.${item.absent}`) }];
    });
    share('sensors', t('sensors.title'), rowLines(rows, format));
  };

  return (
    <Screen
      title={t('sensors.title')}
      accent={SENSORS_LOOK.accent}
      actions={[
        searching
          ? { icon: 'magnify-close', label: t('search.close'), onPress: () => setQuery(undefined) }
          : { icon: 'magnify', label: t('sensors.search'), onPress: () => setQuery('') },
        known && { icon: 'share-variant', label: t('shareAll'), onPress: () => shareAll(known) },
      ]}
    >
      {searching && <SearchField autoFocus label={t('sensors.search')} value={query} onChange={setQuery} />}
      <Loaded answer={answer}>{(sensors) => <SensorList sensors={sensors} query={query} />}</Loaded>
    </Screen>
  );
}
