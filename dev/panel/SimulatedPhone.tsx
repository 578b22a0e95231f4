import { useState, type ReactNode } from 'react';
import { App } from '../../src/App';
import type { Disk } from '../services/disk';
import { simulatedServices } from '../services/services';
import type { Simulator } from '../Simulator';
import { MonitorOverlay } from './MonitorOverlay';
import { ShareSheet } from './ShareSheet';

export function SimulatedPhone({ simulator, disk }: { simulator: Simulator; disk: Disk }): ReactNode {
  const [services] = useState(() => simulatedServices(simulator, disk));
  return (
    <div className="phone">
      <main>
        <App services={services} />
      </main>
      <MonitorOverlay simulator={simulator} />
      <ShareSheet simulator={simulator} />
    </div>
  );
}
