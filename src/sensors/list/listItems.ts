import type { TFunction } from 'i18next';
import { valueOr } from '../../../modules/device/src/reading';
import { GROUPS } from '../../../modules/device/src/sensors/catalog';
import {
  MAIN_KINDS,
  mainSensor,
  type MainKind,
  type SensorInfo,
} from '../../../modules/device/src/sensors/sensorList';
import { matcher, searchable } from '../../ui/search';
import { sensorTitle } from '../sensorText';

export type ListItem = { key: string } & (
  { heading: string } | { sensor: SensorInfo } | { absent: MainKind }
);

function headed(heading: string, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ key: heading, heading }, ...items] : [];
}

/** The sensors that match a search, in their groups, and then the main sensors that the phone lacks. */
export function listItems(sensors: SensorInfo[], query: string, t: TFunction): ListItem[] {
  const matches = matcher(query);
  const found = sensors
    .filter((sensor) =>
      matches(searchable(`${sensorTitle(sensor, t)} ${sensor.name} ${valueOr(sensor.vendor, '')}`)),
    )
    .sort((a, b) => a.type - b.type || a.handle - b.handle);
  const absent = MAIN_KINDS.filter(
    (kind) => !mainSensor(sensors, kind) && matches(searchable(t(`sensorKinds.${kind}.name`))),
  );
  return [
    ...GROUPS.flatMap((group) =>
      headed(
        t(`sensors.groups.${group}`),
        found.filter((sensor) => sensor.group === group).map((sensor) => ({ key: sensor.key, sensor })),
      ),
    ),
    ...headed(
      t('sensors.notOnPhone'),
      absent.map((kind) => ({ key: kind, absent: kind })),
    ),
  ];
}
