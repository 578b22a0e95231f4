import { useState, type ChangeEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { readRecording } from '../replay/recording';
import type { Simulator } from '../Simulator';

export function RecordingLoader({
  simulator,
  onLoad,
}: {
  simulator: Simulator;
  onLoad(name: string): void;
}): ReactNode {
  const loaded = useStore(simulator.world, (world) => world.recording !== undefined);
  const [problem, setProblem] = useState<string>();

  const load = async ({ target }: ChangeEvent<HTMLInputElement>): Promise<void> => {
    const file = target.files?.[0];
    if (!file) return;
    try {
      simulator.world.setState({ recording: await readRecording(file.name, () => file) });
      setProblem(undefined);
      onLoad(file.name);
    } catch (error) {
      setProblem((error as Error).message);
    }
    target.value = '';
  };

  return (
    <fieldset>
      <legend>A real phone’s recording</legend>
      <input type="file" accept=".json" aria-label="Load a recording" onChange={load} />
      {loaded && <button onClick={() => simulator.world.setState({ recording: undefined })}>Unload</button>}
      {problem && <p role="alert">{problem}</p>}
    </fieldset>
  );
}
