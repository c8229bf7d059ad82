import {
  AURA_SYMPTOM_CODES,
  SYMPTOM_CODES,
  type SymptomCode,
  type SymptomPhase,
} from '../../constants/symptoms';
import type { Attack } from '../../types/attack';
import type { Instant } from '../../types/primitives';
import { getAttackDurationMin } from '../attacks/coverage';

/** ICHD-3 1.1 gives a migraine attack 72 h at most. */
const MAX_TYPICAL_DURATION_MIN = 72 * 60;

export interface SymptomCount {
  code: SymptomCode;
  attackCount: number;
}

export interface AttackProfile {
  knownDurationCount: number;
  knownIntensityCount: number;
  auraCount: number;
  /** The attacks of over 72 h. An open attack has no duration, so it is not among them. */
  prolongedAttacks: { startAt: Instant; durationMin: number }[];
  /** Most frequent first. */
  symptomsByPhase: Record<SymptomPhase, SymptomCount[]>;
}

export function hasAura({ symptoms }: Attack): boolean {
  return symptoms.some(({ code }) => AURA_SYMPTOM_CODES.includes(code));
}

function countSymptoms(attacks: Attack[], phase: SymptomPhase): SymptomCount[] {
  const codesByAttack = attacks.map(({ symptoms }) =>
    symptoms.filter((symptom) => symptom.phase === phase).map(({ code }) => code),
  );
  return SYMPTOM_CODES.map((code) => ({
    code,
    attackCount: codesByAttack.filter((codes) => codes.includes(code)).length,
  }))
    .filter(({ attackCount }) => attackCount > 0)
    .sort((a, b) => b.attackCount - a.attackCount);
}

export function computeAttackProfile(attacks: Attack[]): AttackProfile {
  const timedAttacks = attacks.flatMap((attack) => {
    const durationMin = getAttackDurationMin(attack);
    return durationMin === null ? [] : { startAt: attack.startAt, durationMin };
  });
  return {
    knownDurationCount: timedAttacks.length,
    knownIntensityCount: attacks.filter(({ intensity }) => intensity !== null).length,
    auraCount: attacks.filter(hasAura).length,
    prolongedAttacks: timedAttacks.filter(
      ({ durationMin }) => durationMin > MAX_TYPICAL_DURATION_MIN,
    ),
    symptomsByPhase: {
      pre: countSymptoms(attacks, 'pre'),
      per: countSymptoms(attacks, 'per'),
      post: countSymptoms(attacks, 'post'),
    },
  };
}
