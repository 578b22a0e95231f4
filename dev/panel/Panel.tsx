import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../Simulator';
import { CONTROLS, type World } from '../world';
import { Control, inWords } from './Control';
import { MonitorNotification } from './MonitorNotification';
import { RecordingLoader } from './RecordingLoader';

export function Panel({
  simulator,
  onRecording,
}: {
  simulator: Simulator;
  onRecording(name: string): void;
}): ReactNode {
  const world = useStore(simulator.world);
  const outputs = Object.entries(useStore(simulator.outputs)).filter(
    ([, value]) => value !== undefined && typeof value !== 'object',
  );
  return (
    <aside className="panel" aria-label="Simulator controls">
      <MonitorNotification simulator={simulator} />
      <RecordingLoader simulator={simulator} onLoad={onRecording} />
      {Object.entries(CONTROLS).map(([title, controls]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries<readonly unknown[]>(controls).map(([name, options]) => (
            <Control
              key={name}
              name={name}
              options={options}
              value={world[name as keyof World]}
              onChange={(value) =>
                simulator.world.setState({ [name]: value, ...(name === 'model' && { recording: undefined }) })
              }
            />
          ))}
        </fieldset>
      ))}
      <fieldset>
        <legend>What the app is doing</legend>
        {outputs.map(([name, value]) => (
          <label key={name}>
            {inWords(name)} <output>{String(value)}</output>
          </label>
        ))}
      </fieldset>
    </aside>
  );
}
