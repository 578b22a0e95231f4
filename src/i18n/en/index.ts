import { common } from './common';
import { info } from './info';
import { sensors } from './sensors';
import { sensorCheck } from './sensorCheck';
import { sensorKinds } from './sensorKinds';
import { shell } from './shell';

export const en = { ...common, ...shell, ...info, ...sensors, sensorKinds, sensorCheck };
