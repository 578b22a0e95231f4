import { apps } from './apps';
import { common } from './common';
import { hardwareTests } from './hardwareTests';
import { info } from './info';
import { monitor } from './monitor';
import { pro } from './pro';
import { sensors } from './sensors';
import { sensorCheck } from './sensorCheck';
import { sensorKinds } from './sensorKinds';
import { shell } from './shell';
import { tools } from './tools';

export const en = {
  ...common,
  ...shell,
  ...info,
  ...sensors,
  ...apps,
  ...tools,
  ...hardwareTests,
  ...monitor,
  pro,
  sensorKinds,
  sensorCheck,
};
