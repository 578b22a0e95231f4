import { skipToken, useQuery } from '@tanstack/react-query';
import type { Device } from '../../modules/device/src/device';
import { missing, type Reading } from '../../modules/device/src/reading';
import { useRuntime, type Runtime } from '../runtime';
import { useActive } from './useActive';
import type { Answer } from './useLive';

const REFRESH = {
  never: { staleTime: Infinity, gcTime: Infinity },
  /** Whenever the screen comes to the front, or the app does. */
  onReturn: {},
  /** As onReturn, and then once a minute. */
  slowly: { refetchInterval: 60_000 },
};

/** Something to read outside the clock's tick, because it is fixed or slow. */
export interface Facts<T> {
  key: unknown[];
  refresh: keyof typeof REFRESH;
  read(device: Device, runtime: Runtime): Promise<Reading<T>>;
}

export function useFacts<T>(facts: Facts<T> | undefined): Answer<T> {
  const runtime = useRuntime();
  const { data, isError, refetch } = useQuery(
    {
      queryKey: facts?.key ?? [],
      queryFn: facts ? () => facts.read(runtime.device, runtime) : skipToken,
      subscribed: useActive(),
      ...REFRESH[facts?.refresh ?? 'never'],
    },
    runtime.queries,
  );
  return { value: isError ? missing('failed') : data, retry: () => void refetch() };
}
