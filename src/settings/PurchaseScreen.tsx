import { useState, type ReactNode } from 'react';
import { isMissing, valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts, type Facts } from '../live/useFacts';
import { useRuntime } from '../runtime';
import type { BillingState } from '../services';
import { useSettings } from '../store/settings';
import { Action } from '../ui/Action';
import { Instruction } from '../ui/Instruction';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useToast } from '../ui/ToastProvider';
import { useAttempt } from '../ui/useAttempt';
import { purchasePro, restorePro } from './proUnlock';

const BILLING_STATE: Facts<BillingState> = {
  key: ['billingState'],
  refresh: 'onReturn',
  read: (_, { billing }) => billing.getState(),
};

export function PurchaseScreen(): ReactNode {
  const { t } = useFormat();
  const runtime = useRuntime();
  const showToast = useToast();
  const runWithErrorToast = useAttempt();
  const [{ proUnlocked }] = useSettings();
  const [isRequestActive, setIsRequestActive] = useState(false);
  const billingQuery = useFacts(proUnlocked ? undefined : BILLING_STATE);
  const billingState = valueOr(billingQuery.value, undefined);

  const runBillingRequest = async (
    failureMessage: string,
    sendRequest: () => Promise<void>,
  ): Promise<void> => {
    setIsRequestActive(true);
    await runWithErrorToast(failureMessage, sendRequest);
    setIsRequestActive(false);
    await runtime.queries.invalidateQueries({ queryKey: BILLING_STATE.key });
  };

  const handlePurchase = (): Promise<void> =>
    runBillingRequest(t('pro.purchaseFailed'), async () => {
      if ((await purchasePro(runtime)) === 'cancelled') showToast(t('pro.cancelled'));
    });

  const handleRestore = (): Promise<void> =>
    runBillingRequest(t('pro.restoreFailed'), async () => {
      if (!(await restorePro(runtime))) showToast(t('pro.notOwned'));
    });

  return (
    <Screen title={t('pro.title')}>
      {proUnlocked ? (
        <Instruction icon="check-decagram" title={t('pro.unlocked')} text={t('pro.thanks')} />
      ) : (
        <Instruction icon="star-four-points" title={t('pro.offerTitle')} text={t('pro.offerText')}>
          {isMissing(billingQuery.value) && (
            <Notice icon="cloud-off-outline" text={t('pro.storeUnreachable')} />
          )}
          {billingState?.isPending && <Notice icon="timer-sand" text={t('pro.pending')} />}
          <Action
            label={billingState ? t('pro.buyForPrice', { price: billingState.price }) : t('pro.buy')}
            disabled={isRequestActive || billingState?.isPending}
            onPress={handlePurchase}
          />
          <Action
            emphasis="text"
            label={t('pro.restore')}
            disabled={isRequestActive}
            onPress={handleRestore}
          />
        </Instruction>
      )}
    </Screen>
  );
}
