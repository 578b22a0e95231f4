import { expect, test } from './Phone';

test('ad slots stay removed after a purchase and a restart with the store unreachable', async ({ phone }) => {
  await phone.start();
  await phone.open('Tools', 'Glassback Pro', 'Buy Pro');
  await expect(phone.text('Pro is unlocked')).toBeVisible();

  await phone.set({ billingResponse: 'unreachable' });
  await phone.restart();
  await phone.open('Tools');
  await expect(phone.button('Widgets')).toBeVisible();
  await expect(phone.part('adSlot')).toHaveCount(0);
});
