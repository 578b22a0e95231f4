import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../Simulator';

export function MonitorNotification({ simulator }: { simulator: Simulator }): ReactNode {
  const monitor = useStore(simulator.outputs, (outputs) => outputs.monitor);
  if (!monitor) return null;

  return (
    <fieldset>
      <legend>Simulated notification</legend>
      {monitor.config.notificationTitle}{' '}
      <button onClick={monitor.stopService}>{monitor.config.stopLabel}</button>
    </fieldset>
  );
}
