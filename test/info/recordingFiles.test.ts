import { Blob } from 'node:buffer';
import { readRecording } from '../../dev/replay/recording';

const read = (text) => readRecording('phone.json', () => new Blob([text]));

test.each([
  ['{"zones": [', /JSON/],
  ['{"name": "glassback"}', /none of files, props/],
  ['{"battery": [{"status": "asleep"}]}', /battery\.0\.status/],
  [' '.repeat(20_000_001), /larger than 20 MB/],
])('a file that is not a recording is refused with its name and the cause (%#)', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(/^phone\.json is not a recording: /);
  await expect(read(text)).rejects.toThrow(cause);
});

test('a recording saved on Windows is read', async () => {
  expect(await read('\uFEFF{\r\n"props": {"a": "b"}}')).toEqual({ props: { a: 'b' } });
});
