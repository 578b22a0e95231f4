import { sum } from '../../../modules/device/src/lists';
import type { SpeedTestTransport } from '../../services';

const PHASE_TIMEOUT_MS = 15_000;
const PINGS = 10;
const PAYLOAD_BYTES = 2 ** 20;
/** No request starts after this, so that one payload at 1 Mbps still ends within the timeout. */
const TRANSFER_MS = 5000;
/** A payload that takes less than this shows a link that one connection does not fill. */
const FAST_MS = 1000;
const MAX_CONNECTIONS = 4;

export type Phase = 'ping' | 'download' | 'upload';

export interface Speeds {
  pingMs: number;
  jitterMs: number;
  downMbps: number;
  upMbps: number;
}

export class SpeedTestAborted extends Error {
  constructor(readonly why: 'timeout' | 'wrongAnswer' | 'network' | 'stopped') {
    super(`The speed test was aborted: ${why}`);
  }
}

async function expectSize(request: Promise<number>, bytes: number): Promise<void> {
  if ((await request) !== bytes) throw new SpeedTestAborted('wrongAnswer');
}

/** Runs a phase under its own timer. However the phase ends, none of its requests goes on. */
async function runPhase<T>(stop: AbortSignal, work: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const phase = new AbortController();
  const abort = (): void => phase.abort();
  const timer = setTimeout(abort, PHASE_TIMEOUT_MS);
  stop.addEventListener('abort', abort);
  if (stop.aborted) abort();
  try {
    return await work(phase.signal);
  } catch (error) {
    if (error instanceof SpeedTestAborted) throw error;
    throw new SpeedTestAborted(stop.aborted ? 'stopped' : phase.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    stop.removeEventListener('abort', abort);
    abort();
  }
}

async function measureLatency(ping: () => Promise<void>): Promise<Pick<Speeds, 'pingMs' | 'jitterMs'>> {
  // The first request also opens the connection, so it is not timed.
  await ping();
  const times: number[] = [];
  while (times.length < 3 || (times.length < PINGS && sum(times) < TRANSFER_MS)) {
    const began = performance.now();
    await ping();
    times.push(performance.now() - began);
  }
  const steps = times.slice(1).map((time, index) => Math.abs(time - times[index]));
  return { jitterMs: sum(steps) / steps.length, pingMs: times.sort((a, b) => a - b)[times.length >> 1] };
}

/** From whole payloads and elapsed time alone. Progress events tell what reached a buffer, not the network. */
async function measureMbps(transfer: () => Promise<void>, onRate: (mbps: number) => void): Promise<number> {
  const began = performance.now();
  let payloads = 0;
  let connections = 1;
  let mbps = 0;

  const connection = async (): Promise<void> => {
    const sent = performance.now();
    await transfer();
    const now = performance.now();
    payloads += 1;
    mbps = (payloads * PAYLOAD_BYTES * 8) / (now - began) / 1000;
    onRate(mbps);
    if (now - began >= TRANSFER_MS) return;
    const widen = now - sent < FAST_MS && connections < MAX_CONNECTIONS;
    if (widen) connections += 1;
    await Promise.all(widen ? [connection(), connection()] : [connection()]);
  };

  await connection();
  return mbps;
}

/** Random, so that nothing on the way can compress it. */
function noise(): ArrayBuffer {
  return new Uint32Array(PAYLOAD_BYTES / 4).map(() => Math.random() * 2 ** 32).buffer;
}

/** Rejects with SpeedTestAborted. */
export async function runSpeedTest(
  transport: SpeedTestTransport,
  stop: AbortSignal,
  onProgress: (phase: Phase, soFar: Partial<Speeds>) => void,
): Promise<Speeds> {
  onProgress('ping', {});
  const latency = await runPhase(stop, (signal) =>
    measureLatency(() => expectSize(transport.ping(signal), 0)),
  );

  onProgress('download', latency);
  const downMbps = await runPhase(stop, (signal) =>
    measureMbps(
      () => expectSize(transport.download(1, signal), PAYLOAD_BYTES),
      (mbps) => onProgress('download', { ...latency, downMbps: mbps }),
    ),
  );

  onProgress('upload', { ...latency, downMbps });
  const payload = noise();
  const upMbps = await runPhase(stop, (signal) =>
    measureMbps(
      () => expectSize(transport.upload(payload, signal), 0),
      (mbps) => onProgress('upload', { ...latency, downMbps, upMbps: mbps }),
    ),
  );
  return { ...latency, downMbps, upMbps };
}
