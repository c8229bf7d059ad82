import type { Attack } from '../../types/attack';
import { INTENSITY_BANDS } from '../../types/history';

/** `danger` is a severe migraine, `warning` any other migraine and `neutral` another headache. */
export type AttackTone = 'danger' | 'warning' | 'neutral';

export function getAttackTone({ headacheType, intensity }: Attack): AttackTone {
  if (headacheType === 'other') {
    return 'neutral';
  }
  return intensity !== null && intensity >= INTENSITY_BANDS.severe.min ? 'danger' : 'warning';
}
