import { derive, type Reading } from '../../../modules/device/src/reading';
import { amount, approx, measure, type Value } from '../../i18n/values';
import { BATTERY, type LiveBattery } from '../../live/battery';
import { BatteryChart } from '../BatteryChart';
import type { Section } from '../section';

export const battery: Section<unknown, LiveBattery> = {
  icon: 'battery-70',
  accent: 'green',
  live: BATTERY,
  Chart: BatteryChart,
  pages: ({ live }, t) => {
    const volts = derive(live.voltageMv, (mv) => mv / 1000);
    const fromVoltage = (value: Reading<number>, unit: string, decimals: number): Reading<Value> =>
      live.roughVoltage ? approx(amount(value, unit, 1)) : amount(value, unit, decimals);
    const level = { label: t('battery.level'), value: amount(live.levelPct, '%') };
    const current = { label: t('battery.current'), value: amount(live.currentMa, 'mA') };
    const power = { label: t('battery.power'), value: fromVoltage(live.watts, 'W', 2) };
    return {
      figures: [level, current, power],
      rows: [
        {
          label: t('battery.status'),
          value: derive(live.status, (status) => t(`battery.statuses.${status}`)),
        },
        {
          label: t('battery.source'),
          value: derive(live.source, (source) => t(`battery.sources.${source}`)),
        },
        level,
        current,
        { label: t('battery.voltage'), value: fromVoltage(volts, 'V', 3) },
        power,
        { label: t('temperature.title'), value: measure('celsius', live.tempC) },
        { heading: t('battery.condition') },
        {
          label: t('battery.health'),
          value: derive(live.health, (health) => t(`battery.healths.${health}`)),
        },
        { label: t('battery.cycles'), value: amount(live.cycles) },
        {
          label: t('battery.capacity'),
          value: approx(amount(live.capacityMah, 'mAh')),
          note: t('battery.estimate'),
        },
        { label: t('battery.technology'), value: live.technology },
      ],
      note: t('battery.note'),
    };
  },
};
