import type { ReactNode } from 'react';
import { WithApps } from '../../apps/WithApps';
import { useFormat } from '../../i18n/FormatProvider';
import { useStack } from '../../navigation/routes';
import { Note } from '../../ui/Note';
import { GroupBars } from './GroupBars';
import { groupByPermission } from './groups';

export function PermissionAnalyzer(): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  return (
    <WithApps>
      {(apps) => (
        <GroupBars
          groups={groupByPermission(apps).map((group) => ({
            ...group,
            title: group.title.replace(/^android\.permission\./, ''),
          }))}
          header={<Note>{t('permissionAnalyzer.note')}</Note>}
          onOpen={(group) => stack.navigate('AppList', group)}
        />
      )}
    </WithApps>
  );
}
