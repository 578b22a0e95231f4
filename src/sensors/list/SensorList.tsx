import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { Heading } from '../../ui/Heading';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { NoMatch } from '../../ui/NoMatch';
import { listItems, type ListItem } from './listItems';
import { SensorLinks } from './SensorLinks';
import { SensorRow } from './SensorRow';

/** A row that only flies past is not worth starting its sensor for. */
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

/** `query` is undefined while the search is closed. */
export function SensorList({
  sensors,
  query,
}: {
  sensors: SensorInfo[];
  query: string | undefined;
}): ReactNode {
  const { t } = useFormat();
  const items = useMemo(() => listItems(sensors, query ?? '', t), [sensors, query, t]);
  // By position and not by key, because the list says nothing when a search puts other rows in the same places.
  const [visible, setVisible] = useState<(number | null)[]>([]);
  const onViewable = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) =>
      setVisible(viewableItems.map(({ index }) => index)),
    [],
  );

  const renderItem = ({ item, index }: { item: ListItem; index: number }): ReactElement => {
    if ('heading' in item) return <Heading>{item.heading}</Heading>;
    if ('sensor' in item)
      return <SensorRow key={item.key} sensor={item.sensor} visible={visible.includes(index)} />;
    return (
      <ListRow title={t(`sensorKinds.${item.absent}.name`)} detail={t(`sensors.costs.${item.absent}`)} />
    );
  };

  return (
    <LongList
      data={items}
      subject={query}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewable}
      ListHeaderComponent={query === undefined ? SensorLinks : null}
      ListEmptyComponent={NoMatch}
    />
  );
}
