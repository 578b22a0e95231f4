import type { RawBattery } from '../../modules/device/src/info/native';
import { missing, type Reading } from '../../modules/device/src/reading';
import type { RawSensor } from '../../modules/device/src/sensors/native';
import { BATTERY_STATUSES, REPORTING_MODES, type Recording } from '../replay/recording';
import { buildFrom, zoneFiles } from './parts';
import type { Phone } from './phone';

const ABSENT = missing('unreported');

function sensorFrom(recorded: NonNullable<Recording['sensors']>[number], handle: number): RawSensor {
  return {
    handle,
    type: recorded.type,
    name: recorded.name ?? ABSENT,
    vendor: recorded.vendor ?? ABSENT,
    stringType: recorded.stringType ?? ABSENT,
    version: recorded.version ?? ABSENT,
    maxRange: recorded.maxRange ?? ABSENT,
    resolution: recorded.resolution ?? ABSENT,
    powerMa: recorded.powerMa ?? ABSENT,
    minDelayUs: recorded.minDelayUs ?? ABSENT,
    maxDelayUs: recorded.maxDelayUs ?? ABSENT,
    fifoMax: recorded.fifoMax ?? ABSENT,
    fifoReserved: recorded.fifoReserved ?? ABSENT,
    reportingMode: recorded.reportingMode ? REPORTING_MODES.indexOf(recorded.reportingMode) : ABSENT,
    wakeUp: recorded.wakeUp ?? ABSENT,
    dynamic: false,
  };
}

/** Gives the readings in turn, and then stays on the last. */
function batteryFrom(readings: Recording['battery'] = []): () => Reading<RawBattery> {
  let reads = 0;
  return () => {
    const reading = readings.at(Math.min(reads++, readings.length - 1));
    if (!reading) return ABSENT;
    return {
      status: BATTERY_STATUSES.indexOf(reading.status) + 2,
      current: reading.current ?? ABSENT,
      voltage: reading.voltage ?? ABSENT,
      level: ABSENT,
      scale: ABSENT,
      health: ABSENT,
      plugged: ABSENT,
      technology: ABSENT,
      temperature: ABSENT,
      chargeCounter: ABSENT,
      cycles: ABSENT,
    };
  };
}

/** A phone on which only what the recording holds can be read. */
export function recordedPhone({
  files,
  props = {},
  zones = [],
  battery,
  sensors = [],
  trace,
}: Recording): Phone {
  const traced =
    trace && !sensors.some(({ type }) => type === trace.type)
      ? [{ type: trace.type, name: 'Recorded trace' }]
      : [];
  return {
    build: buildFrom(props),
    properties: props,
    features: ABSENT,
    files: { ...files, ...zoneFiles(zones.map(({ type, temp }) => [type, temp ?? ''])) },
    refusal: 'unreported',
    gpu: ABSENT,
    telephony: ABSENT,
    radios: ABSENT,
    cameras: ABSENT,
    display: ABSENT,
    storage: ABSENT,
    thermalStatus: ABSENT,
    ram: () => ABSENT,
    battery: batteryFrom(battery),
    network: 'unknown',
    appCount: ABSENT,
    sensors: sensors.length + traced.length > 0 ? [...sensors, ...traced].map(sensorFrom) : ABSENT,
    sensorFeed: trace ?? 'silent',
  };
}
