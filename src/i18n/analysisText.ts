// The wording that the Analyses screen and the report share. Habit names are not escaped.
import type { Factor } from '../domain/analysis/factors';
import type { Evidence } from '../domain/evidence/computeEvidence';
import type { Exposure } from '../domain/evidence/exposures';
import { computeRisks } from '../domain/statistics/mantelHaenszel';
import type { Translator } from '.';
import type { Formatter } from './formatter';

export function getFactorLabel(t: Translator, factor: Factor): string {
  switch (factor.kind) {
    case 'context':
      return t(`catalog.contextFields.${factor.field}`);
    case 'perimenstrual':
      return t('evidence.exposures.perimenstrual.label');
    case 'cyclePhase':
      return t(`catalog.cyclePhases.${factor.phase}`);
    case 'habit':
      return factor.habit.name;
  }
}

export function getExposureLabel(t: Translator, { kind, habitName }: Exposure): string {
  return t(`evidence.exposures.${kind}.label`, { habitName });
}

/** Returns the sentence with the counts. `evidence` must have exposed and unexposed days. */
export function formatEvidenceSentence(
  t: Translator,
  { formatPercent }: Formatter,
  { kind, habitName, counts }: Evidence,
): string {
  const { exposedRisk, unexposedRisk } = computeRisks(counts);
  return t('evidence.sentence', {
    ...counts,
    exposedDays: t(`evidence.exposures.${kind}.days`, { habitName }),
    exposedRisk: formatPercent(exposedRisk),
    unexposedRisk: formatPercent(unexposedRisk),
  });
}
