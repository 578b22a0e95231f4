export const pro = {
  title: 'Glassback Pro',
  offerTitle: 'Remove ads',
  offerText:
    'One payment through Google Play removes the ad slots for good. Every reading, tool and test stays free.',
  adBadge: 'Ad',
  adText: 'Pay once to remove ads',
  buy: 'Buy Pro',
  buyForPrice: 'Buy Pro for {{price}}',
  restore: 'Restore purchase',
  unlocked: 'Pro is unlocked',
  thanks: 'Thank you for supporting Glassback. The ad slots are gone.',
  pending:
    'Your payment is pending. Once Google Play confirms it, press Restore purchase or reopen Glassback.',
  cancelled: 'Purchase cancelled',
  notOwned: 'Google Play has no completed Pro purchase for this account.',
  storeUnreachable: 'Google Play cannot be reached. Check your connection and try again.',
  purchaseFailed: 'The purchase failed',
  restoreFailed: 'Could not restore the purchase',
};
