import { screen } from '@testing-library/react-native';
import { runSpeedTest } from '../../src/tools/speed/runSpeedTest';
import { launch, pass, press } from '../support/app';

test('a 1 Mbps link finishes within the timeout, on one connection', async () => {
  const after = (ms, size) => jest.fn(() => new Promise((done) => setTimeout(done, ms, size)));
  const transport = { ping: after(80, 0), download: after(8389, 2 ** 20), upload: after(8389, 0) };
  const run = runSpeedTest(transport, new AbortController().signal, () => {});
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await run).toEqual({
    pingMs: 80,
    jitterMs: 0,
    downMbps: expect.closeTo(1),
    upMbps: expect.closeTo(1),
  });
  expect(transport.download).toHaveBeenCalledTimes(1);
});

test.each([
  [/more than 15 seconds/, { speedServer: 'stalls' }],
  [/connection to the server failed/, { speedServer: 'refuses' }],
  [/sign in to this network/, { speedServer: 'captivePortal' }],
  [/was interrupted/, { network: 'cellular' }],
  [/was interrupted/, { foreground: false }],
])('an aborted run says %s and is not saved', async (message, change) => {
  const { set, stored } = await launch();
  await press('Tools', 'Speed test', 'Start');
  await pass(1000);
  await set(change);
  await pass(16_000);
  await set({ foreground: true });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await stored('speedTestRuns')).toBeUndefined();
});

test('without a server, Start is disabled and says why', async () => {
  await launch({}, async (services) => {
    services.speedTest = null;
  });
  await press('Tools', 'Speed test');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText(/has no speed test server/)).toBeOnTheScreen();
});
