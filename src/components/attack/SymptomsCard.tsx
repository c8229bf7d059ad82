import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AURA_SYMPTOM_CODES,
  PHASES_BY_SYMPTOM,
  SYMPTOM_CODES,
  SYMPTOM_PHASES,
  type SymptomCode,
  type SymptomPhase,
  URGENT_SYMPTOM_CODES,
} from '../../constants/symptoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Symptom } from '../../types/attack';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { CollapsibleCard } from '../common/CollapsibleCard';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';

interface SymptomsCardProps {
  value: Symptom[];
  onChange(value: Symptom[]): void;
}

export function SymptomsCard({ value, onChange }: SymptomsCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [phase, setPhase] = useState<SymptomPhase>('per');
  const selectedCodes = value.filter((symptom) => symptom.phase === phase).map(({ code }) => code);
  // An imported symptom may be in a phase where the form does not offer it.
  const offeredCodes = SYMPTOM_CODES.filter(
    (code) =>
      selectedCodes.includes(code) || PHASES_BY_SYMPTOM[code].some((name) => name === phase),
  );
  const auraCodes = offeredCodes.filter((code) => AURA_SYMPTOM_CODES.includes(code));
  const symptomLabels = new Set(value.map(({ code }) => t(`catalog.symptoms.${code}`)));

  function toggleSymptom(code: SymptomCode): void {
    onChange(
      selectedCodes.includes(code)
        ? value.filter((symptom) => symptom.phase !== phase || symptom.code !== code)
        : [...value, { phase, code }],
    );
  }

  function getPhaseLabel(name: SymptomPhase): string {
    const label = t(`catalog.symptomPhases.${name}`);
    const symptomCount = value.filter((symptom) => symptom.phase === name).length;
    return symptomCount === 0 ? label : `${label} (${symptomCount})`;
  }

  function renderChips(codes: SymptomCode[]): ReactNode {
    return (
      <Row isWrapping>
        {codes.map((code) => (
          <Chip
            key={code}
            label={t(`catalog.symptoms.${code}`)}
            isSelected={selectedCodes.includes(code)}
            onPress={() => toggleSymptom(code)}
          />
        ))}
      </Row>
    );
  }

  return (
    <CollapsibleCard
      title={t('attack.symptoms.title')}
      summary={[...symptomLabels].join(' · ') || t('attack.notRecorded')}
    >
      <SegmentedControl
        label={t('attack.symptoms.phase')}
        options={SYMPTOM_PHASES.map((name) => ({ value: name, label: getPhaseLabel(name) }))}
        value={phase}
        onChange={setPhase}
      />
      {renderChips(offeredCodes.filter((code) => !auraCodes.includes(code)))}
      {auraCodes.length > 0 && (
        <Field label={t('attack.symptoms.aura')}>{renderChips(auraCodes)}</Field>
      )}
      {value.some(({ code }) => URGENT_SYMPTOM_CODES.includes(code)) && (
        <Notice tone="danger" message={t('attack.symptoms.urgent')}>
          <Button
            variant="danger"
            label={t('menu.routes.UrgentHelp.label')}
            onPress={() => navigate('UrgentHelp')}
          />
        </Notice>
      )}
    </CollapsibleCard>
  );
}
