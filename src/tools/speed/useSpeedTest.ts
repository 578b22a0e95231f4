import { useEffect, useRef, useState } from 'react';
import * as v from 'valibot';
import { CONNECTIONS, type Connection } from '../../../modules/device/src/info/traffic';
import { useActive } from '../../live/useActive';
import { useRuntime } from '../../runtime';
import { isoTime, listKind, newId } from '../../store/kinds';
import { runSpeedTest, type Phase, type SpeedTestAborted, type Speeds } from './runSpeedTest';

/** A fast link reports a hundred times a second, and drawing each report would slow the test itself. */
const REDRAW_MS = 200;

const Run = v.object({
  id: v.string(),
  startedAt: isoTime,
  ...v.entriesFromList(['pingMs', 'jitterMs', 'downMbps', 'upMbps'], v.number()),
  network: v.picklist(CONNECTIONS),
  serverLabel: v.string(),
});

export type SpeedTestRun = v.InferOutput<typeof Run>;

/** Newest first. */
export const SPEED_TEST_RUNS = listKind('speedTestRuns', Run);

interface Shown {
  /** Undefined when no test is running. */
  phase?: Phase;
  speeds: Partial<Speeds>;
  aborted?: SpeedTestAborted['why'];
}

/** A test is abandoned, unsaved, if the user leaves it or the phone changes network. */
export function useSpeedTest(
  network: Connection | undefined,
): Shown & { start(): Promise<void>; stop(): void } {
  const { speedTest, vault } = useRuntime();
  const active = useActive();
  const [shown, setShown] = useState<Shown>({ speeds: {} });
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), [active, network]);

  const start = async (): Promise<void> => {
    if (!speedTest || !network) return;
    const startedAt = new Date().toISOString();
    let drawn = { phase: '', at: 0 };
    running.current = new AbortController();
    try {
      const speeds = await runSpeedTest(speedTest, running.current.signal, (phase, soFar) => {
        if (phase === drawn.phase && performance.now() - drawn.at < REDRAW_MS) return;
        drawn = { phase, at: performance.now() };
        setShown({ phase, speeds: soFar });
      });
      const run = { id: newId(), startedAt, ...speeds, network, serverLabel: speedTest.serverLabel };
      setShown({ speeds });
      void vault.open(SPEED_TEST_RUNS).update((runs) => [run, ...runs]);
    } catch (error) {
      setShown({ speeds: {}, aborted: (error as SpeedTestAborted).why });
    }
  };

  return { ...shown, start, stop: () => running.current?.abort() };
}
