import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime';

export function useForeground(): boolean {
  const { lifecycle } = useRuntime();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}

/** Whether the user can see this screen. Covered screens stay mounted, so being mounted is not enough. */
export function useActive(): boolean {
  const focused = useIsFocused();
  return useForeground() && focused;
}
