import { computeSum } from '../statistics/descriptive';
import type { ShieldInput, ShieldInputKind } from './shieldInputs';

export const MAX_SHIELD_SCORE = 100;

export const PENALTY_POINTS: Record<ShieldInputKind, number> = {
  pressure: 25,
  sleep: 20,
  hrv: 15,
  habit: 10,
};

const MIN_GREEN_SCORE = 70;
const MIN_AMBER_SCORE = 40;

export type ShieldTier = 'green' | 'amber' | 'red';

/** Returns null if every input is missing: a full score would then claim what is not known. */
export function computeShieldScore(inputs: ShieldInput[]): number | null {
  if (inputs.every(({ value }) => value === null)) {
    return null;
  }
  const penalties = inputs.map(({ kind, isPenalized }) => (isPenalized ? PENALTY_POINTS[kind] : 0));
  return Math.max(MAX_SHIELD_SCORE - computeSum(penalties), 0);
}

export function getShieldTier(score: number): ShieldTier {
  if (score >= MIN_GREEN_SCORE) {
    return 'green';
  }
  return score >= MIN_AMBER_SCORE ? 'amber' : 'red';
}
