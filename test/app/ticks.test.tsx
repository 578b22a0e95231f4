import { screen } from '@testing-library/react-native';
import { Formatter } from '../../src/i18n/Formatter';
import { fact, launch, part, pass, press, store } from '../support/app';

function spyOnAll(device) {
  const calls = [];
  for (const module of Object.values(device)) {
    for (const [name, call] of Object.entries(module)) {
      module[name] = (...args) => {
        calls.push([name, ...args]);
        return call(...args);
      };
    }
  }
  return calls;
}

afterEach(() => Formatter.prototype.value.mockRestore?.());

test('the dashboard makes one native call per tick, and slow queries once a minute', async () => {
  const calls = spyOnAll((await launch({ usage: true })).device);
  await pass(5000);
  expect(calls.map(([name]) => name)).toEqual(Array(5).fill('readTick'));
  await pass(56_000);
  expect(calls.map(([name]) => name).filter((name) => name !== 'readTick')).toEqual([
    'listPackages',
    'readEvents',
  ]);
});

test('covered screens ask for nothing, and the battery is still sampled', async () => {
  const { device } = await launch();
  await press('Settings');
  const calls = spyOnAll(device);
  await pass(61_000);
  expect(calls).toEqual(Array(61).fill(['readTick', ['battery'], []]));
});

test('nothing is read in the background, and reading resumes at once', async () => {
  const { device, set } = await launch();
  await set({ foreground: false });
  const calls = spyOnAll(device);
  await pass(61_000);
  expect(calls).toEqual([]);
  await set({ foreground: true });
  expect(calls.map(([name]) => name)).toContain('readTick');
});

test('a slow call is never overlapped', async () => {
  const { device } = await launch();
  const readTick = jest.spyOn(device.info, 'readTick').mockReturnValue(new Promise(() => {}));
  await pass(3000);
  await press('CPU');
  await pass(3000);
  expect(readTick).toHaveBeenCalledTimes(1);
});

test.each([
  [1000, 5],
  [5000, 2],
])('at a refresh of %d ms, zones are read %d times in ten seconds', async (refreshMs, times) => {
  const { device } = await launch({}, (services) =>
    store(services, 'settings', { onboarded: true, refreshMs }),
  );
  await press('Info', 'Temperature');
  const calls = spyOnAll(device);
  await pass(10_000);
  expect(calls.filter(([, , paths]) => paths.length > 0)).toHaveLength(times);
});

test('a tick renders no row whose value is fixed', async () => {
  await launch();
  await press('Info', 'System');
  // A row formats its value each time that it renders. So do the two large figures.
  const formatted = jest.spyOn(Formatter.prototype, 'value');
  await pass(1000);
  expect(formatted.mock.results.map(({ value }) => value)).toEqual([
    '15',
    '35',
    expect.stringMatching(/^2 d 3 h/),
  ]);
});

test('a failed tick offers Retry and leaves the other cards working', async () => {
  const { simulator } = await launch({ failingReads: true });
  expect(part('card:RAM')).toHaveTextContent(/Could not be read/);
  expect(part('card:Sensors')).toHaveTextContent(/28/);
  simulator.world.setState({ failingReads: false });
  await press('Retry');
  expect(part('card:RAM')).toHaveTextContent(/6\d %/);
});

test('a card that cannot be drawn offers Retry and leaves the others working', async () => {
  const bytes = jest.spyOn(Formatter.prototype, 'bytes').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch();
  expect(part('card:Battery')).toHaveTextContent(/78 %/);
  bytes.mockRestore();
  await press('Retry');
  expect(part('card:RAM')).toHaveTextContent(/of 10.9 GB/);
  console.error.mockClear();
});

test('a screen that cannot be drawn offers Retry and a way back', async () => {
  await launch({}, async ({ device }) => {
    jest.spyOn(device.info, 'readCameras').mockRejectedValueOnce(new Error('Broken'));
  });
  await press('Info', 'Camera');
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  await press('Retry');
  expect(fact('Aperture')).toHaveTextContent(/f\/1.8/);
});

test('the battery’s unit is stored once it is proved', async () => {
  const { stored } = await launch();
  await pass(3000);
  expect(await stored('battery')).toEqual({ currentUnit: 'uA' });
});
