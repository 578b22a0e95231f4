import { expect, test, type Phone } from './Phone';

async function runCheck(phone: Phone) {
  for (const [step, pose] of [
    [1, 'lying'],
    [2, 'rotating'],
    [3, 'held'],
  ] as const) {
    await expect(phone.text(`Step ${step} of 3`)).toBeVisible();
    await phone.set({ pose, covered: false });
    await phone.press(/^(Start|Repeat this step)$/);
  }
  await expect(phone.text(/^[1-6] s$/)).toBeVisible();
  await phone.set({ covered: true });
  await expect(phone.button('Check again')).toBeVisible();
}

test('the list is live, searchable, and follows a dynamic sensor', async ({ phone }) => {
  await phone.start();
  await phone.press('Sensors');
  await expect(phone.part('sensor:1:LSM6DSO:0')).toContainText(
    /STMicro.*0\.17\smA.*78\.45\sm\/s²9\.[78]\d\d/,
  );
  await expect(phone.part('sensor:1:LSM6DSO:1')).toContainText('Wake-up');

  await phone.press('Search sensors');
  await phone.search('  PRÓXIMITY ');
  await expect(phone.part(/^sensor:/)).toHaveText([/Far5 cm/]);
  await phone.set({ covered: true });
  await expect(phone.part(/^sensor:/)).toHaveText([/Near0 cm/]);

  await phone.search('controller');
  await expect(phone.text('Nothing matches')).toBeVisible();
  await phone.set({ dynamicSensor: true });
  await expect(phone.part(/^sensor:/)).toHaveText([/Dynamic.*0\.00\drad\/s/]);
  await phone.press('Gyroscope');
  await phone.set({ dynamicSensor: false });
  await expect(phone.text('This sensor was disconnected')).toBeVisible();
  expect(await phone.output('sensorListeners')).toBe(0);
});

test('a budget phone says what it lacks', async ({ phone }) => {
  await phone.start({ model: 'budget' });
  await phone.press('Sensors');
  await expect(phone.text('No compass')).toBeVisible();
  expect((await phone.share('Share all')).text).toMatch(/Vendor: MTK[^]*NOT ON THIS PHONE\nGyroscope/);
});

test('the detail screen changes rate, toggles lines, pauses, reads a point and resets', async ({
  phone,
  page,
}) => {
  await phone.start({ pose: 'walking', fault: 'garbled' });
  await phone.press('Sensors', 'Accelerometer');
  await phone.choose('200 Hz');
  await expect(phone.part('figure:Asked for 200')).toContainText('200.0 Hz');
  await phone.skip(10_000);
  await expect(phone.part('sampleCount')).toContainText('impossible values left out');

  const chart = page.getByRole('img', { name: 'Live chart' });
  await page.getByRole('checkbox', { name: 'X', exact: true }).click();
  await expect(chart.locator('path')).toHaveCount(2);
  await expect(chart.locator('path').first()).toHaveAttribute('d', /^M[\d.,LMZ-]{500,}$/);

  await phone.press('Pause');
  await expect.poll(() => phone.output('sensorListeners')).toBe(0);
  await chart.click();
  await expect(phone.text(/Showing the sample at -5\.\d\d s/)).toBeVisible();
  await phone.press('Reset');
  await expect(phone.part('sampleCount')).toHaveText('0 samples');
  await phone.press('Resume');
  await expect(phone.part('sampleCount')).toContainText(/\d{3}\ssamples/);
});

test('the compass follows the screen’s rotation', async ({ phone }) => {
  await phone.start();
  await phone.press('Sensors', 'Search sensors');
  await phone.search('geomag');
  await phone.press('Geomagnetic');
  // The compass updates only while it is inside the viewport.
  await phone.part('figure:Magnetic').scrollIntoViewIfNeeded();
  await expect(phone.part('figure:Magnetic')).toContainText('40°');
  await phone.set({ screenRotation: 1 });
  await expect(phone.part('figure:Magnetic')).toContainText('130°');
});

test('a trigger sensor counts its events', async ({ phone }) => {
  await phone.start();
  await phone.press('Sensors', 'Significant motion');
  await expect(phone.text('Waiting for a trigger.')).toBeVisible();
  await phone.set({ pose: 'walking' });
  await expect(phone.fact('Event 2')).toContainText(/\d:\d\d:\d\d/);
});

test('a recording ended by a full disk survives a restart, and is shared and deleted', async ({ phone }) => {
  await phone.start();
  await phone.press('Sensors', 'Gyroscope', /^Record$/);
  await expect(phone.text(/Recording: [3-9] s/)).toBeVisible();
  await phone.set({ diskFull: true });
  await expect(phone.text('storage is full')).toBeVisible();
  await phone.set({ diskFull: false });
  await phone.restart();

  await phone.press('Sensors', 'Recordings');
  const { fileName, text } = await phone.share('Share: Gyroscope');
  const [header, ...rows] = text.trimEnd().split('\n');
  expect(fileName).toMatch(/^gyroscope-\d{8}T\d{9}Z\.csv$/);
  expect(header).toBe('elapsed (s),time (UTC),x (rad/s),y (rad/s),z (rad/s),accuracy');
  expect(rows.length).toBeGreaterThan(90);
  await phone.press('Delete: Gyroscope', /^Delete$/);
  await expect(phone.text('No recordings yet')).toBeVisible();
});

test('a healthy phone that is held is asked to repeat, and then passes', async ({ phone }) => {
  await phone.start({ pose: 'held' });
  await phone.press('Sensors', 'Check the sensors', 'Start');
  await expect(phone.text('The phone was held or moved')).toBeVisible();
  await runCheck(phone);
  await expect(phone.part('figure:Good')).toContainText('6');
  expect((await phone.share('Share')).text).toMatch(
    /Flagship 9[^]*Accelerometer: Good\nGravity 9\.81 m\/s² \(expected 9\.31 to 10\.31\)/,
  );
});

test('a biased gyroscope is a likely fault only the second time', async ({ phone }) => {
  await phone.start({ fault: 'biased', faultySensor: 'gyroscope' });
  await phone.press('Sensors', 'Check the sensors');
  await runCheck(phone);
  await expect(phone.part('result:gyroscope')).toContainText(
    /Check againDrift 0\.0[78]\d* rad\/s \(limit 0\.01\)/,
  );
  await phone.press('Check again');
  await runCheck(phone);
  await expect(phone.part('result:gyroscope')).toContainText('Likely fault');
  await expect(phone.part('figure:Good')).toContainText('5');
});
