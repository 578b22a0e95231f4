import { useMemo, type ReactNode } from 'react';
import type { AppInfo } from '../../../modules/device/src/apps/appInfo';
import { readPlatforms, type Platform } from '../../../modules/device/src/apps/platforms';
import { sum } from '../../../modules/device/src/lists';
import { valueOr } from '../../../modules/device/src/reading';
import { useFormat } from '../../i18n/FormatProvider';
import { useFacts, type Facts } from '../../live/useFacts';
import { useStack } from '../../navigation/routes';
import { Loaded } from '../../ui/Loaded';
import { Note } from '../../ui/Note';
import { Progress } from '../../ui/Progress';
import { GroupBars } from './GroupBars';
import { groupApps, slicesOf, type AppGroup, type Grouping } from './groups';
import { Pie } from './Pie';

function platformFacts(apps: AppInfo[]): Facts<Map<string, Platform>> {
  return {
    // The sum changes whenever an app is installed, updated or removed.
    key: ['platforms', sum(apps.map((app) => app.updatedAt))],
    refresh: 'whenForgotten',
    read: (device, _, onProgress) => readPlatforms(device.apps, apps, onProgress),
  };
}

export function GroupCharts({ apps, grouping }: { apps: AppInfo[]; grouping: Grouping }): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  const facts = grouping === 'platform' ? platformFacts(apps) : undefined;
  const answer = useFacts(facts);
  const platforms = valueOr(answer.value, undefined);
  const groups = useMemo(() => groupApps(apps, grouping, platforms, t), [apps, grouping, platforms, t]);

  const open = ({ title, packageNames }: AppGroup): void =>
    stack.navigate('AppList', { title: `${t(`apps.${grouping}`)}: ${title}`, packageNames });
  const header = (
    <>
      <Pie slices={slicesOf(groups, t('appAnalyzer.other'))} onOpen={open} />
      {facts && <Note>{t('appAnalyzer.platformNote')}</Note>}
    </>
  );
  const charts = <GroupBars groups={groups} header={header} onOpen={open} />;
  return facts ? (
    <Loaded answer={answer} waiting={<Progress of={facts} />}>
      {() => charts}
    </Loaded>
  ) : (
    charts
  );
}
