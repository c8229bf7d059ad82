import type { ShieldInput } from '../domain/shield/shieldInputs';
import { getShieldTier } from '../domain/shield/shieldScore';
import type { Translator } from '.';

/** The text alternative of the gauge. */
export function describeShieldScore(t: Translator, score: number): string {
  return t('shield.spokenScore', { score, tier: t(`shield.tiers.${getShieldTier(score)}.label`) });
}

/** Names each penalty, and counts the missing inputs. */
export function summarizeShieldInputs(t: Translator, inputs: ShieldInput[]): string {
  const penalties = inputs
    .filter(({ isPenalized }) => isPenalized)
    .map(({ kind, habitName }) => t(`shield.inputs.${kind}.penalty`, { habitName }));
  const missingCount = inputs.filter(({ value }) => value === null).length;
  const parts: string[] = penalties.length > 0 ? penalties : [t('shield.noPenalty')];
  if (missingCount > 0) {
    parts.push(t('shield.missingCount', { count: missingCount }));
  }
  return parts.join(' · ');
}
