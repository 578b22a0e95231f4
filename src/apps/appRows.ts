import type { TFunction } from 'i18next';
import type { AppInfo } from '../../modules/device/src/apps/appInfo';
import { derive, isMissing, type Reading } from '../../modules/device/src/reading';
import { amount, measure } from '../i18n/values';
import type { Fact } from '../ui/rows';

const STORES = new Map([
  ['com.android.vending', 'Google Play'],
  ['org.fdroid.fdroid', 'F-Droid'],
  ['com.sec.android.app.samsungapps', 'Galaxy Store'],
  ['com.amazon.venezia', 'Amazon Appstore'],
  ['com.huawei.appmarket', 'AppGallery'],
]);

export function installerName({ installer, isSystem }: AppInfo, t: TFunction): Reading<string> {
  if (isMissing(installer)) return isSystem ? t('apps.preinstalled') : installer;
  return STORES.get(installer) ?? installer;
}

export function appRows(app: AppInfo, t: TFunction): Fact[] {
  return [
    { label: t('apps.package'), value: app.packageName },
    { label: t('apps.version'), value: app.versionName },
    { label: t('apps.versionCode'), value: String(app.versionCode) },
    { label: t('apps.minSdk'), value: amount(app.minSdk) },
    { label: t('apps.targetSdk'), value: amount(app.targetSdk) },
    { label: t('apps.installer'), value: installerName(app, t) },
    { label: t('apps.installLocation'), value: t(`apps.locations.${app.installLocation}`) },
    { label: t('apps.orders.installed'), value: measure('date', derive(app.installedAt, Date.parse)) },
    { label: t('apps.size'), value: measure('bytes', app.sizeBytes) },
    { label: `${t('apps.signature')} SHA-256`, value: app.signatureSha256 },
  ];
}
