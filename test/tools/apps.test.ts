import { simulatedDevice } from '../../dev/device/device';
import { Simulator } from '../../dev/Simulator';
import { readInstalledApps } from '../../modules/device/src/apps/appInfo';
import { extractPackage } from '../../src/apps/extractPackage';
import { groupApps, GROUPINGS, slicesOf } from '../../src/tools/analyzer/groups';
import { formatter } from '../support/phones';

const APP = {
  label: 'Q&A / ../Forum',
  packageName: 'org.forum',
  versionName: '2.1 beta',
  files: ['/data/app/x/base.apk', '/data/app/x/split_config.en.apk'],
};

function folderWith(names: string[], failOn?: string) {
  return {
    names: async () => [...names],
    copyIn: async (source, name) => {
      names.push(name);
      if (source === failOn) throw new Error('Disk full');
    },
    remove: async (name) => names.includes(name) && names.splice(names.indexOf(name), 1),
  };
}

test('extraction copies every split, named after the app, and overwrites nothing', async () => {
  const folder = folderWith([]);
  expect(await extractPackage(APP, folder)).toEqual([
    'Q-A-.-Forum-2.1-beta.backup.apk',
    'Q-A-.-Forum-2.1-beta.1-config.en.backup.apk',
  ]);
  expect((await extractPackage(APP, folder))[0]).toBe('Q-A-.-Forum-2.1-beta-2.backup.apk');
});

test('a failure on a split leaves no part of the copy, and keeps what was there', async () => {
  const names = ['q-a-.-forum-2.1-beta.backup.apk'];
  await expect(extractPackage(APP, folderWith(names, APP.files[1]))).rejects.toThrow('Disk full');
  expect(names).toEqual(['q-a-.-forum-2.1-beta.backup.apk']);
});

test('a refresh reads only the apps that have changed', async () => {
  const { apps: module } = simulatedDevice(new Simulator());
  const { apps } = await readInstalledApps(module, [], () => {});
  const readApps = jest.spyOn(module, 'readApps');
  const known = [
    { ...apps[0], updatedAt: 1 },
    ...apps.slice(1),
    { packageName: 'since.removed', updatedAt: 1 },
  ];
  expect((await readInstalledApps(module, known, () => {})).apps).toHaveLength(500);
  expect(readApps.mock.calls).toEqual([[[apps[0].packageName]]]);
});

test.each(GROUPINGS)(
  'grouped by %s, every app is in exactly one of at most seven slices',
  async (grouping) => {
    const { apps } = await readInstalledApps(simulatedDevice(new Simulator()).apps, [], () => {});
    const slices = slicesOf(groupApps(apps, grouping, undefined, formatter().t), 'Other');
    expect(slices.length).toBeLessThanOrEqual(7);
    expect(slices.flatMap((slice) => slice.packageNames).sort()).toEqual(
      apps.map((app) => app.packageName).sort(),
    );
  },
);
