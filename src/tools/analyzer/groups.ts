import type { TFunction } from 'i18next';
import type { AppInfo } from '../../../modules/device/src/apps/appInfo';
import type { Platform } from '../../../modules/device/src/apps/platforms';
import { distinct, groupBy, sum } from '../../../modules/device/src/lists';
import { derive, valueOr, type Reading } from '../../../modules/device/src/reading';
import { installerName } from '../../apps/appRows';

export const GROUPINGS = [
  'targetSdk',
  'minSdk',
  'installLocation',
  'platform',
  'installer',
  'signature',
] as const;
export type Grouping = (typeof GROUPINGS)[number];

const MAX_SLICES = 7;
const MIN_SLICE_SHARE = 0.01;
/** Eight bytes of a signature, which is enough to tell signers apart by eye. */
const SIGNATURE_PREFIX = 23;

export interface AppGroup {
  title: string;
  packageNames: string[];
}

function ranked(pairs: [title: string, packageName: string][]): AppGroup[] {
  return [...groupBy(pairs, ([title]) => title)]
    .map(([title, members]) => ({ title, packageNames: members.map(([, packageName]) => packageName) }))
    .sort((a, b) => b.packageNames.length - a.packageNames.length || (a.title < b.title ? -1 : 1));
}

export function groupApps(
  apps: AppInfo[],
  grouping: Grouping,
  platforms: Map<string, Platform> | undefined,
  t: TFunction,
): AppGroup[] {
  const locations = t('apps.locations', { returnObjects: true });
  const platformNames = t('apps.platforms', { returnObjects: true });
  const unavailable = t('unavailable');
  const titles: Record<Grouping, (app: AppInfo) => Reading<string>> = {
    targetSdk: (app) => derive(app.targetSdk, (level) => `API ${level}`),
    minSdk: (app) => derive(app.minSdk, (level) => `API ${level}`),
    installLocation: (app) => locations[app.installLocation],
    platform: (app) => platformNames[platforms?.get(app.packageName) ?? 'unknown'],
    installer: (app) => installerName(app, t),
    signature: (app) => app.signatureSha256,
  };
  const groups = ranked(apps.map((app) => [valueOr(titles[grouping](app), unavailable), app.packageName]));
  if (grouping !== 'signature') return groups;
  return groups.map((group) =>
    group.title === unavailable ? group : { ...group, title: `${group.title.slice(0, SIGNATURE_PREFIX)}…` },
  );
}

export function groupByPermission(apps: AppInfo[]): AppGroup[] {
  return ranked(
    apps.flatMap((app) => distinct(app.permissions).map((name): [string, string] => [name, app.packageName])),
  );
}

/** Folds the groups that are too small or too many for a pie into one. */
export function slicesOf(groups: AppGroup[], otherTitle: string): AppGroup[] {
  const total = sum(groups.map((group) => group.packageNames.length));
  const large = groups
    .slice(0, MAX_SLICES - 1)
    .filter((group) => group.packageNames.length >= total * MIN_SLICE_SHARE);
  const rest = groups.slice(large.length);
  return rest.length > 1
    ? [...large, { title: otherTitle, packageNames: rest.flatMap((group) => group.packageNames) }]
    : groups;
}
