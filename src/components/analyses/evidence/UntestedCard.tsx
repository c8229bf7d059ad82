import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence } from '../../../domain/evidence/computeEvidence';
import { getExposureLabel } from '../../../i18n/analysisText';
import { CollapsibleCard } from '../../common/CollapsibleCard';
import { HintText } from '../../common/HintText';
import { RequirementProgress } from './RequirementProgress';

interface UntestedCardProps {
  /** The exposures of level `insufficientData`. */
  evidence: Evidence[];
}

export function UntestedCard({ evidence }: UntestedCardProps): ReactNode {
  const { t } = useTranslation();
  const exposuresWithData = evidence.filter(({ range }) => range !== null);
  // A cycle without any value is not followed, so it is not awaiting data.
  const labelsWithoutData = evidence
    .filter(({ range, category }) => range === null && category !== 'cycle')
    .map((exposure) => getExposureLabel(t, exposure));
  const count = exposuresWithData.length + labelsWithoutData.length;
  if (count === 0) {
    return null;
  }

  return (
    <CollapsibleCard
      title={t('evidence.levels.insufficientData')}
      summary={t('evidence.factorCount', { count })}
    >
      {exposuresWithData.map((exposure) => (
        <RequirementProgress
          key={exposure.exposureId}
          label={getExposureLabel(t, exposure)}
          requirement={exposure.unmetRequirement}
        />
      ))}
      {labelsWithoutData.length > 0 && (
        <HintText>{t('evidence.withoutData', { labels: labelsWithoutData.join(' · ') })}</HintText>
      )}
    </CollapsibleCard>
  );
}
