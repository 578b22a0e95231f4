import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { derive } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts, type Facts } from '../live/useFacts';
import { Headline } from './Headline';
import { ValueCard } from './ValueCard';

const APP_COUNT: Facts<{ all: number; user: number }> = {
  key: ['appCount'],
  refresh: 'slowly',
  read: async ({ apps }) =>
    derive(await apps.listPackages(), (all) => ({
      all: all.length,
      user: all.filter((app) => !app.system).length,
    })),
};

export function AppsCard(): ReactNode {
  const format = useFormat();
  const tabs = useNavigation<NavigationProp<{ apps: undefined }>>();
  return (
    <ValueCard
      title={format.t('tab.apps')}
      icon="view-grid"
      accent="pink"
      onPress={() => tabs.navigate('apps')}
      answer={useFacts(APP_COUNT)}
    >
      {({ all, user }) => (
        <Headline figure={format.number(all)} detail={format.t('dashboard.userApps', { count: user })} />
      )}
    </ValueCard>
  );
}
