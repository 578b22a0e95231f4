import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { Choice } from '../ui/Choice';
import { Controls } from '../ui/Controls';
import { IconAction } from '../ui/IconAction';
import { Picker } from '../ui/Picker';
import { SearchField } from '../ui/SearchField';
import { AppList } from './AppList';
import { FILTERS, ORDERS, selectApps, type AppFilter, type AppOrder } from './selectApps';
import { WithApps } from './WithApps';

export function AppsTab(): ReactNode {
  const { t } = useFormat();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AppFilter>('user');
  const [order, setOrder] = useState<AppOrder>('name');
  const [sorting, setSorting] = useState(false);
  // In a hidden tab every row measures 0 dp, so FlashList would mount all of them.
  const isTabSelected = useNavigationState((state) => state.routes[state.index].name === 'apps');
  return (
    <>
      <SearchField label={t('apps.search')} value={query} onChange={setQuery} />
      <Controls>
        <Choice
          label={t('apps.filter')}
          options={FILTERS}
          value={filter}
          nameOf={(name) => t(`apps.filters.${name}`)}
          onChange={setFilter}
        />
        <IconAction icon="sort" label={t('apps.sort')} onPress={() => setSorting(true)} />
      </Controls>
      <WithApps>
        {(apps) =>
          isTabSelected && (
            <AppList
              apps={selectApps(apps, query, filter, order)}
              showDates={order === 'installed'}
              subject={`${filter} ${order} ${query}`}
            />
          )
        }
      </WithApps>
      {sorting && (
        <Picker
          title={t('apps.sort')}
          options={ORDERS}
          value={order}
          nameOf={(name) => t(`apps.orders.${name}`)}
          onChange={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}
