import { expect, test } from './Phone';

test('acceptance 3: with location off, the Wi-Fi analyzer explains and offers the settings', async ({
  phone,
}) => {
  await phone.start({ locationOn: false });
  await phone.open('Tools', 'Wi-Fi analyzer');
  await expect(phone.text('only while location is on')).toBeVisible();
  await expect(phone.button('Scan')).toBeHidden();
  await phone.press('Open settings', 'Grant access');
  await expect(phone.button('Scan')).toBeVisible();
});

test('acceptance 4: the fifth scan shows the throttled banner with cached results', async ({ phone }) => {
  await phone.start({ location: true });
  await phone.open('Tools', 'Wi-Fi analyzer', 'Scan', 'Scan', 'Scan', 'Scan');
  await expect(phone.button('Scan')).toBeEnabled();
  await expect(phone.text('Scan throttled')).toBeHidden();
  await phone.press('Scan');
  await expect(phone.text(/Scan throttled.*These results are \d+ s old/)).toBeVisible();
  await expect(phone.text('Café <guest>')).toBeVisible();
  await phone.choose('6 GHz');
  await expect(phone.text('Channel 37 · Wi-Fi 7 · WPA3')).toBeVisible();
});

test('acceptance 6: a deselected item is not deleted or counted, and a record appears', async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.open('Tools', 'Junk cleaner', 'Allow: Storage access');
  await expect(phone.button('Allow')).toBeHidden();
  await phone.press('Scan');
  await expect(phone.button('Delete 141 MB')).toBeVisible();
  await page.getByRole('checkbox', { name: /^com\.example\.chat-97\.apk/ }).click();
  await phone.press('Delete 77.0 MB');
  await expect(phone.text('Delete 104 files?')).toBeVisible();
  await phone.press(/^Delete$/);

  // One file of 3 MB is locked.
  await expect(phone.part('figure:Freed')).toContainText('74.0 MB');
  await expect(phone.text('1 file could not be deleted')).toBeVisible();
  await expect(phone.text('.chartboost/locked.bin')).toBeVisible();
  await phone.press('Scan');
  await expect(phone.text('com.example.chat-97.apk')).toBeVisible();

  await phone.restart();
  await phone.open('Tools', 'Junk cleaner');
  await expect(phone.text('Cache files, Old packages, Ad files')).toBeVisible();
  await expect(phone.text('74.0 MB')).toBeVisible();
});

test('acceptance 9: in airplane mode Start is disabled with No connection', async ({ phone }) => {
  await phone.start({ network: 'airplane' });
  await phone.open('Tools', 'Speed test');
  await expect(phone.text('No connection')).toBeVisible();
  await expect(phone.button('Start')).toBeDisabled();
  await phone.set({ network: 'cellular' });
  await expect(phone.button('Start')).toBeEnabled();
});

test('acceptance 10: a speed test deleted from the history stays deleted', async ({ phone }) => {
  await phone.start();
  await phone.open('Tools', 'Speed test', 'Start');
  await expect(phone.text(/[\d.]+ down, [\d.]+ up/)).toBeVisible({ timeout: 30_000 });
  await phone.restart();
  await phone.open('Tools', 'Speed test', /^Delete: /, /^Delete$/);
  await expect(phone.text('No results yet')).toBeVisible();
  await phone.restart();
  await phone.open('Tools', 'Speed test');
  await expect(phone.button('Start')).toBeEnabled();
  await expect(phone.text('No results yet')).toBeVisible();
});

test('data usage and screen time ask for access, and then list apps', async ({ phone }) => {
  await phone.start();
  await phone.open('Tools', 'Data usage', 'Grant access');
  await phone.choose('This month');
  await phone.choose('Wi-Fi');
  await expect(phone.part('figure:Mobile')).toContainText(/\d [MG]B/);
  await expect(phone.text('Android system')).toBeVisible();
  await phone.press('Back', 'Screen time');
  await phone.choose('7 days');
  await expect(phone.button('Chat')).toContainText(/\d h \d+ min/);
});
