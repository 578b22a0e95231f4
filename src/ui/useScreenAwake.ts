import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the caller is mounted. Letting go fails harmlessly if the activity has gone. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
