import type { ReactNode } from 'react';
import { valueOr } from '../../../modules/device/src/reading';
import { OTHER_CONSUMERS } from '../../../modules/device/src/usage/dataUsage';
import { appFacts } from '../../apps/appFacts';
import { AppIcon } from '../../apps/AppIcon';
import { useFormat } from '../../i18n/FormatProvider';
import { useFacts } from '../../live/useFacts';
import { useStack } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Meter } from '../../ui/Meter';

/** One app's part of some use. An app that has since been removed goes by its package name. */
export function AppShareRow({
  consumer,
  value,
  share,
}: {
  consumer: string;
  value: string;
  share: number;
}): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  const other = OTHER_CONSUMERS.find((name) => name === consumer);
  const app = valueOr(useFacts(other ? undefined : appFacts(consumer)).value, undefined);
  return (
    <ListRow
      leading={<AppIcon packageName={app?.packageName} />}
      title={other ? t(`dataUsage.consumers.${other}`) : (app?.label ?? consumer)}
      value={value}
      onPress={app && (() => stack.navigate('App', { packageName: consumer }))}
    >
      <Meter share={share} />
    </ListRow>
  );
}
