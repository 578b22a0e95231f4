import { launch, press, store } from '../support/app';

const FLASHLIGHT_RESULT = {
  id: '1',
  testKey: 'flashlight',
  status: 'failed',
  runAt: '2027-01-10T09:30:00Z',
  note: 'manual',
};

async function launchWithStoredResult() {
  const app = await launch({ model: 'budget' }, (services) =>
    store(services, 'testResults', [FLASHLIGHT_RESULT]),
  );
  await press('Tools', 'Hardware tests');
  return app;
}

test.each([
  ['the phone model', /^Simulated Budget 3, Android 9$/m],
  ['a result with its time', /^Flashlight: Failed \(Marked by hand Jan 10, 2027, 10:30\sAM\)$/m],
  ['a skipped test', /^NFC: Skipped \(Not on this phone\)$/m],
  ['an untested test', /^Display: Not tested$/m],
])('the shared report includes %s', async (_, expectedLine) => {
  const app = await launchWithStoredResult();
  await press('View report', 'Share');
  expect(app.outputs().shared.text).toMatch(expectedLine);
});

test('a new result replaces the previous result of the same test', async () => {
  const app = await launchWithStoredResult();
  await press('Flashlight', 'Test again', 'Pass');
  expect(await app.stored('testResults')).toMatchObject([{ testKey: 'flashlight', status: 'passed' }]);
});

test('cancelling the clear dialog keeps the results', async () => {
  const app = await launchWithStoredResult();
  await press('View report', 'Clear all results', 'Cancel');
  expect(await app.stored('testResults')).toEqual([FLASHLIGHT_RESULT]);
});

test('confirming the clear dialog deletes the results', async () => {
  const app = await launchWithStoredResult();
  await press('View report', 'Clear all results', 'Delete');
  expect(await app.stored('testResults')).toEqual([]);
});
