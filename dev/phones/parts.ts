import type { RawBuild, RawFeature } from '../../modules/device/src/info/native';
import { range } from '../../modules/device/src/lists';
import { missing } from '../../modules/device/src/reading';
import type { Files } from './phone';

const CPU_ROOT = '/sys/devices/system/cpu';

/** A smooth, irregular wave between -1 and 1. Each seed gives another. */
export function drift(seconds: number, seed: number): number {
  return (
    (Math.sin(seconds * 0.31 + seed * 2.1) +
      Math.sin(seconds * 0.83 + seed * 5.3) +
      Math.sin(seconds * 0.07 + seed)) /
    3
  );
}

/** Android fills its Build fields from these properties, and says "unknown" for one that is not set. */
export function buildFrom(properties: Record<string, string>): RawBuild {
  const get = (key: string): string => properties[key] ?? 'unknown';
  const sdk = Number(get('ro.build.version.sdk')) || 0;
  return {
    model: get('ro.product.model'),
    manufacturer: get('ro.product.manufacturer'),
    brand: get('ro.product.brand'),
    hardware: get('ro.hardware'),
    board: get('ro.product.board'),
    fingerprint: get('ro.build.fingerprint'),
    builtAt: Number(get('ro.build.date.utc')) * 1000 || -1000,
    sdk,
    release: get('ro.build.version.release'),
    buildNumber: get('ro.build.display.id'),
    bootloader: get('ro.bootloader'),
    securityPatch: get('ro.build.version.security_patch'),
    abis: properties['ro.product.cpu.abilist']?.split(',') ?? [],
    baseband: get('gsm.version.baseband'),
    socMaker: get('ro.soc.manufacturer'),
    socModel: get('ro.soc.model'),
    glEsVersion: Number(get('ro.opengles.version')) || 0,
    vmVersion: missing('unreported'),
    kernel: missing('unreported'),
    architecture: missing('unreported'),
  };
}

export function features(names: string): RawFeature[] {
  return names.split(' ').map((name) => ({ name: `android.hardware.${name}`, version: 0 }));
}

export interface Cluster {
  count: number;
  part: string;
  minKhz: number;
  maxKhz: number;
}

/** The last `asleep` cores are offline, and hide their files as older kernels do. */
export function cpuFiles(clusters: Cluster[], governor: string, asleep = 0): Files {
  const cores = clusters.flatMap((cluster) => range(cluster.count).map(() => cluster));
  const awake = cores.slice(0, cores.length - asleep);
  const files: Files = {
    [`${CPU_ROOT}/possible`]: `0-${cores.length - 1}\n`,
    [`${CPU_ROOT}/online`]: `0-${awake.length - 1}\n`,
    '/proc/cpuinfo': awake
      .map(
        ({ part }, cpu) =>
          `processor\t: ${cpu}\nCPU implementer\t: 0x41\nCPU variant\t: 0x0\nCPU part\t: ${part}\n`,
      )
      .join('\n'),
  };
  awake.forEach((cluster, cpu) => {
    const { minKhz, maxKhz } = cluster;
    const folder = `${CPU_ROOT}/cpu${cpu}/cpufreq`;
    const first = cores.indexOf(cluster);
    const load = (seconds: number): number => Math.round(5 + 5 * drift(seconds * 2, first + 1)) / 12;
    files[`${folder}/related_cpus`] = `${first}-${first + cluster.count - 1}\n`;
    files[`${folder}/cpuinfo_min_freq`] = `${minKhz}\n`;
    files[`${folder}/cpuinfo_max_freq`] = `${maxKhz}\n`;
    files[`${folder}/scaling_governor`] = `${governor}\n`;
    files[`${folder}/scaling_cur_freq`] = (seconds) =>
      `${Math.round(minKhz + (maxKhz - minKhz) * load(seconds))}\n`;
  });
  return files;
}

export function zoneFiles(zones: [type: string, temp: Files[string]][]): Files {
  return Object.fromEntries(
    zones.flatMap(([type, temp], index) => [
      [`/sys/class/thermal/thermal_zone${index}/type`, `${type}\n`],
      [`/sys/class/thermal/thermal_zone${index}/temp`, temp],
    ]),
  );
}

export function warm(celsius: number, perDegree = 1000): Files[string] {
  return (seconds) => `${Math.round((celsius + 2 * drift(seconds, celsius)) * perDegree)}\n`;
}

export function repeated<T>(items: T[], times: number): T[] {
  return range(times).flatMap(() => items);
}
