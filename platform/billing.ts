import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type PurchaseAndroid,
} from 'expo-iap';
import type { Billing, PurchaseOutcome } from '../src/services';

/** ID of the one-time product in the Play Console. */
const PRODUCT_ID = 'glassback_pro';

async function fetchPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`Google Play returned no price for product ${PRODUCT_ID}`);
  return price;
}

async function findPurchase(): Promise<Purchase | undefined> {
  return (await getAvailablePurchases()).find(({ productId }) => productId === PRODUCT_ID);
}

/** Google Play refunds a purchase that is unacknowledged after 3 days. A failure is retried by the next `restore`. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if ((purchase as PurchaseAndroid).isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

/** expo-iap delivers the result of `requestPurchase` through its listeners, not through the returned promise. */
async function launchPurchaseFlow(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
      requestPurchase({ type: 'in-app', request: { google: { skus: [PRODUCT_ID] } } }).catch(reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function completePurchase(purchase: Purchase): Promise<PurchaseOutcome> {
  if (purchase.purchaseState !== 'purchased') return 'pending';
  await acknowledgePurchase(purchase);
  return 'purchased';
}

export const playBilling: Billing = {
  async restore() {
    await initConnection();
    const purchase = await findPurchase();
    if (purchase) return { pro: (await completePurchase(purchase)) === 'purchased' };
    // An empty list can also mean a failed query or an empty offline cache. fetchPrice rejects if Play is unreachable.
    await fetchPrice();
    return { pro: false };
  },

  async purchase() {
    await initConnection();
    await fetchPrice();
    try {
      return await completePurchase(await launchPurchaseFlow());
    } catch (error) {
      const { code, message } = error as { code?: ErrorCode; message: string };
      if (code === ErrorCode.UserCancelled) return 'cancelled';
      const existingPurchase = code === ErrorCode.AlreadyOwned ? await findPurchase() : undefined;
      if (existingPurchase) return completePurchase(existingPurchase);
      throw new Error(message);
    }
  },

  async getState() {
    await initConnection();
    const [price, purchase] = await Promise.all([fetchPrice(), findPurchase()]);
    return { price, isPending: purchase?.purchaseState === 'pending' };
  },
};
