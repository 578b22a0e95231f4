import { simulatedDevice } from '../../dev/device/device';
import { Simulator } from '../../dev/Simulator';
import { findJunk } from '../../modules/device/src/junk/cleaning';
import { suspicionOf } from '../../modules/device/src/junk/rules';

test.each([
  'Download/Chat-1.0.backup.apk',
  'TitaniumBACKUP/app.apk',
  'Android/media/org.gone.app/Back-ups/store.db',
  'Android/data/org.gone.app/cache/holiday.JPG',
  'Android/media/org.gone.app/voice note.opus',
  'Android/media/org.gone.app/contract.pdf',
  'Android/media/org.gone.app/Databases/messages.db.crypt14',
  'Documents/installer.apk',
  'DCIM/.thumbnails/1.dat',
  'recordings/accelerometer.csv',
  'SomeUnknownFolder/data.bin',
  'Work/ads/banner.mp4',
  'Projects/cache/index.bin',
  'Android/data/.nomedia',
])('%s is never junk', (relativePath) => {
  expect(suspicionOf({ relativePath, ownCache: false })).toBeUndefined();
});

const names = (items, category) =>
  items.filter((item) => item.category === category).map(({ path }) => path.split('/').at(-1));

test('a package file is old only if the same or a newer version is installed', async () => {
  const { items } = await findJunk(simulatedDevice(new Simulator()), true);
  expect(names(items, 'oldPackage')).toEqual(['com.example.chat-97.apk', 'com.example.maps-103.apk']);
});

test('residual files are those of an app that is gone, and they alone start unselected', async () => {
  const { items } = await findJunk(simulatedDevice(new Simulator()), true);
  expect(names(items, 'residual')).toEqual(['main.obb', 'replay.dat']);
  expect(items.filter((item) => item.selected === (item.category === 'residual'))).toEqual([]);
});

test('if Android will not say which apps exist, nothing is residual or old', async () => {
  const device = simulatedDevice(new Simulator());
  device.apps.findPackages = async () => ({ missing: 'failed' });
  const { items } = await findJunk(device, true);
  expect(new Set(items.map(({ category }) => category))).toEqual(new Set(['cache', 'ad']));
});
