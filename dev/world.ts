import { PERMISSIONS, type Permission } from '../modules/device/src/access/permissions';
import { MAIN_KINDS } from '../modules/device/src/sensors/sensorList';

const OFF = [false, true] as const;
const ON = [true, false] as const;

/** Everything about the simulated phone that can be set, in the panel's groups. The first option is the default. */
export const CONTROLS = {
  Phone: {
    model: ['flagship', 'budget', 'locked'],
    foreground: ON,
    charging: OFF,
    network: ['wifi', 'cellular', 'airplane'],
    locationOn: ON,
    /** Multiplies the numbers of sensors, zones, apps and junk files. */
    scale: [1, 10],
    diskFull: OFF,
    failingReads: OFF,
  },
  Permissions: {
    promptAnswer: ['allow', 'deny', 'denyForGood'],
    ...(Object.fromEntries(PERMISSIONS.map((name) => [name, OFF])) as Record<Permission, typeof OFF>),
  },
  Sensors: {
    pose: ['lying', 'held', 'walking', 'rotating'],
    covered: OFF,
    screenRotation: [0, 1, 2, 3],
    fault: ['none', 'noisy', 'biased', 'stuck', 'silent', 'garbled', 'refused'],
    faultySensor: [...MAIN_KINDS, 'all'],
    dynamicSensor: OFF,
  },
  Tools: {
    folderPicker: ['picks', 'cancels'],
    wifiScansRefused: OFF,
    speedServer: ['answers', 'stalls', 'refuses', 'captivePortal'],
  },
  'Hardware tests': {
    pressedVolumeKey: ['none', 'up', 'down'],
    headsetConnected: OFF,
    bluetoothEnabled: ON,
    nfcEnabled: ON,
    nfcTagInRange: OFF,
    biometricResult: ['success', 'cancelled', 'notEnrolled', 'lockout'],
  },
  Billing: {
    billingResponse: ['purchased', 'pending', 'cancelled', 'failed', 'unreachable'],
    proPurchase: ['none', 'pending', 'purchased'],
  },
} as const;

type Groups = typeof CONTROLS;
type Merged<Union> = (Union extends unknown ? (part: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;
type Options = Merged<Groups[keyof Groups]>;

export type World = {
  -readonly [Name in keyof Options]: Options[Name] extends readonly (infer Option)[] ? Option : never;
};

export const OPTIONS = Object.values(CONTROLS).flatMap((group) => Object.entries<readonly unknown[]>(group));

/** The world that a query such as `model=budget&charging=true` describes. */
export function worldFrom(query: string): World {
  const asked = new URLSearchParams(query);
  const chosen = OPTIONS.map(([name, options]) => [
    name,
    options.find((option) => String(option) === asked.get(name)) ?? options[0],
  ]);
  return Object.fromEntries(chosen) as World;
}

export function queryOf(world: World): string {
  const changed = OPTIONS.filter(([name, options]) => world[name as keyof World] !== options[0]);
  return changed.map(([name]) => `${name}=${world[name as keyof World]}`).join('&');
}
