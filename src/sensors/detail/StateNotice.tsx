import type { ReactNode } from 'react';
import type { Permission } from '../../../modules/device/src/access/permissions';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { AllowAction } from '../../ui/AllowAction';
import { Notice } from '../../ui/Notice';
import type { SensorWatch } from '../SensorWatch';
import { BEAT_MS } from './series';

/** Says why a sensor shows no values, when it shows none. */
export function StateNotice({
  watch,
  needed,
}: {
  watch: SensorWatch;
  needed: Permission | undefined;
}): ReactNode {
  const { t } = useFormat();
  const state = useBeat(BEAT_MS.figures, () => watch.state);
  if (needed) {
    return (
      <Notice icon="lock-outline" text={`${t('reason.permission')}: ${t(`permission.${needed}.name`)}`}>
        <AllowAction permission={needed} emphasis="tonal" />
      </Notice>
    );
  }
  if (state === 'live' || state === 'starting') return null;
  return <Notice text={`${t(`sensors.states.${state}`)}. ${t(`sensors.stateHelp.${state}`)}`} />;
}
