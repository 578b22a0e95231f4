import type { PropsWithChildren, ReactNode } from 'react';
import { openLocationSettings, type Permission } from '../../modules/device/src/access/permissions';
import { useFormat } from '../i18n/FormatProvider';
import { ACCESS } from '../live/useAccess';
import { useFacts } from '../live/useFacts';
import { useRuntime } from '../runtime';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { useRequestPermission } from './PermissionProvider';

/** Shows its children while the app has a permission, and otherwise an explanation and a button. */
export function AccessGate({
  permission,
  why,
  children,
}: PropsWithChildren<{ permission: Permission; why: string }>): ReactNode {
  const { t } = useFormat();
  const { device } = useRuntime();
  const request = useRequestPermission();
  return (
    <Loaded answer={useFacts(ACCESS)}>
      {({ granted, locationOn }) => {
        if (permission === 'location' && !locationOn) {
          const action = {
            label: t('access.openSettings'),
            onPress: () => openLocationSettings(device.access),
          };
          return (
            <EmptyState
              icon="map-marker-off-outline"
              title={t('reason.locationOff')}
              detail={why}
              action={action}
            />
          );
        }
        if (granted[permission]) return children;
        const title = t('access.needed', { name: t(`permission.${permission}.name`) });
        return (
          <EmptyState
            icon="lock-outline"
            title={title}
            detail={why}
            action={{ label: t('access.grant'), onPress: () => request(permission) }}
          />
        );
      }}
    </Loaded>
  );
}
