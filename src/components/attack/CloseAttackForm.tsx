import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttackDraft } from '../../domain/attacks/draft';
import { useAttackForm } from '../../hooks/useAttackForm';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { HintText } from '../common/HintText';
import { AttackEndField } from './AttackEndField';
import { EfficacyCard } from './EfficacyCard';
import { PainCard } from './PainCard';

interface CloseAttackFormProps {
  storedDraft: AttackDraft;
}

export function CloseAttackForm({ storedDraft }: CloseAttackFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const form = useAttackForm({ storedDraft, isClosing: true });
  const { draft, updateDraft } = form;

  return (
    <DetailScreen
      title={t('attack.close.title')}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button
          label={t('attack.close.confirm')}
          isDisabled={form.isSaving}
          onPress={form.submitDraft}
        />
      }
    >
      <Card title={t('attack.times.title')}>
        <HintText>{t('attack.startedAt', { dateTime: formatDateTime(draft.startAt) })}</HintText>
        <AttackEndField
          times={draft}
          defaultEndAt={form.defaultEndAt}
          error={form.endError ?? form.startError}
          onChange={updateDraft}
        />
      </Card>
      <EfficacyCard form={form} />
      <PainCard form={form} />
    </DetailScreen>
  );
}
