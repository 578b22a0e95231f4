import type { ReactNode } from 'react';
import type { Permission } from '../../modules/device/src/access/permissions';
import { useFormat } from '../i18n/FormatProvider';
import { useGranted } from '../live/useAccess';
import { AllowAction } from '../ui/AllowAction';
import type { GlyphName } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';

export const OFFERED_PERMISSIONS: [Permission, GlyphName][] = [
  ['phone', 'sim-outline'],
  ['location', 'map-marker-outline'],
  ['usage', 'timer-sand'],
  ['overlay', 'picture-in-picture-top-right-outline'],
  ['storage', 'folder-outline'],
  ['notifications', 'bell-outline'],
];

export function PermissionList(): ReactNode {
  const { t } = useFormat();
  const granted = useGranted();
  return OFFERED_PERMISSIONS.map(([permission, icon]) => (
    <ListRow
      key={permission}
      icon={icon}
      title={t(`permission.${permission}.name`)}
      detail={t(`permission.${permission}.unlocks`)}
      value={granted?.[permission] ? t('access.allowed') : undefined}
      trailing={!granted?.[permission] && <AllowAction permission={permission} emphasis="tonal" />}
    />
  ));
}
