import * as v from 'valibot';
import { decodeBattery, type Battery } from '../../modules/device/src/info/battery';
import { CURRENT_UNITS, CurrentGauge, type CurrentUnit } from '../../modules/device/src/info/currentGauge';
import { derive } from '../../modules/device/src/reading';
import { objectKind } from '../store/kinds';
import { BatteryHistory } from './BatteryHistory';
import type { LiveSource } from './Clock';

const LEARNT = objectKind<{ currentUnit: CurrentUnit }>(
  'battery',
  { currentUnit: 'unknown' },
  { currentUnit: v.picklist(CURRENT_UNITS) },
);

export interface LiveBattery extends Battery {
  t: number;
  history: BatteryHistory;
}

export const BATTERY: LiveSource<LiveBattery> = {
  probe: async (_, vault) => {
    const learnt = vault.open(LEARNT);
    await learnt.loaded;
    const gauge = new CurrentGauge(learnt.value.currentUnit, (currentUnit) => {
      void learnt.update((old) => (old.currentUnit === 'uA' ? old : { currentUnit }));
    });
    const history = new BatteryHistory();
    return {
      topics: ['battery'],
      decode: ({ battery: raw, uptimeMs: t }) =>
        derive(raw, (values) => {
          const battery = decodeBattery(values, gauge);
          history.add(t, battery);
          return { ...battery, t, history };
        }),
    };
  },
};
