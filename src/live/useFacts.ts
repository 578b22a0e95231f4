import { skipToken, useQuery } from '@tanstack/react-query';
import type { Device } from '../../modules/device/src/device';
import type { OnProgress } from '../../modules/device/src/lists';
import { missing, type Reading } from '../../modules/device/src/reading';
import { useRuntime, type Runtime } from '../runtime';
import { useActive } from './useActive';
import type { Answer } from './useLive';

const REFRESH = {
  never: { staleTime: Infinity, gcTime: Infinity },
  /** As never, but forgotten a few minutes after its last use. */
  whenForgotten: { staleTime: Infinity },
  /** Whenever the screen comes to the front, or the app does. */
  onReturn: {},
  /** As onReturn, and then once a minute. */
  slowly: { refetchInterval: 60_000 },
};

/** Something to read outside the clock's tick, because it is fixed or slow. */
export interface Facts<T> {
  key: unknown[];
  refresh: keyof typeof REFRESH;
  read(device: Device, runtime: Runtime, onProgress: OnProgress): Promise<Reading<T>>;
}

const progressKey = (facts: Facts<unknown> | undefined): unknown[] => ['progress', facts?.key];

/** How far a slow read has come. */
export function useProgress(facts: Facts<unknown>): { done: number; total: number } | undefined {
  const { queries } = useRuntime();
  return useQuery<{ done: number; total: number }>(
    { queryKey: progressKey(facts), queryFn: skipToken },
    queries,
  ).data;
}

export function useFacts<T>(facts: Facts<T> | undefined): Answer<T> {
  const runtime = useRuntime();
  const report: OnProgress = (done, total) =>
    runtime.queries.setQueryData(progressKey(facts), { done, total });
  const { data, isError, refetch } = useQuery(
    {
      queryKey: facts?.key ?? [],
      queryFn: facts ? () => facts.read(runtime.device, runtime, report) : skipToken,
      subscribed: useActive(),
      ...REFRESH[facts?.refresh ?? 'never'],
    },
    runtime.queries,
  );
  return { value: isError ? missing('failed') : data, retry: () => void refetch() };
}
