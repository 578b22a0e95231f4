import type { ReactNode } from 'react';
import type { Permission } from '../../modules/device/src/access/permissions';
import { useFormat } from '../i18n/FormatProvider';
import { Action, type ActionProps } from './Action';
import { useRequestPermission } from './PermissionProvider';

export function AllowAction({
  permission,
  emphasis,
}: { permission: Permission } & Pick<ActionProps, 'emphasis'>): ReactNode {
  const { t } = useFormat();
  const request = useRequestPermission();
  const label = t('access.allow');
  return (
    <Action
      emphasis={emphasis}
      label={label}
      spokenLabel={`${label}: ${t(`permission.${permission}.name`)}`}
      onPress={() => request(permission)}
    />
  );
}
