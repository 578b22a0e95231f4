import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RecordingFiles } from '../src/services';

const folder = (): Directory => new Directory(Paths.document, 'recordings');

export const recordings: RecordingFiles = {
  append: async (name, text) => {
    const file = new File(folder(), name);
    if (!file.exists) file.create({ intermediates: true });
    file.write(text, { append: true });
  },
  list: async () =>
    (folder().exists ? folder().list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified })),
  share: (name) => shareAsync(new File(folder(), name).uri, { mimeType: 'text/csv' }),
  remove: async (name) => new File(folder(), name).delete(),
};
