import type { ReactNode } from 'react';
import type { AppInfo } from '../../modules/device/src/apps/appInfo';
import { derive, isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { measure } from '../i18n/values';
import { useStack } from '../navigation/routes';
import { AdSlot } from '../settings/AdSlot';
import { ListRow } from '../ui/ListRow';
import { LongList } from '../ui/LongList';
import { NoMatch } from '../ui/NoMatch';
import { Note } from '../ui/Note';
import { AppIcon } from './AppIcon';

interface Props {
  apps: AppInfo[];
  showDates?: boolean;
  subject?: string;
}

export function AppList({ apps, showDates = false, subject }: Props): ReactNode {
  const format = useFormat();
  const stack = useStack();
  if (apps.length === 0) return <NoMatch />;
  return (
    <LongList
      data={apps}
      subject={subject}
      ListHeaderComponent={<Note>{format.t('apps.count', { count: apps.length })}</Note>}
      ListFooterComponent={AdSlot}
      renderItem={({ item: { packageName, label, installedAt, sizeBytes } }) => {
        const value = showDates
          ? measure('date', derive(installedAt, Date.parse))
          : measure('bytes', sizeBytes);
        return (
          <ListRow
            testID={`app:${packageName}`}
            leading={<AppIcon packageName={packageName} />}
            title={label}
            detail={packageName}
            value={format.value(value)}
            tone={isMissing(value) ? 'muted' : 'pink'}
            onPress={() => stack.navigate('App', { packageName })}
          />
        );
      }}
    />
  );
}
