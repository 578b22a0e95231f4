import type { Trace } from '../phones/phone';
import type { Feed } from './motionFeed';

const PAUSE_BETWEEN_PLAYS_MS = 500;
/** A recorded trace is shorter than this, so a longer step between two timestamps is not time that passed. */
const MAX_TRACE_MS = 60_000;

/** When each sample arrives, from the first. A stale or backwards timestamp delays nothing. */
export function arrivalsOf({ samples }: Trace): number[] {
  let arrival = 0;
  return samples.map(([time], index) => {
    const step = index === 0 ? 0 : Number(time) - Number(samples[index - 1][0]);
    return (arrival += step > 0 && step < MAX_TRACE_MS ? step : 0);
  });
}

/** Plays a recorded trace at its own pace and with its own timestamps, over and over. */
export function traceFeed(trace: Trace, firstStartMs: number): Feed {
  const { samples } = trace;
  const arrivals = arrivalsOf(trace);
  const lengthMs = arrivals.at(-1) ?? 0;
  const zeroMs = Number(samples.at(-1)?.[0]) - lengthMs;
  let startMs = firstStartMs;
  let next = 0;
  return (untilMs, emit) => {
    while (startMs + arrivals[next] <= untilMs) {
      const [time, ...values] = samples[next];
      emit(
        startMs + Number(time) - zeroMs,
        values.map((value) => value ?? NaN),
      );
      next = (next + 1) % samples.length;
      if (next === 0) startMs += lengthMs + PAUSE_BETWEEN_PLAYS_MS;
    }
  };
}
