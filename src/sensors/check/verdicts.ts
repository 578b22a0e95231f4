import { MAIN_KINDS, type MainKind } from '../../../modules/device/src/sensors/sensorList';
import type { Finding } from './measures';
import type { Observation } from './observe';
import { findingsOf, STEPS } from './steps';

export type Verdict = 'good' | 'checkAgain' | 'likelyFault' | 'notPresent' | 'couldNotTest';

export interface SensorResult {
  kind: MainKind;
  unit: string | undefined;
  verdict: Verdict;
  findings: Finding[];
}

function verdictOf(findings: Finding[], earlier: Finding[]): Verdict {
  const has = (result: Finding['result']): boolean => findings.some((finding) => finding.result === result);
  const suspects = (all: Finding[]): string[] =>
    all.filter(({ result }) => result === 'suspect').map(({ measure }) => measure);
  if (findings.length === 0) return 'notPresent';
  if (suspects(findings).some((measure) => suspects(earlier).includes(measure))) return 'likelyFault';
  if (has('suspect') || has('miss')) return 'checkAgain';
  return has('untested') ? 'couldNotTest' : 'good';
}

/** Judges one observation per step. `earlier` is the previous check's result: a fault must be found twice. */
export function judge(observations: Observation[], earlier: SensorResult[] = []): SensorResult[] {
  const allSilent = observations
    .flatMap((observation) => Object.values(observation))
    .every((tally) => tally.count === 0);
  return MAIN_KINDS.map((kind) => {
    const sensor = observations.map((observation) => observation[kind]).find(Boolean)?.sensor;
    const findings: Finding[] =
      sensor && allSilent
        ? [{ measure: 'allSilent', result: 'untested' }]
        : STEPS.flatMap((step, index) => findingsOf(step, observations[index], kind)).filter(
            (finding, index, all) => all.findIndex(({ measure }) => measure === finding.measure) === index,
          );
    const before = earlier.find((result) => result.kind === kind)?.findings ?? [];
    return { kind, unit: sensor?.unit, verdict: verdictOf(findings, before), findings };
  });
}
