import { useState, type ReactNode } from 'react';
import { valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { BATTERY } from '../live/battery';
import { BATTERY_SPAN_MS } from '../live/BatteryHistory';
import { useLive } from '../live/useLive';
import { LineChart } from '../ui/chart/LineChart';
import { Choice } from '../ui/Choice';
import { Controls } from '../ui/Controls';
import { batteryLine } from './batteryLine';

const PLOTS = {
  power: { field: 'watts', unit: 'W', minSpan: 1 },
  current: { field: 'currentMa', unit: 'mA', minSpan: 200 },
  level: { field: 'levelPct', unit: '%', minSpan: 4 },
} as const;

type PlotName = keyof typeof PLOTS;

export function BatteryChart(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [plot, setPlot] = useState<PlotName>('power');
  const battery = valueOr(useLive(BATTERY).value, undefined);
  if (!battery) return null;
  const { field, minSpan } = PLOTS[plot];
  return (
    <>
      <LineChart
        label={t('battery.chart')}
        lines={[{ tone: 'accent', points: batteryLine(battery.history.samples, field) }]}
        endMs={battery.t}
        spanMs={BATTERY_SPAN_MS}
        minValueSpan={minSpan}
        emptyText={format.reason(battery[field]) ?? t('reading')}
      />
      <Controls>
        <Choice
          label={t('battery.chart')}
          options={Object.keys(PLOTS) as PlotName[]}
          value={plot}
          nameOf={(name) => `${t(`battery.${name}`)}, ${PLOTS[name].unit}`}
          onChange={setPlot}
        />
      </Controls>
    </>
  );
}
