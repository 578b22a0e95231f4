import { expect, test } from './Phone';

test.use({ viewport: { width: 1200, height: 900 } });

const file = (name, contents) => ({
  name,
  mimeType: 'application/json',
  buffer: Buffer.from(JSON.stringify(contents)),
});

test('the panel switches phone, charging and network', async ({ phone, page }) => {
  await phone.start();
  const panel = page.getByLabel('Simulator controls');
  await panel.getByLabel('Model').selectOption('budget');
  await expect(phone.part('card:CPU')).toContainText('Offline');
  await panel.getByLabel('Charging').check();
  await expect(phone.part('card:Battery')).toContainText('Charging');
  await panel.getByLabel('Network', { exact: true }).selectOption('airplane');
  await expect(phone.part('card:Network')).toContainText('No connection');
});

test('a recording shows in the views, and a bad file changes nothing', async ({ phone, page }) => {
  await phone.start();
  const picker = page.getByLabel('Load a recording');
  await picker.setInputFiles(
    file('mine.json', {
      zones: [
        { type: 'BIG', temp: '61500' },
        { type: 'soc', temp: '80' },
      ],
    }),
  );
  await expect(phone.part('card:CPU')).toContainText('61.5 °C');
  await phone.open('Info', 'Temperature');
  await expect(phone.fact('soc')).toContainText('not a temperature');

  await picker.setInputFiles(file('notes.json', { zones: 'hot' }));
  await expect(page.getByRole('alert')).toContainText('notes.json is not a recording: zones:');
  await expect(phone.fact('BIG')).toContainText('61.5 °C');
});
