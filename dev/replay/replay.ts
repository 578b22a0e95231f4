import type { Device } from '../../modules/device/src/device';
import { readCpuInfo } from '../../modules/device/src/info/cpu';
import { readTick, type Probe } from '../../modules/device/src/info/probe';
import { readSystemInfo } from '../../modules/device/src/info/system';
import { probeThermals } from '../../modules/device/src/info/thermal';
import { derive, isMissing, valueOr, type Reading } from '../../modules/device/src/reading';
import { SensorHub } from '../../modules/device/src/sensors/SensorHub';
import { readSensors, type SensorInfo } from '../../modules/device/src/sensors/sensorList';
import { BATTERY } from '../../src/live/battery';
import { SensorTrace } from '../../src/sensors/detail/SensorTrace';
import { Vault } from '../../src/store/Vault';
import { simulatedDevice } from '../device/device';
import { arrivalsOf } from '../device/traceFeed';
import type { Trace } from '../phones/phone';
import { Simulator } from '../Simulator';
import { memoryDisk } from '../services/disk';
import { simulatedStorage } from '../services/storage';
import type { Recording } from './recording';

async function tick<T>({ info }: Device, probe: Probe<T>): Promise<Reading<T>> {
  return probe.decode(...(await readTick(info, [probe])));
}

function playTrace(simulator: Simulator, device: Device, sensor: SensorInfo, recorded: Trace): object {
  const trace = new SensorTrace(sensor);
  const stop = new SensorHub(device.sensors).subscribe(sensor, 50, trace);
  simulator.skip((arrivalsOf(recorded).at(-1) ?? 0) + 1);
  stop();
  const channels = trace.channels.map((_, index) => {
    const { min, max, mean, sd } = trace.statisticsOf(index);
    return { min, max, mean, sd };
  });
  return { rateHz: trace.rateHz, channels };
}

/** What the screens would show of a recording, as one line of JSON in which null is Unavailable. */
export async function replay(recording: Recording): Promise<string> {
  const simulator = new Simulator({ recording, activity: true, body: true }, () => 0);
  const device = simulatedDevice(simulator);
  const { soc, cores } = await readCpuInfo(device.info);
  const thermals = await tick(device, await probeThermals(device.info));
  const sensors = await readSensors(device.sensors);
  const traced = valueOr(sensors, []).find(({ type }) => type === recording.trace?.type);

  const probe = await BATTERY.probe(device.info, new Vault(simulatedStorage(simulator, memoryDisk())));
  const battery = [];
  while (battery.length < (recording.battery?.length ?? 0)) {
    battery.push({ watts: derive(await tick(device, probe), ({ watts }) => watts) });
  }

  const shown = {
    soc,
    skin: (await readSystemInfo(device)).skin,
    cores: derive(cores, (all) => all.map(({ name, maxMhz }) => ({ name, maxMhz }))),
    zones: derive(thermals, ({ zones }) => zones),
    cpuTempC: derive(thermals, ({ cpuTempC }) => cpuTempC),
    battery,
    sensors: derive(sensors, (all) => all.map(({ key, unit }) => ({ key, unit }))),
    trace: traced && recording.trace && playTrace(simulator, device, traced, recording.trace),
  };
  return JSON.stringify(shown, (_, value: unknown) =>
    value === undefined || isMissing(value) ? null : value,
  );
}
