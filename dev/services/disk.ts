/** Where stand-ins keep what must survive a restart: IndexedDB in the browser, a Map in tests. */
export interface Disk {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  del(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export function memoryDisk(): Disk {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    del: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

export const DISK_FULL = 'No space left on device';
