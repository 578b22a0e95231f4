import { apps } from './apps';
import { common } from './common';
import { info } from './info';
import { sensors } from './sensors';
import { sensorCheck } from './sensorCheck';
import { sensorKinds } from './sensorKinds';
import { shell } from './shell';
import { tools } from './tools';

export const es = { ...common, ...shell, ...info, ...sensors, ...apps, ...tools, sensorKinds, sensorCheck };
