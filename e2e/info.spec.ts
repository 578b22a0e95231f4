import { expect, test } from './Phone';

const SECTIONS = [
  'Device',
  'System',
  'CPU',
  'Battery',
  'Network',
  'Connectivity',
  'Display',
  'Memory',
  'Sensors',
  'Temperature',
];

test('acceptance 1: with every permission skipped, the dashboard has values and offers usage access', async ({
  phone,
}) => {
  await phone.install();
  await expect(phone.page.getByRole('button', { name: /^Allow: / })).toHaveCount(6);
  await phone.press('Skip all');
  await expect(phone.part('card:RAM')).toContainText(/6\d %/);
  await expect(phone.part('card:Internal storage')).toContainText('91.7 GB');
  await expect(phone.part('card:Battery')).toContainText('78 %');
  await expect(phone.part('card:CPU')).toContainText(/\d [GM]Hz/);
  await expect(phone.part('card:Screen time')).toContainText('Grant access');
  await phone.press('Grant access');
  await expect(phone.part('card:Screen time')).toContainText(/\d+ (min|s)Today/);
});

for (const model of ['flagship', 'budget'] as const) {
  test(`acceptance 2: charging shows Charging, and watts are |mA| × V (${model})`, async ({ phone }) => {
    await phone.start({ model, charging: true });
    await phone.press('Battery');
    await expect(phone.fact('Status')).toHaveText('StatusCharging');
    await phone.set({ foreground: false });
    await phone.page.waitForTimeout(100);
    const [ma, volts, watts] = await Promise.all(
      ['Current', 'Voltage', 'Power'].map((label) => phone.number(`fact:${label}`)),
    );
    expect(watts).toBeGreaterThan(1);
    expect(Math.abs(watts - (Math.abs(ma) * volts) / 1000)).toBeLessThanOrEqual(0.01);
  });
}

test('acceptance 5: the IMEI is restricted by the OS', async ({ phone }) => {
  await phone.start({ phone: true });
  await phone.open('Info', 'Device');
  await expect(phone.fact('IMEI')).toContainText('Restricted by OS');
});

test('on Android 9 the IMEI appears once its permission is granted', async ({ phone }) => {
  await phone.start({ model: 'budget' });
  await phone.open('Info', 'Device');
  await expect(phone.fact('IMEI')).toContainText('Requires permission');
  await phone.press('Allow: Phone state');
  await expect(phone.fact('IMEI')).toContainText('001234567890124');
});

test('a permission that Android will not ask for again leads to the settings', async ({ phone }) => {
  await phone.install({ promptAnswer: 'denyForGood' });
  await phone.press('Allow: Location');
  await expect(phone.button('Open settings')).toBeVisible();
});

test('acceptance 11: the temperature zones follow °F, also after a restart', async ({ phone }) => {
  await phone.start();
  await phone.changeSetting('Temperature unit', /Fahrenheit/);
  await expect(phone.part('card:CPU')).toContainText('°F');
  await phone.restart();
  await phone.open('Info', 'Temperature');
  await expect(phone.fact('cpu-0-0')).toContainText(/(9\d|10\d)\.\d °F/);
  expect((await phone.share('Share all')).text).not.toContain('°C');
});

test('on the locked-down phone no view shows a blank, NaN or a false 0', async ({ phone }) => {
  await phone.start({ model: 'locked' });
  await expect(phone.part('card:CPU')).toContainText('Restricted by OS');
  await expect(phone.page.locator('main')).not.toContainText(/NaN|undefined|\b0 (B|MHz|W|%)/);
  for (const section of SECTIONS) {
    await phone.open('Info', section);
    const { text } = await phone.share('Share all');
    const facts = text.split('\n').filter((line) => line.includes(':') && !line.startsWith('FIFO'));
    expect(
      facts.filter((line) => /:\s*$|NaN|undefined|null|unknown|: -?0(\.0+)?( |$)|Unavailable$/.test(line)),
    ).toEqual([]);
    expect(facts.length).toBeGreaterThan(2);
    await phone.press('Back');
  }
  await phone.press('Camera');
  await expect(phone.text('Restricted by OS')).toBeVisible();
});

test('a long press copies a value, and Share all covers every camera', async ({ phone, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.start();
  await phone.open('Info', 'Camera');
  await phone.choose(/Front/);
  await phone.fact('Aperture').click({ delay: 700 });
  await expect(phone.text('Copied: Aperture')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('f/2.2');

  const { fileName, text } = await phone.share('Share all');
  expect(fileName).toBe('glassback-camera.txt');
  expect(text.match(/Megapixels: .*/g)).toEqual([
    'Megapixels: 49.9 MP',
    'Megapixels: 8.0 MP',
    'Megapixels: 12.0 MP',
  ]);
});

test('a failed save shows an error and keeps the choice', async ({ phone }) => {
  await phone.start();
  await phone.set({ diskFull: true });
  await phone.changeSetting('Language', 'Español');
  await expect(phone.text('No se pudo guardar')).toBeVisible();
  await expect(phone.part('card:Memoria interna')).toContainText('91,7 GB');
});

test.describe('on a phone set to Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('the app starts in Spanish', async ({ phone }) => {
    await phone.install();
    await expect(phone.button('Omitir todos')).toBeVisible();
  });
});
