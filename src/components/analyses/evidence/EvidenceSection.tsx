import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence, EvidenceLevel } from '../../../domain/evidence/computeEvidence';
import { SectionHeader } from '../../common/SectionHeader';
import { ShowMoreButton } from '../ShowMoreButton';
import { EvidenceCard } from './EvidenceCard';
import { NoFindingCard } from './NoFindingCard';
import { NoLinkCard } from './NoLinkCard';
import { UntestedCard } from './UntestedCard';

const INITIAL_CARD_COUNT = 3;

interface EvidenceSectionProps {
  evidence: Evidence[];
}

export function EvidenceSection({ evidence }: EvidenceSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectLevels = (...levels: EvidenceLevel[]): Evidence[] =>
    evidence.filter(({ level }) => levels.includes(level));
  const findings = selectLevels('supported', 'possible');
  const unlinkedEvidence = selectLevels('none');
  const shownFindings = isExpanded ? findings : findings.slice(0, INITIAL_CARD_COUNT);

  return (
    <>
      <SectionHeader title={t('evidence.title')} />
      {findings.length === 0 && <NoFindingCard evidence={evidence} />}
      {shownFindings.map((finding) => (
        <EvidenceCard key={finding.exposureId} evidence={finding} />
      ))}
      <ShowMoreButton
        extraCount={findings.length - INITIAL_CARD_COUNT}
        listName={t('evidence.title')}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {unlinkedEvidence.length > 0 && <NoLinkCard evidence={unlinkedEvidence} />}
      <UntestedCard evidence={selectLevels('insufficientData')} />
    </>
  );
}
