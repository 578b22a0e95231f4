import type { Storage } from '../../src/services';
import type { Simulator } from '../Simulator';
import { DISK_FULL, memoryDisk, type Disk } from './disk';

/** Each phone has its own records, and a recording starts with none. Settings follow the user from phone to phone. */
export function simulatedStorage(simulator: Simulator, disk: Disk): Storage {
  const { model, recording } = simulator.world.getState();
  const own = recording ? memoryDisk() : disk;
  const place = (key: string): [Disk, string] =>
    key.includes('settings') ? [disk, key] : [own, `${model}/${key}`];
  return {
    getItem: async (key) => {
      const [where, name] = place(key);
      return (await where.get(name)) ?? null;
    },
    setItem: async (key, value) => {
      if (simulator.state.diskFull) throw new Error(DISK_FULL);
      const [where, name] = place(key);
      await where.set(name, value);
    },
  };
}
