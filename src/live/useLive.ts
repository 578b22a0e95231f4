import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { derive, type Reading } from '../../modules/device/src/reading';
import { useRuntime } from '../runtime';
import type { LiveSource } from './Clock';

/** A reading that is undefined until it first arrives, and a way to ask for it again. */
export interface Answer<T> {
  value: Reading<T> | undefined;
  retry(): void;
}

export function partOf<T, U>({ value, retry }: Answer<T>, pick: (value: T) => Reading<U>): Answer<U> {
  return { value: value === undefined ? undefined : derive(value, pick), retry };
}

/** Follows a live value while this screen is in front. */
export function useLive<T>(source: LiveSource<T> | undefined): Answer<T> {
  const { clock } = useRuntime();
  const focused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (focused && source ? clock.watch(source, onChange) : () => {}),
    [clock, focused, source],
  );
  return {
    value: useSyncExternalStore(subscribe, () => source && clock.latest(source)),
    retry: clock.refresh,
  };
}
