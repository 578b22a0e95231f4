import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { Heading } from '../../ui/Heading';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { NoMatch } from '../../ui/NoMatch';
import type { ListItem } from './listItems';
import { SensorRow } from './SensorRow';

/** A row that only flies past is not worth starting its sensor for. */
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

export function SensorList({ items, header }: { items: ListItem[]; header: ReactElement | null }): ReactNode {
  const { t } = useFormat();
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
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewable}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatch}
    />
  );
}
