import type { AppsModule, RawApp } from '../../modules/device/src/apps/native';
import { range } from '../../modules/device/src/lists';
import { derive, missing, valueOr, type Reading } from '../../modules/device/src/reading';
import type { Phone } from '../phones/phone';
import { appCatalog, type SimulatedApp } from './appCatalog';

const PERMISSIONS =
  'INTERNET ACCESS_NETWORK_STATE WAKE_LOCK POST_NOTIFICATIONS VIBRATE CAMERA ACCESS_FINE_LOCATION RECORD_AUDIO READ_CONTACTS NFC'
    .split(' ')
    .map((name) => `android.permission.${name}`);

function detailsOf({ label, seed, ...summary }: SimulatedApp): RawApp {
  const { packageName, system } = summary;
  const signer = system ? seed % 3 : 3 + (seed % 40);
  const splits = !system && seed % 2 === 0 ? ['split_config.arm64_v8a', 'split_config.en'] : [];
  return {
    summary,
    label,
    minSdk: [26, 24, 29, 21, 23][seed % 5],
    targetSdk: system ? 35 : [35, 34, 34, 33, 35, 31, 30, 28, 29, 36, 26][seed % 11],
    installer: system ? missing('unreported') : seed % 8 === 7 ? 'org.fdroid.fdroid' : 'com.android.vending',
    installLocation: system ? -1 : [0, 1, -1, 0, 2][seed % 5],
    signatureSha256: range(32)
      .map((byte) => ((signer * 73 + byte * 151 + 17) % 256).toString(16).padStart(2, '0'))
      .join(':')
      .toUpperCase(),
    permissions: [
      ...PERMISSIONS.filter((_, rank) => seed % (rank + 2) === 0),
      ...(seed % 4 === 0 ? [`${packageName}.RECEIVE_PUSH`] : []),
    ],
    files: ['base', ...splits].map((name) => `/data/app/${packageName}/${name}.apk`),
    sizeBytes: (system ? 40_000 : 900_000) * (3 + ((seed * 53) % 170)),
  };
}

function iconOf({ label, seed }: SimulatedApp): string {
  const disc = `<circle cx="20" cy="20" r="20" fill="hsl(${(seed * 47) % 360},45%,42%)"/>`;
  const letter = `<text x="20" y="27" font-size="20" font-family="sans-serif" text-anchor="middle" fill="#fff">${label[0]}</text>`;
  return `data:image/svg+xml;base64,${btoa(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${disc}${letter}</svg>`)}`;
}

export function simulatedApps(phone: Phone): AppsModule {
  const catalog = derive(phone.appCount, appCatalog);
  const byName = new Map(valueOr(catalog, []).map((app) => [app.packageName, app]));
  const find = (name: string): Reading<SimulatedApp> => {
    const app = byName.get(name);
    if (!app) return missing('failed');
    return phone.refusal === 'restricted' && app.seed % 3 === 2 ? missing('restricted') : app;
  };

  return {
    listPackages: async () => catalog,
    findPackages: async (names) => derive(catalog, () => names.flatMap((name) => byName.get(name) ?? [])),
    readApps: async (names) => names.map((name) => derive(find(name), detailsOf)),
    readIcon: async (name) => derive(find(name), iconOf),
    readComponents: async (name) => {
      const list = (kind: string, count: number): Reading<string[]> =>
        derive(find(name), ({ seed }) =>
          range((seed + count) % (count + 1)).map((index) => `${name}.${kind}${index + 1}`),
        );
      return {
        activities: list('Activity', 24),
        services: list('Service', 6),
        providers: list('Provider', 2),
        receivers: list('Receiver', 5),
      };
    },
    holdEntries: async (files) =>
      files.map(([base]) =>
        derive(find(base.split('/')[3]), ({ system, seed }) => !system && seed % 4 === 1),
      ),
    // A simulated package file is named after what it holds: com.example.chat-97.apk.
    readArchives: async (paths) =>
      paths.map((path) => {
        const [, packageName, code] = path.match(/([\w.]+)-(\d+)\.apk$/) ?? [];
        const unknown = { versionName: '', system: false, installed: false, installedAt: 0, updatedAt: 0 };
        return packageName ? { ...unknown, packageName, versionCode: Number(code) } : missing('unreported');
      }),
  };
}
