import { expect, test } from './Phone';

test('every dashboard card opens its screen', async ({ phone, page }) => {
  await phone.start({ usage: true });
  const memory = ['RAM', 'Internal storage', 'External storage'];
  for (const card of ['CPU', ...memory, 'Battery', 'Sensors', 'Network', 'Screen time', 'Apps']) {
    await phone.part(`card:${card}`).click();
    await expect(page.getByRole('heading').first()).toHaveText(memory.includes(card) ? 'Memory' : card);
    if (card !== 'Apps') await phone.press('Back');
  }
});

test('apps are filtered, sorted and searched', async ({ phone }) => {
  await phone.start();
  await phone.open('Apps');
  await expect(phone.text('100 apps')).toBeVisible();
  await expect(phone.part(/^app:/).first()).toContainText('Bank');
  await phone.choose('System');
  await expect(phone.text('400 apps')).toBeVisible();
  await phone.choose('All');
  await phone.press('Sort by');
  await phone.choose('Size');
  await expect(phone.text('155 MB')).toBeVisible();
  await phone.search('  camara FACIL  3');
  await expect(phone.part(/^app:/)).toHaveText([/Cámara Fácil 3/]);
});

test('apps that could not be read are counted', async ({ phone }) => {
  await phone.start({ model: 'locked' });
  await phone.open('Apps');
  await expect(phone.text('13 apps could not be read')).toBeVisible();
});

test('an app’s lists expand, and its package is extracted, cancelled or cleaned up', async ({ phone }) => {
  await phone.start({ folderPicker: 'cancels' });
  await phone.open('Apps');
  await phone.search('chat');
  await phone.part('app:com.example.chat').click();
  await expect(phone.fact('Installer')).toContainText('Google Play');
  await phone.press(/^Providers/);
  await expect(phone.text('com.example.chat.Provider2')).toBeVisible();

  await phone.press('Extract package');
  await expect(phone.text(/Saved|Could not/)).toBeHidden();
  await phone.set({ folderPicker: 'picks', diskFull: true });
  await phone.press('Extract package');
  await expect(phone.text('Could not extract the package: No space left on device')).toBeVisible();
  expect(await phone.output('pickedFolder')).toBe('');
  await phone.set({ diskFull: false });
  await phone.press('Extract package');
  await expect(phone.text('Saved Chat-1.0.0.backup.apk and its splits')).toBeVisible();
  expect((await phone.output('pickedFolder')).split(' ')).toHaveLength(3);
});

test('acceptance 12: a slice of target SDK, its legend row and its bar list only those apps', async ({
  phone,
  page,
}) => {
  await phone.start({ model: 'budget' });
  await phone.open('Tools', 'App analyzer');
  // API 35 has 101 of the 120 apps, and API 34 the next five.
  const angle = (2 * Math.PI * 103.5) / 120;
  const position = { x: 96 + 75 * Math.sin(angle), y: 96 - 75 * Math.cos(angle) };
  const ways = [
    () => page.getByRole('img', { name: 'Share of apps' }).click({ position }),
    () => phone.part('legend:API 34').click(),
    () => phone.part('bar:API 34').click(),
  ];
  for (const open of ways) {
    await open();
    await expect(phone.part(/^app:/)).toHaveText([/Browser/, /Recipes/, /Transit/, /Video/, /Weather 2/]);
    await phone.press('Back');
  }
  await ways[0]();
  for (let index = 0; index < 5; index++) {
    await phone.part(/^app:/).nth(index).click();
    await expect(phone.fact('Target SDK')).toHaveText('Target SDK34');
    await phone.press('Back');
  }
});

test('permissions are ranked, and open their apps', async ({ phone }) => {
  await phone.start();
  await phone.open('Tools', 'Permission analyzer');
  await expect(phone.part(/^bar:/).first()).toHaveText('INTERNET250');
  await phone.part('bar:CAMERA').click();
  await expect(phone.text('72 apps')).toBeVisible();
});

test('the app list mounts fewer than 60 rows after a switch to another tab and back', async ({ phone }) => {
  await phone.start();
  await phone.open('Apps');
  await phone.choose('All');
  await expect(phone.text('500 apps')).toBeVisible();
  await phone.open('Tools', 'Widgets', 'Back');
  await phone.open('Apps');
  await expect(phone.part(/^app:/).first()).toBeVisible();
  expect(await phone.part(/^app:/).count()).toBeLessThan(60);
});

test('the app list mounts fewer than 60 rows after a visit to an app detail screen', async ({ phone }) => {
  await phone.start();
  await phone.open('Apps', 'Bank', 'Back');
  await expect(phone.part(/^app:/).first()).toBeVisible();
  expect(await phone.part(/^app:/).count()).toBeLessThan(60);
});
