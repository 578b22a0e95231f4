import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFolder } from '../../platform/folders';
import { recordings } from '../../platform/recordings';
import { sharing } from '../../platform/sharing';

// jest-expo backs expo-file-system with the library's own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('recordings', () => {
  test('list returns no files before the first recording', async () => {
    expect(await recordings.list()).toEqual([]);
  });

  test('append adds to the end of a file in the document directory', async () => {
    await recordings.append('light.csv', 'header\n');
    await recordings.append('light.csv', 'row\n');
    expect(await new File(Paths.document, 'recordings', 'light.csv').text()).toBe('header\nrow\n');
  });

  test('list returns the name and size of each file', async () => {
    await recordings.append('light.csv', '12345');
    expect(await recordings.list()).toMatchObject([{ name: 'light.csv', sizeBytes: 5 }]);
  });

  test('remove deletes only the named file', async () => {
    await recordings.append('light.csv', 'row\n');
    await recordings.append('gravity.csv', 'row\n');
    await recordings.remove('light.csv');
    expect(await recordings.list()).toMatchObject([{ name: 'gravity.csv' }]);
  });

  test('share passes the file URI with the CSV MIME type', async () => {
    await recordings.share('light.csv');
    const expectedUri = new File(Paths.document, 'recordings', 'light.csv').uri;
    expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: 'text/csv' });
  });
});

describe('shareText', () => {
  test('passes a cache file URI with the plain text MIME type', async () => {
    await sharing.shareText('report.txt', '41.2 °C');
    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'report.txt').uri, {
      mimeType: 'text/plain',
    });
  });

  test('replaces the contents of an earlier file with the same name', async () => {
    await sharing.shareText('report.txt', 'a longer earlier report');
    await sharing.shareText('report.txt', '41.2 °C');
    expect(await new File(Paths.cache, 'report.txt').text()).toBe('41.2 °C');
  });
});

describe('the directory picker', () => {
  function createSourceFile() {
    const sourceFile = new File(Paths.document, 'base.apk');
    sourceFile.write('package bytes');
    return sourceFile.uri.replace('file://', '');
  }

  function mockPickedDirectory() {
    const outputDirectory = new Directory(Paths.document, 'output');
    outputDirectory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(outputDirectory);
    return outputDirectory;
  }

  test('returns null if the user cancels', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    expect(await pickFolder()).toBeNull();
  });

  test('rejects on any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No picker activity'));
    await expect(pickFolder()).rejects.toThrow('No picker activity');
  });

  test('names omits the volume ID prefix', async () => {
    new File(mockPickedDirectory(), '1234-5678:Chat.backup.apk').create();
    expect(await (await pickFolder()).names()).toEqual(['Chat.backup.apk']);
  });

  test('copyIn writes the source file under the new name', async () => {
    const outputDirectory = mockPickedDirectory();
    await (await pickFolder()).copyIn(createSourceFile(), 'Chat.backup.apk');
    expect(await new File(outputDirectory, 'Chat.backup.apk').text()).toBe('package bytes');
  });

  test('copyIn deletes its temporary file from the cache', async () => {
    mockPickedDirectory();
    await (await pickFolder()).copyIn(createSourceFile(), 'Chat.backup.apk');
    expect(Paths.cache.list()).toEqual([]);
  });

  test('remove deletes only the named file', async () => {
    const outputDirectory = mockPickedDirectory();
    new File(outputDirectory, 'Chat.backup.apk').create();
    new File(outputDirectory, 'photo.jpg').create();
    const pickedDirectory = await pickFolder();
    await pickedDirectory.remove('Chat.backup.apk');
    expect(await pickedDirectory.names()).toEqual(['photo.jpg']);
  });
});
