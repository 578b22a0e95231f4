import { distinct } from '../../modules/device/src/lists';
import type { RecordingFiles } from '../../src/services';
import type { Simulator } from '../Simulator';
import { DISK_FULL, type Disk } from './disk';

/** Keeps each append under its own key, `recordings/name/time/order`, so that a long file is never rewritten. */
export function simulatedRecordings(simulator: Simulator, disk: Disk): RecordingFiles {
  let appends = 0;
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await disk.keys()).filter((key) => key.startsWith(`recordings/${prefix}`)).sort();
  const read = async (name: string): Promise<{ text: string; modifiedAt: number }> => {
    const keys = await keysUnder(`${name}/`);
    const chunks = await Promise.all(keys.map((key) => disk.get(key)));
    return { text: chunks.join(''), modifiedAt: Number(keys.at(-1)?.split('/')[2]) };
  };

  return {
    append: async (name, text) => {
      if (simulator.state.diskFull) throw new Error(DISK_FULL);
      await disk.set(`recordings/${name}/${Date.now()}/${String(appends++).padStart(9, '0')}`, text);
    },
    list: async () =>
      Promise.all(
        distinct((await keysUnder('')).map((key) => key.split('/')[1])).map(async (name) => {
          const { text, modifiedAt } = await read(name);
          return { name, sizeBytes: text.length, modifiedAt };
        }),
      ),
    share: async (name) =>
      simulator.outputs.setState({ shared: { fileName: name, text: (await read(name)).text } }),
    remove: async (name) =>
      void (await Promise.all((await keysUnder(`${name}/`)).map((key) => disk.del(key)))),
  };
}
