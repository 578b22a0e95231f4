import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useFormat } from '../i18n/FormatProvider';
import { useForeground } from '../live/useActive';
import { useRuntime } from '../runtime';

/** A message that follows another this closely joins it, so that neither goes unread. */
const GLANCE_MS = 500;

const ToastContext = createContext<(message: string) => void>(() => {});

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useFormat();
  const { vault } = useRuntime();
  // A message raised as the user leaves the app waits for their return.
  const foreground = useForeground();
  const [toast, setToast] = useState<{ at: number; message: string }>();
  const show = useCallback((message: string) => {
    const at = Date.now();
    setToast((last) => {
      const unread = last && at - last.at < GLANCE_MS && !last.message.includes(message);
      return { at, message: unread ? `${last.message}\n${message}` : message };
    });
  }, []);

  useEffect(
    () => vault.problems.subscribe(({ latest }) => latest && show(t(`storage.${latest}`))),
    [vault, show, t],
  );

  return (
    <ToastContext value={show}>
      {children}
      {toast && foreground && (
        <Portal>
          <Snackbar
            key={toast.at}
            visible
            duration={2000 + 50 * toast.message.length}
            onDismiss={() => setToast(undefined)}
            wrapperStyle={styles.aboveBottomBar}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({ aboveBottomBar: { bottom: 72 } });
