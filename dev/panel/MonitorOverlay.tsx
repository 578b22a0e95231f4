import { useEffect, useState, type PointerEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../Simulator';

/** Renders the simulated service's draggable overlay. */
export function MonitorOverlay({ simulator }: { simulator: Simulator }): ReactNode {
  const monitor = useStore(simulator.outputs, (outputs) => outputs.monitor);
  const [offset, setOffset] = useState({ x: 0, y: 0 });

  // Switching to another simulated phone unmounts this component, and must stop the previous phone's service.
  useEffect(() => () => simulator.outputs.getState().monitor?.stopService(), [simulator]);
  if (!monitor) return null;

  const handlePointerMove = (event: PointerEvent): void => {
    if (event.buttons > 0) setOffset({ x: offset.x + event.movementX, y: offset.y + event.movementY });
  };

  return (
    <section
      className="overlay"
      aria-label="Simulated overlay"
      style={{ opacity: monitor.config.opacity, translate: `${offset.x}px ${offset.y}px` }}
      onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={handlePointerMove}
    >
      {monitor.rows.map(({ label, value }) => (
        <div key={label}>
          {label} <b>{value}</b>
        </div>
      ))}
    </section>
  );
}
