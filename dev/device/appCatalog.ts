import type { RawPackage } from '../../modules/device/src/apps/native';
import { range } from '../../modules/device/src/lists';

const DAY_MS = 86_400_000;
const SET_UP_AT = Date.UTC(2024, 4, 11);
/** The date that Android gives to apps that came with the system. */
const SYSTEM_IMAGE_AT = Date.UTC(2009, 0, 1);

const USER_NAMES = [
  'Chat',
  'Browser',
  'Video',
  'Maps',
  'Music',
  'Mail',
  'Cámara Fácil',
  'Notes',
  'Weather',
  'Bank',
  'Podcasts',
  'Chess',
  'Recipes',
  'Transit',
  'Q&A / <b>Forum</b>',
];
const SYSTEM_NAMES = [
  'Settings',
  'Launcher',
  'Dialer',
  'Contacts',
  'Print Spooler',
  'Keyboard',
  'Clock',
  'Media Storage',
  'Wallpapers',
];

export interface SimulatedApp extends RawPackage {
  label: string;
  /** Picks this app's other traits. */
  seed: number;
}

/** A phone's apps: the first fifth are the user's, and the last is Google Play services. */
export function appCatalog(count: number): SimulatedApp[] {
  return range(count).map((seed) => {
    const system = seed >= count / 5;
    const [names, place] = system ? [SYSTEM_NAMES, seed - count / 5] : [USER_NAMES, seed];
    const edition = Math.floor(place / names.length) + 1;
    const label = `${names[place % names.length]}${edition > 1 ? ` ${edition}` : ''}`;
    const installedAt = system ? SYSTEM_IMAGE_AT : SET_UP_AT + ((seed * 37) % 400) * DAY_MS;
    return {
      seed,
      label,
      packageName: `com.example.${label
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z\d]/g, '')}`,
      versionName: `${1 + (seed % 9)}.${seed % 14}.${seed % 5}`,
      versionCode: 100 + seed,
      system,
      installed: true,
      installedAt,
      updatedAt: installedAt,
      ...(seed === count - 1 && {
        label: 'Google Play services',
        packageName: 'com.google.android.gms',
        versionName: '25.14.32',
      }),
    };
  });
}
