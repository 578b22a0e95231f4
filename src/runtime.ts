import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { SensorHub } from '../modules/device/src/sensors/SensorHub';
import { Clock } from './live/Clock';
import type { Services } from './services';
import { Vault } from './store/Vault';

/** The services, and the long-lived objects that the app builds on them. */
export interface Runtime extends Services {
  vault: Vault;
  clock: Clock;
  sensorHub: SensorHub;
  queries: QueryClient;
}

export function createRuntime(services: Services): Runtime {
  const vault = new Vault(services.storage);
  return {
    ...services,
    vault,
    clock: new Clock(services.device.info, vault),
    sensorHub: new SensorHub(services.device.sensors),
    queries: new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside <App>');
  return runtime;
}
