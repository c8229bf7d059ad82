import type { OveruseLevel } from '../../domain/overuse/alerts';
import type { Tone } from '../common/tones';

export const OVERUSE_TONES: Record<OveruseLevel, Tone> = {
  reached: 'danger',
  approaching: 'warning',
};
