import type { InfoModule, Topic } from '../../modules/device/src/info/native';
import { distinct } from '../../modules/device/src/lists';
import { derive, isMissing, missing, type Reading } from '../../modules/device/src/reading';
import type { Phone } from '../phones/phone';
import type { Simulator } from '../Simulator';
import { networkOf, trafficOf } from './network';

export function simulatedInfo(simulator: Simulator, phone: Phone): InfoModule {
  const readFile = (path: string): Reading<string> => {
    const file = phone.files[path] ?? missing(phone.refusal);
    return typeof file === 'function' ? file(simulator.seconds()) : file;
  };
  const withPhoneState = <T>(value: Reading<T>): Reading<T> =>
    simulator.state.phone || isMissing(value) ? value : missing('permission');

  return {
    readBuild: async () => phone.build,
    readProperties: async () =>
      Object.entries(phone.properties)
        .map(([key, value]) => `[${key}]: [${value}]\n`)
        .join(''),
    readFiles: async (paths) => paths.map(readFile),
    listDirectory: async (path) => {
      const inside = Object.keys(phone.files).filter((file) => file.startsWith(`${path}/`));
      const names = inside.map((file) => file.slice(path.length + 1).split('/')[0]);
      return names.length > 0 ? distinct(names).sort() : missing(phone.refusal);
    },
    readLanguage: async () =>
      phone.network === 'unknown' ? missing('unreported') : 'English (United Kingdom)',
    readFeatures: async () => phone.features,
    readGpu: async () => phone.gpu,
    readCameras: async () => phone.cameras,
    readTelephony: async () =>
      derive(phone.telephony, (all) => ({
        ...all,
        networkType: withPhoneState(all.networkType),
        sims: withPhoneState(all.sims),
        imei: withPhoneState(all.imei),
      })),
    readTick: async (topics, paths) => {
      const { state } = simulator;
      if (state.failingReads) throw new Error('Simulated failure');
      const seconds = simulator.seconds();
      const asked = <T>(topic: Topic, read: () => Reading<T>): Reading<T> =>
        topics.includes(topic) ? read() : missing('unreported');
      return {
        uptimeMs: simulator.uptimeMs(),
        files: paths.map(readFile),
        battery: asked('battery', () => phone.battery(seconds, state.charging)),
        ram: asked('ram', () => phone.ram(seconds)),
        storage: asked('storage', () => phone.storage),
        traffic: asked('traffic', () => trafficOf(phone, state, seconds)),
        network: asked('network', () => networkOf(phone, state)),
        display: asked('display', () =>
          derive(phone.display, (all) => ({ ...all, orientation: 1 + (state.screenRotation % 2) })),
        ),
        radios: asked('radios', () =>
          derive(phone.radios, (radios) => ({
            ...radios,
            wifiOn: state.network !== 'airplane',
            bluetoothOn: state.bluetoothEnabled,
            nfcOn: derive(radios.nfcOn, () => state.nfcEnabled),
          })),
        ),
        thermalStatus: asked('thermalStatus', () => phone.thermalStatus),
      };
    },
  };
}
