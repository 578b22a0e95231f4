import { useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FormatProvider } from './i18n/FormatProvider';
import { Navigation } from './navigation/Navigation';
import { createRuntime, RuntimeContext } from './runtime';
import type { Services } from './services';
import { LookProvider } from './ui/LookProvider';
import { PermissionProvider } from './ui/PermissionProvider';
import { ToastProvider } from './ui/ToastProvider';
import { Startup } from './Startup';

export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <FormatProvider>
          <LookProvider>
            <ToastProvider>
              <PermissionProvider>
                <Startup>
                  <Navigation />
                </Startup>
              </PermissionProvider>
            </ToastProvider>
          </LookProvider>
        </FormatProvider>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
