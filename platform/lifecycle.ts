import { AppState } from 'react-native';
import type { Lifecycle } from '../src/services';

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe: (onChange) => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
