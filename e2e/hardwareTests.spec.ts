import { expect, test } from './Phone';

test.use({ hasTouch: true });

test('acceptance 7: two fingers pass the multi-touch test, and the report shows it after a restart', async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.open('Tools', 'Hardware tests', 'Multi-touch', 'Start');
  await expect(phone.part('touchArea')).toBeVisible();

  const cdpSession = await page.context().newCDPSession(page);
  const touchPoints = [
    { id: 0, x: 100, y: 250 },
    { id: 1, x: 280, y: 550 },
  ];
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(phone.part('figure:Most fingers at once')).toContainText('2');
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(phone.part('testStatus')).toContainText('Passed');

  await phone.restart();
  await phone.open('Tools', 'Hardware tests', 'View report');
  await expect(phone.part('test:multiTouch')).toContainText('Passed');
});

test('acceptance 8: the NFC test shows Skipped on a phone without NFC', async ({ phone }) => {
  await phone.start({ model: 'budget' });
  await phone.open('Tools', 'Hardware tests');
  await expect(phone.part('test:nfc')).toContainText('Skipped');
});

test('Next test visits all 17 tests and ends at the report', async ({ phone }) => {
  await phone.start();
  await phone.open('Tools', 'Hardware tests', 'Display');
  for (let position = 2; position <= 17; position++) {
    await phone.press('Next test');
    await expect(phone.text(`Test ${position} of 17`)).toBeVisible();
  }
  await phone.press('View report');
  await expect(phone.text('Test report')).toBeVisible();
});

test('the display test fills the whole app window', async ({ phone, page }) => {
  await phone.start();
  await phone.open('Tools', 'Hardware tests', 'Display', 'Start');
  expect(await phone.button('Red').boundingBox()).toEqual(await page.locator('main').boundingBox());
});
