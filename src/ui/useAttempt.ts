import { useCallback } from 'react';
import { useToast } from './ToastProvider';

/** Runs something that the user asked for. If it fails, a toast gives `failure` and the cause. */
export function useAttempt(): (failure: string, action: () => Promise<unknown>) => Promise<void> {
  const toast = useToast();
  return useCallback(
    async (failure, action) => {
      try {
        await action();
      } catch (error) {
        // Expo wraps a native error in lines about the call that was rejected. The last line has the cause.
        const cause = String(error instanceof Error ? error.message : error)
          .split('Caused by: ')
          .at(-1);
        toast(`${failure}: ${cause}`);
      }
    },
    [toast],
  );
}
