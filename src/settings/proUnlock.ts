import type { Runtime } from '../runtime';
import type { PurchaseOutcome } from '../services';
import { SETTINGS, updateSettings } from '../store/settings';

/** Stores the billing service's answer in `proUnlocked` and returns it. If it rejects, `proUnlocked` is unchanged. */
export async function restorePro({ billing, vault }: Runtime): Promise<boolean> {
  const settingsRecord = vault.open(SETTINGS);
  await settingsRecord.loaded;
  // Compared with the value from before the request, so a slow `pro: false` cannot undo a newer purchase.
  const wasUnlocked = settingsRecord.value.proUnlocked;
  const { pro } = await billing.restore();
  if (pro !== wasUnlocked) await updateSettings(vault, { proUnlocked: pro });
  return pro;
}

/** Sets `proUnlocked` only for the outcome `purchased`. */
export async function purchasePro({ billing, vault }: Runtime): Promise<PurchaseOutcome> {
  const outcome = await billing.purchase();
  if (outcome === 'purchased') await updateSettings(vault, { proUnlocked: true });
  return outcome;
}
