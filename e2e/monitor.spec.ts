import { expect, test, type Phone } from './Phone';

async function startMonitor(phone: Phone) {
  await phone.start();
  await phone.open('Tools', 'Floating monitor', 'Grant access');
  await phone.page.getByRole('switch').click();
  await expect(phone.page.getByRole('switch')).toBeChecked();
}

test('acceptance 11: after a switch to °F, the running floating monitor shows °F', async ({
  phone,
  page,
}) => {
  await startMonitor(phone);
  await expect(page.getByLabel('Simulated overlay')).toContainText(/CPU temp\. \d\d\.\d °C/);
  await phone.press('Back');
  await phone.changeSetting('Temperature unit', 'Fahrenheit (°F)');
  await expect(page.getByLabel('Simulated overlay')).toContainText(/CPU temp\. 1\d\d\.\d °F/);
});

test('the Stop action of the notification turns the switch off', async ({ phone, page }) => {
  await startMonitor(phone);
  await phone.press('Controls', 'Stop');
  await expect(page.getByRole('switch')).not.toBeChecked();
});
