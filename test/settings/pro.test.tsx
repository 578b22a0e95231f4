import { screen } from '@testing-library/react-native';
import { launch, pass, press, store } from '../support/app';

const storeUnlockedSettings = (services) =>
  store(services, 'settings', { onboarded: true, proUnlocked: true });

async function readProUnlocked(app) {
  return (await app.stored('settings')).proUnlocked ?? false;
}

describe.each([
  { billingResponse: 'purchased', expectedUnlocked: true, expectedMessage: 'Pro is unlocked' },
  { billingResponse: 'pending', expectedUnlocked: false, expectedMessage: /payment is pending/ },
  { billingResponse: 'cancelled', expectedUnlocked: false, expectedMessage: 'Purchase cancelled' },
  {
    billingResponse: 'failed',
    expectedUnlocked: false,
    expectedMessage: 'The purchase failed: Payment declined',
  },
  { billingResponse: 'unreachable', expectedUnlocked: false, expectedMessage: /cannot be reached/ },
])(
  'a purchase with the response $billingResponse',
  ({ billingResponse, expectedUnlocked, expectedMessage }) => {
    test('shows its message', async () => {
      await launch({ billingResponse });
      await press('Settings', 'Remove ads', /^Buy Pro/);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test(`results in proUnlocked = ${expectedUnlocked}`, async () => {
      const app = await launch({ billingResponse });
      await press('Settings', 'Remove ads', /^Buy Pro/);
      expect(await readProUnlocked(app)).toBe(expectedUnlocked);
    });
  },
);

describe('restore at startup', () => {
  test('unlocks an owned purchase', async () => {
    expect(await readProUnlocked(await launch({ proPurchase: 'purchased' }))).toBe(true);
  });

  test('locks a refunded purchase', async () => {
    expect(await readProUnlocked(await launch({ proPurchase: 'none' }, storeUnlockedSettings))).toBe(false);
  });

  test('keeps the stored unlock if the store is unreachable', async () => {
    expect(
      await readProUnlocked(await launch({ billingResponse: 'unreachable' }, storeUnlockedSettings)),
    ).toBe(true);
  });

  test('shows no error if the store is unreachable', async () => {
    await launch({ billingResponse: 'unreachable' });
    expect(screen.queryByText(/Billing service unavailable/)).toBeNull();
  });

  test('waits until the stored settings have loaded', async () => {
    const app = await launch({}, async (services) => {
      jest.spyOn(services.billing, 'restore');
      services.storage.getItem = () => new Promise((resolve) => setTimeout(resolve, 1000, null));
    });
    expect(app.billing.restore).not.toHaveBeenCalled();
    await pass(1000);
    expect(app.billing.restore).toHaveBeenCalledTimes(1);
  });

  test('does not undo a purchase that completes before its response arrives', async () => {
    const app = await launch({}, async (services) => {
      services.billing.restore = () => new Promise((resolve) => setTimeout(resolve, 2000, { pro: false }));
    });
    await press('Settings', 'Remove ads', /^Buy Pro/);
    await pass(2000);
    expect(await readProUnlocked(app)).toBe(true);
  });
});

test('a return to the foreground unlocks a pending purchase that has completed', async () => {
  const app = await launch({ proPurchase: 'pending' });
  await app.set({ foreground: false, proPurchase: 'purchased' });
  await app.set({ foreground: true });
  expect(await readProUnlocked(app)).toBe(true);
});

test('Restore purchase unlocks a pending purchase that has completed', async () => {
  const app = await launch({ proPurchase: 'pending' });
  await app.set({ proPurchase: 'purchased' });
  await press('Settings', 'Remove ads', 'Restore purchase');
  expect(await readProUnlocked(app)).toBe(true);
});

test.each([
  { proPurchase: 'none', screenName: 'Tools', expectedSlotCount: 1 },
  { proPurchase: 'purchased', screenName: 'Tools', expectedSlotCount: 0 },
  { proPurchase: 'none', screenName: 'Dashboard', expectedSlotCount: 0 },
  { proPurchase: 'none', screenName: 'Info', expectedSlotCount: 0 },
  { proPurchase: 'none', screenName: 'Sensors', expectedSlotCount: 0 },
])(
  '$screenName has $expectedSlotCount ad slots if proPurchase is $proPurchase',
  async ({ proPurchase, screenName, expectedSlotCount }) => {
    await launch({ proPurchase });
    await press(screenName);
    expect(screen.queryAllByTestId('adSlot')).toHaveLength(expectedSlotCount);
  },
);
