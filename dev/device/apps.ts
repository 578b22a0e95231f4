import type { AppsModule } from '../../modules/device/src/apps/native';
import { derive } from '../../modules/device/src/reading';
import type { Phone } from '../phones/phone';
import { appCatalog } from './appCatalog';

export function simulatedApps(phone: Phone): AppsModule {
  const catalog = derive(phone.appCount, appCatalog);
  return {
    listPackages: async () => catalog,
    findPackages: async (names) =>
      derive(catalog, (apps) => apps.filter((app) => names.includes(app.packageName))),
  };
}
