import type { ReactNode } from 'react';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../ui/Screen';
import { AppList } from './AppList';
import { WithApps } from './WithApps';

/** The apps of one group in an analyzer. */
export function AppListScreen({ route }: ScreenProps<'AppList'>): ReactNode {
  const wanted = new Set(route.params.packageNames);
  return (
    <Screen title={route.params.title} accent="pink">
      <WithApps>{(apps) => <AppList apps={apps.filter((app) => wanted.has(app.packageName))} />}</WithApps>
    </Screen>
  );
}
