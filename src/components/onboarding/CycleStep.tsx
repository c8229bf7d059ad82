import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCycleDraft } from '../../hooks/useCycleDraft';
import { saveCycleSettings } from '../../services/cycle/saveCycleSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CycleSettingsFields } from '../cycle/CycleSettingsFields';
import { StepLayout, type StepProps } from './StepLayout';

export function CycleStep({ header, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useCycleDraft();
  const save = useAction(saveCycleSettings, { onSuccess: onNext });

  return (
    <StepLayout
      header={header}
      icon="sync-outline"
      title={t('cycle.step.title')}
      message={t('cycle.step.message')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={save.isRunning}
          onPress={() => save.runAction(draft)}
        />
      }
    >
      <Card>
        <CycleSettingsFields draft={draft} onChange={updateDraft} />
      </Card>
    </StepLayout>
  );
}
