import { valueOr } from '../../modules/device/src/reading';
import { matcher } from '../ui/search';
import type { ListedApp } from './appFacts';

export const FILTERS = ['user', 'system', 'all'] as const;
export const ORDERS = ['name', 'installed', 'size'] as const;

export type AppFilter = (typeof FILTERS)[number];
export type AppOrder = (typeof ORDERS)[number];

/** `apps` come by name. The other orders put the newest or the largest first, and unknowns last. */
export function selectApps(
  apps: ListedApp[],
  query: string,
  filter: AppFilter,
  order: AppOrder,
): ListedApp[] {
  const matches = matcher(query);
  const found = apps.filter(
    (app) => (filter === 'all' || app.isSystem === (filter === 'system')) && matches(app.searchText),
  );
  if (order === 'name') return found;
  const rank = (app: ListedApp): string | number =>
    order === 'size' ? valueOr(app.sizeBytes, 0) : valueOr(app.installedAt, '');
  return found.sort((a, b) => Number(rank(a) < rank(b)) - Number(rank(a) > rank(b)));
}
