import type { ReactNode } from 'react';
import { derive, isMissing } from '../../modules/device/src/reading';
import { readScreenDays } from '../../modules/device/src/usage/screenTime';
import { useFormat } from '../i18n/FormatProvider';
import { measure } from '../i18n/values';
import { useFacts, type Facts } from '../live/useFacts';
import { useStack } from '../navigation/routes';
import { TOOLS } from '../tools/registry';
import { Action } from '../ui/Action';
import { useRequestPermission } from '../ui/PermissionProvider';
import { Card, type CardLook } from './Card';
import { Headline } from './Headline';
import { ValueCard } from './ValueCard';

const TODAY_MS: Facts<number> = {
  key: ['screenTimeToday'],
  refresh: 'slowly',
  read: async ({ usage }) => derive(await readScreenDays(usage, 1, Date.now()), ([today]) => today.totalMs),
};

export function ScreenTimeCard(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const request = useRequestPermission();
  const answer = useFacts(TODAY_MS);
  const stack = useStack();
  const { icon, accent } = TOOLS.screenTime;
  const look: CardLook = { title: t('screenTime.title'), icon, accent };
  if (isMissing(answer.value) && answer.value.missing === 'permission') {
    return (
      <Card {...look}>
        <Action emphasis="tonal" label={t('access.grant')} onPress={() => request('usage')} />
      </Card>
    );
  }
  return (
    <ValueCard {...look} answer={answer} onPress={() => stack.navigate('Tool', { tool: 'screenTime' })}>
      {(ms) => <Headline figure={format.value(measure('minutes', ms))} detail={t('today')} />}
    </ValueCard>
  );
}
