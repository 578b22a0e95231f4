import type { JunkEvents, JunkModule, RawFile } from '../../modules/device/src/junk/native';
import { range } from '../../modules/device/src/lists';
import { missing } from '../../modules/device/src/reading';
import type { Simulator } from '../Simulator';
import { Events } from './Events';

const SCAN_MS = 400;
const MB = 1_000_000;

/** Junk, and beside it files that only look like junk. One that has "locked" in its name cannot be deleted. */
const SHARED_FILES: Record<string, number> = {
  'Download/com.example.chat-97.apk': 64 * MB,
  'Download/com.example.maps-103.apk': 41 * MB,
  'Download/com.example.video-500.apk': 80 * MB,
  'Download/org.example.never-1.apk': 9 * MB,
  'Download/broken.apk': MB,
  'Backups/com.example.chat-90.apk': 60 * MB,
  'Android/obb/org.example.racer/main.obb': 310 * MB,
  'Android/media/org.example.racer/replay.dat': 2 * MB,
  'Android/media/org.example.racer/finish.jpg': 3 * MB,
  'Android/media/com.example.chat/stickers.dat': 5 * MB,
  'UnityAdsVideoCache/3f9a.mp4': 12 * MB,
  '.chartboost/locked.bin': 3 * MB,
  'DCIM/Camera/IMG_0001.jpg': 4 * MB,
};

function allFiles(scale: number): RawFile[] {
  const caches = range(100 * scale).map(
    (index) => [`Android/media/com.example.video/cache/${index}.chunk`, 200_000] as const,
  );
  return [
    {
      path: '/data/data/app.glassback/cache/http-cache/journal',
      relativePath: 'http-cache/journal',
      ownCache: true,
      sizeBytes: MB,
    },
    ...[...Object.entries(SHARED_FILES), ...caches].map(([relativePath, sizeBytes]) => ({
      path: `/storage/emulated/0/${relativePath}`,
      relativePath,
      ownCache: false,
      sizeBytes,
    })),
  ];
}

export function simulatedJunk(simulator: Simulator): JunkModule {
  const events = new Events<JunkEvents>();
  const files = new Map(allFiles(simulator.state.scale).map((file) => [file.path, file]));
  return {
    addListener: events.addListener,
    scan: async (shared, wanted, spared, limit) => {
      const [wantedPaths, sparedPaths] = [wanted, spared].map((pattern) => new RegExp(pattern, 'i'));
      events.emit('onScanProgress', { visited: files.size });
      await new Promise((done) => setTimeout(done, SCAN_MS));
      const found = [...files.values()].filter(
        ({ ownCache, relativePath }) =>
          (ownCache || (shared && wantedPaths.test(relativePath))) && !sparedPaths.test(relativePath),
      );
      return { files: found.slice(0, limit), truncated: found.length > limit };
    },
    deleteFiles: async (paths) =>
      paths.map((path) => {
        if (path.includes('locked')) return missing('restricted');
        const size = files.get(path)?.sizeBytes ?? missing('changed');
        files.delete(path);
        return size;
      }),
  };
}
