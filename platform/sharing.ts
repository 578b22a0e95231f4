import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../src/services';

export const sharing: Sharing = {
  // The file stays in the cache, because the receiving app may read it after the share sheet has closed.
  shareText: async (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain' });
  },
};
