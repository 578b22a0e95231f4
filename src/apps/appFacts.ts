import {
  readApp,
  readInstalledApps,
  type AppInfo,
  type InstalledApps,
} from '../../modules/device/src/apps/appInfo';
import { derive } from '../../modules/device/src/reading';
import type { Facts } from '../live/useFacts';
import { searchable } from '../ui/search';

export interface ListedApp extends AppInfo {
  /** The label and then the package name, ready to search. It is also the order by name. */
  searchText: string;
}

/** Every app, by name. */
export const APPS: Facts<InstalledApps<ListedApp>> = {
  key: ['apps'],
  refresh: 'slowly',
  read: async (device, { queries }, onProgress) => {
    const known = queries.getQueryData<Partial<InstalledApps>>(APPS.key)?.apps ?? [];
    return derive(await readInstalledApps(device.apps, known, onProgress), ({ apps, unreadable }) => ({
      unreadable,
      apps: apps
        .map((app) => ({ ...app, searchText: searchable(`${app.label}\n${app.packageName}`) }))
        .sort((a, b) => (a.searchText < b.searchText ? -1 : 1)),
    }));
  },
};

export function appFacts(packageName: string): Facts<AppInfo> {
  return { key: ['app', packageName], refresh: 'onReturn', read: ({ apps }) => readApp(apps, packageName) };
}
