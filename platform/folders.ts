import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from '../src/services';

/** In a volume's root directory, `entry.name` has a volume ID prefix, as in `1234-5678:Chat.backup.apk`. */
function getFileName(entry: Directory | File): string {
  return entry.name.replace(/^[^:]*:/, '');
}

function createDirectoryAdapter(directory: Directory): Folder {
  return {
    names: async () => directory.list().map(getFileName),
    // A copy keeps its source's name, and a file in a picked folder cannot be renamed. So it is named in the cache.
    copyIn: async (sourcePath, name) => {
      const staged = new File(Paths.cache, name);
      try {
        await new File(`file://${sourcePath}`).copy(staged, { overwrite: true });
        await staged.copy(directory);
      } finally {
        if (staged.exists) staged.delete();
      }
    },
    remove: async (name) =>
      directory
        .list()
        .find((entry) => getFileName(entry) === name)
        ?.delete(),
  };
}

export async function pickFolder(): Promise<Folder | null> {
  try {
    return createDirectoryAdapter(await Directory.pickDirectoryAsync());
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
