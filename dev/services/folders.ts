import type { Folder } from '../../src/services';
import type { Simulator } from '../Simulator';
import { DISK_FULL } from './disk';

export function simulatedFolderPicker(simulator: Simulator): () => Promise<Folder | null> {
  const names = new Set<string>();
  const show = (): void => simulator.outputs.setState({ pickedFolder: [...names].join(' ') });
  const folder: Folder = {
    names: async () => [...names],
    copyIn: async (_, name) => {
      names.add(name);
      show();
      if (simulator.state.diskFull) throw new Error(DISK_FULL);
    },
    remove: async (name) => {
      names.delete(name);
      show();
    },
  };
  return async () => (simulator.state.folderPicker === 'picks' ? folder : null);
}
