import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { Meter } from '../../ui/Meter';
import type { AppGroup } from './groups';

interface Props {
  /** Largest first. */
  groups: AppGroup[];
  header: ReactElement;
  onOpen(group: AppGroup): void;
}

/** A bar chart with one row for each group of apps. */
export function GroupBars({ groups, header, onOpen }: Props): ReactNode {
  const format = useFormat();
  return (
    <LongList
      data={groups}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ListRow
          testID={`bar:${item.title}`}
          title={item.title}
          value={format.number(item.packageNames.length)}
          onPress={() => onOpen(item)}
        >
          <Meter share={item.packageNames.length / groups[0].packageNames.length} />
        </ListRow>
      )}
    />
  );
}
