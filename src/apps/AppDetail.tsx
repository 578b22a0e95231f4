import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppInfo } from '../../modules/device/src/apps/appInfo';
import { derive, isMissing, type Reading } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts } from '../live/useFacts';
import { FactRow } from '../ui/FactRow';
import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { LongList } from '../ui/LongList';
import { GUTTER } from '../ui/theme';
import { Words } from '../ui/Words';
import { AppIcon } from './AppIcon';
import { appRows } from './appRows';
import { ExtractAction } from './ExtractAction';

const LISTS = ['permissions', 'activities', 'services', 'providers', 'receivers'] as const;

interface ListHeading {
  heading: (typeof LISTS)[number];
  names: Reading<string[]> | undefined;
}

export function AppDetail({ app }: { app: AppInfo }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { packageName } = app;
  const [open, setOpen] = useState<Partial<Record<ListHeading['heading'], boolean>>>({});
  const components = useFacts({
    key: ['components', packageName],
    refresh: 'onReturn',
    read: ({ apps }) => apps.readComponents(packageName),
  }).value;

  const items = LISTS.flatMap((heading): (ListHeading | string)[] => {
    const names =
      heading === 'permissions' ? app.permissions : components && derive(components, (all) => all[heading]);
    return [{ heading, names }, ...(open[heading] && Array.isArray(names) ? names : [])];
  });

  const renderItem = ({ item }: { item: ListHeading | string }): ReactElement => {
    if (typeof item === 'string')
      return (
        <Words look="caption" tone="plain" selectable style={styles.name}>
          {item}
        </Words>
      );
    const { heading, names } = item;
    const title = t(`apps.lists.${heading}`);
    if (!names) return <ListRow title={title} tone="muted" value={t('reading')} />;
    if (isMissing(names) || names.length === 0) {
      return (
        <ListRow title={title} tone="muted" value={format.value(names)} valueDetail={format.reason(names)} />
      );
    }
    return (
      <ListRow
        title={title}
        value={format.number(names.length)}
        aria-expanded={open[heading] ?? false}
        trailing={<Glyph name={open[heading] ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setOpen({ ...open, [heading]: !open[heading] })}
      />
    );
  };

  return (
    <LongList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <View style={styles.top}>
            <AppIcon packageName={packageName} />
            <ExtractAction app={app} />
          </View>
          {appRows(app, t).map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GUTTER,
    padding: GUTTER,
  },
  name: { paddingHorizontal: 16, paddingVertical: 6 },
});
