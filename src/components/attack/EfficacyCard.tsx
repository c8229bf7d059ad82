import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasTriptanIntake } from '../../domain/medications/intakes';
import type { AttackFormState } from '../../hooks/useAttackForm';
import { TRIPTAN_EFFICACIES } from '../../types/attack';
import { Card } from '../common/Card';
import { RadioList } from '../common/RadioList';

interface EfficacyCardProps {
  form: AttackFormState;
}

/** Absent unless the attack has a triptan intake. */
export function EfficacyCard({ form: { draft, updateDraft } }: EfficacyCardProps): ReactNode {
  const { t } = useTranslation();
  if (!hasTriptanIntake(draft.intakes)) {
    return null;
  }
  return (
    <Card title={t('attack.efficacy')}>
      <RadioList
        label={t('attack.efficacy')}
        options={TRIPTAN_EFFICACIES.map((value) => ({
          value,
          label: `${value} · ${t(`catalog.triptanEfficacies.${value}`)}`,
        }))}
        value={draft.triptanEfficacy}
        onChange={(triptanEfficacy) => updateDraft({ triptanEfficacy })}
      />
    </Card>
  );
}
