import { useState, type ReactNode } from 'react';
import { WithApps } from '../../apps/WithApps';
import { useFormat } from '../../i18n/FormatProvider';
import { Choice } from '../../ui/Choice';
import { Controls } from '../../ui/Controls';
import { GroupCharts } from './GroupCharts';
import { GROUPINGS, type Grouping } from './groups';

export function AppAnalyzer(): ReactNode {
  const { t } = useFormat();
  const [grouping, setGrouping] = useState<Grouping>('targetSdk');
  return (
    <>
      <Controls>
        <Choice
          chips
          label={t('appAnalyzer.groupBy')}
          options={GROUPINGS}
          value={grouping}
          nameOf={(name) => t(`apps.${name}`)}
          onChange={setGrouping}
        />
      </Controls>
      <WithApps>{(apps) => <GroupCharts key={grouping} apps={apps} grouping={grouping} />}</WithApps>
    </>
  );
}
