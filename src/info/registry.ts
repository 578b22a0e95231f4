import { battery } from './sections/battery';
import { camera } from './sections/camera';
import { connectivity } from './sections/connectivity';
import { cpu } from './sections/cpu';
import { device } from './sections/device';
import { display } from './sections/display';
import { memory } from './sections/memory';
import { network } from './sections/network';
import { system } from './sections/system';
import { temperature } from './sections/temperature';

export const SECTIONS = {
  device,
  system,
  cpu,
  battery,
  network,
  connectivity,
  display,
  memory,
  temperature,
  camera,
};

export type SectionKey = keyof typeof SECTIONS;
