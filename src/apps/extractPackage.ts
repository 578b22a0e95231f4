import type { AppInfo } from '../../modules/device/src/apps/appInfo';
import { valueOr } from '../../modules/device/src/reading';
import type { Folder } from '../services';
import { fileNamePart } from '../ui/fileName';

/** The word "backup" also keeps these files out of the junk cleaner. */
function copyNames(app: AppInfo, copy: number): string[] {
  const label = fileNamePart(app.label) || fileNamePart(app.packageName);
  const version = fileNamePart(valueOr(app.versionName, '')) || app.versionCode;
  const stem = `${label}-${version}${copy > 1 ? `-${copy}` : ''}`;
  return app.files.map((path, index) => {
    // Shortened names of splits can coincide, so each has its number too.
    const split = index === 0 ? '' : `.${index}-${fileNamePart(path.replace(/^.*\/(split_)?|\.apk$/g, ''))}`;
    return `${stem}${split}.backup.apk`;
  });
}

/** Copies an app's package and all its splits under names that are free. If any copy fails, none is left. */
export async function extractPackage(app: AppInfo, folder: Folder): Promise<string[]> {
  const taken = new Set((await folder.names()).map((name) => name.toLowerCase()));
  let copy = 1;
  while (copyNames(app, copy).some((name) => taken.has(name.toLowerCase()))) copy += 1;
  const names = copyNames(app, copy);
  try {
    for (const [index, name] of names.entries()) await folder.copyIn(app.files[index], name);
    return names;
  } catch (error) {
    await Promise.allSettled(names.map((name) => folder.remove(name)));
    throw error;
  }
}
