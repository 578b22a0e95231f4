import { registerRootComponent } from 'expo';
import * as browserDisk from 'idb-keyval';
import { createElement } from 'react';
import { Workbench } from './panel/Workbench';
import { Simulator } from './Simulator';
import { queryOf, worldFrom } from './world';

// The phone's state lives in the address, so that reloading the page restarts the app on the same phone.
const simulator = new Simulator(worldFrom(location.search));
simulator.world.subscribe((world) =>
  history.replaceState(null, '', `?${queryOf({ ...world, foreground: true })}`),
);

// Browser tests and the benchmark drive the phone through this.
Object.assign(globalThis, { simulator });

registerRootComponent(() => createElement(Workbench, { simulator, disk: browserDisk }));
