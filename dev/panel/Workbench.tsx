import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Disk } from '../services/disk';
import type { Simulator } from '../Simulator';
import { Panel } from './Panel';
import { SimulatedPhone } from './SimulatedPhone';
import './workbench.css';

/** The app at phone size, beside the panel that controls its simulated phone. */
export function Workbench({ simulator, disk }: { simulator: Simulator; disk: Disk }): ReactNode {
  const model = useStore(simulator.world, (world) => world.model);
  const scale = useStore(simulator.world, (world) => world.scale);
  const recorded = useStore(simulator.world, (world) => world.recording !== undefined);
  const [loaded, setLoaded] = useState({ name: '', count: 0 });
  const [unfolded, setUnfolded] = useState(false);
  return (
    <div className={unfolded ? 'workbench unfolded' : 'workbench'}>
      <div className="stage">
        <header>
          <span>Simulated phone: {recorded ? loaded.name : model}</span>
          <button aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)}>
            Controls
          </button>
        </header>
        <SimulatedPhone
          key={recorded ? loaded.count : `${model}:${scale}`}
          simulator={simulator}
          disk={disk}
        />
      </div>
      <Panel simulator={simulator} onRecording={(name) => setLoaded({ name, count: loaded.count + 1 })} />
    </div>
  );
}
