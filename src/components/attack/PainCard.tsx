import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttackFormState } from '../../hooks/useAttackForm';
import { FUNCTIONAL_IMPACTS, HEADACHE_TYPES } from '../../types/attack';
import { Card } from '../common/Card';
import { ChipSelect } from '../common/ChipSelect';
import { SegmentedControl } from '../common/SegmentedControl';
import { IntensityScale } from './IntensityScale';

interface PainCardProps {
  form: AttackFormState;
}

export function PainCard({ form: { draft, updateDraft } }: PainCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('attack.pain')}>
      <SegmentedControl
        label={t('attack.headacheType')}
        options={HEADACHE_TYPES.map((value) => ({
          value,
          label: t(`catalog.headacheTypes.${value}`),
        }))}
        value={draft.headacheType}
        onChange={(headacheType) => updateDraft({ headacheType })}
      />
      <IntensityScale
        value={draft.intensity}
        onChange={(intensity) => updateDraft({ intensity })}
      />
      <ChipSelect
        label={t('attack.impact')}
        options={FUNCTIONAL_IMPACTS.map((value) => ({
          value,
          label: t(`catalog.functionalImpacts.${value}`),
        }))}
        value={draft.functionalImpact}
        onChange={(functionalImpact) => updateDraft({ functionalImpact })}
      />
    </Card>
  );
}
