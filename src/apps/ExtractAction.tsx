import { useState, type ReactNode } from 'react';
import type { AppInfo } from '../../modules/device/src/apps/appInfo';
import { useFormat } from '../i18n/FormatProvider';
import { useRuntime } from '../runtime';
import { Action } from '../ui/Action';
import { useToast } from '../ui/ToastProvider';
import { useAttempt } from '../ui/useAttempt';
import { extractPackage } from './extractPackage';

export function ExtractAction({ app }: { app: AppInfo }): ReactNode {
  const { t } = useFormat();
  const { pickFolder } = useRuntime();
  const toast = useToast();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);

  const extract = async (): Promise<void> => {
    setBusy(true);
    await attempt(t('apps.extractFailed'), async () => {
      const folder = await pickFolder();
      if (!folder) return;
      const names = await extractPackage(app, folder);
      toast(t('apps.extracted', { count: names.length, name: names[0] }));
    });
    setBusy(false);
  };

  return <Action label={t(busy ? 'apps.extracting' : 'apps.extract')} disabled={busy} onPress={extract} />;
}
