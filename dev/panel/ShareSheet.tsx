import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../Simulator';

const PREVIEW_LENGTH = 20_000;

/** Shows what the app handed to Android's share sheet. */
export function ShareSheet({ simulator }: { simulator: Simulator }): ReactNode {
  const shared = useStore(simulator.outputs, (outputs) => outputs.shared);
  if (!shared) return null;

  const download = (): void => {
    const href = URL.createObjectURL(new Blob([shared.text]));
    Object.assign(document.createElement('a'), { href, download: shared.fileName }).click();
    URL.revokeObjectURL(href);
  };

  return (
    <section className="sheet" aria-label="Simulated share sheet">
      <h2>Simulated share sheet: {shared.fileName}</h2>
      <pre>{shared.text.slice(0, PREVIEW_LENGTH)}</pre>
      <p>
        <button onClick={download}>Download</button>{' '}
        <button onClick={() => simulator.outputs.setState({ shared: undefined })}>Close</button>
      </p>
    </section>
  );
}
