import * as iap from 'expo-iap';
import { playBilling } from '../../platform/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const COMPLETED_PURCHASE = {
  productId: 'glassback_pro',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};
const PENDING_PURCHASE = { ...COMPLETED_PURCHASE, purchaseState: 'pending' };
const removeListener = jest.fn();

/** Makes `requestPurchase` send `event` to the callback that was registered with `addListener`. */
function emitOnRequest(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '2,99 €' }]);
  iap.finishTransaction.mockResolvedValue(undefined);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
});

describe('purchase', () => {
  test('acknowledges a completed purchase without consuming it', async () => {
    emitOnRequest(iap.purchaseUpdatedListener, COMPLETED_PURCHASE);
    await playBilling.purchase();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: COMPLETED_PURCHASE, isConsumable: false });
  });

  test('returns purchased even if the acknowledgement fails', async () => {
    emitOnRequest(iap.purchaseUpdatedListener, COMPLETED_PURCHASE);
    iap.finishTransaction.mockRejectedValue(new Error('Network error'));
    expect(await playBilling.purchase()).toBe('purchased');
  });

  test('returns pending for a pending purchase', async () => {
    emitOnRequest(iap.purchaseUpdatedListener, PENDING_PURCHASE);
    expect(await playBilling.purchase()).toBe('pending');
  });

  test('returns cancelled for UserCancelled', async () => {
    emitOnRequest(iap.purchaseErrorListener, { code: iap.ErrorCode.UserCancelled });
    expect(await playBilling.purchase()).toBe('cancelled');
  });

  test('returns purchased for AlreadyOwned if the existing purchase is complete', async () => {
    emitOnRequest(iap.purchaseErrorListener, { code: iap.ErrorCode.AlreadyOwned });
    iap.getAvailablePurchases.mockResolvedValue([COMPLETED_PURCHASE]);
    expect(await playBilling.purchase()).toBe('purchased');
  });

  test('rejects with the message of any other error', async () => {
    emitOnRequest(iap.purchaseErrorListener, { code: iap.ErrorCode.ServiceError, message: 'Service error' });
    await expect(playBilling.purchase()).rejects.toThrow('Service error');
  });

  test('removes both listeners', async () => {
    emitOnRequest(iap.purchaseUpdatedListener, COMPLETED_PURCHASE);
    await playBilling.purchase();
    expect(removeListener).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  test.each([
    ['a completed purchase', true, [COMPLETED_PURCHASE]],
    ['a pending purchase', false, [PENDING_PURCHASE]],
    ['another product', false, [{ ...COMPLETED_PURCHASE, productId: 'other' }]],
    ['no purchase', false, []],
  ])('with %s returns pro = %s', async (_, expectedPro, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await playBilling.restore()).toEqual({ pro: expectedPro });
  });

  test.each([
    ['an unacknowledged purchase', 1, COMPLETED_PURCHASE],
    ['an acknowledged purchase', 0, { ...COMPLETED_PURCHASE, isAcknowledgedAndroid: true }],
    ['a pending purchase', 0, PENDING_PURCHASE],
  ])('acknowledges %s %i times', async (_, expectedCallCount, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    await playBilling.restore();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('rejects if the purchase list is empty and Google Play is unreachable', async () => {
    iap.fetchProducts.mockRejectedValue(new Error('Network error'));
    await expect(playBilling.restore()).rejects.toThrow('Network error');
  });
});

test('getState returns the localized price and the pending flag', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);
  expect(await playBilling.getState()).toEqual({ price: '2,99 €', isPending: true });
});
