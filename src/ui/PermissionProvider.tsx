import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { openAppSettings, requestAccess, type Permission } from '../../modules/device/src/access/permissions';
import { useFormat } from '../i18n/FormatProvider';
import { useRuntime } from '../runtime';
import { Confirm } from './Confirm';
import { useAttempt } from './useAttempt';

const RequestContext = createContext<(permission: Permission) => Promise<void>>(async () => {});

/** Asks for permissions, and offers the app's settings page when Android will not ask any more. */
export function PermissionProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useFormat();
  const { device, queries } = useRuntime();
  const attempt = useAttempt();
  const [blocked, setBlocked] = useState<Permission>();

  const request = useCallback(
    (permission: Permission) =>
      attempt(t('access.failed'), async () => {
        if (!(await requestAccess(device.access, permission))) setBlocked(permission);
        await queries.refetchQueries({ type: 'active', stale: true });
      }),
    [attempt, device, queries, t],
  );

  return (
    <RequestContext value={request}>
      {children}
      {blocked && (
        <Confirm
          title={t(`permission.${blocked}.name`)}
          message={t('access.blocked')}
          confirmLabel={t('access.openSettings')}
          onConfirm={() => attempt(t('access.failed'), () => openAppSettings(device.access))}
          onClose={() => setBlocked(undefined)}
        />
      )}
    </RequestContext>
  );
}

export function useRequestPermission(): (permission: Permission) => Promise<void> {
  return useContext(RequestContext);
}
