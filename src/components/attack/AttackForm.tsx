import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttackForm } from '../../hooks/useAttackForm';
import type { AttackFormData } from '../../services/attacks/attackForm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CollapsibleCard } from '../common/CollapsibleCard';
import { DetailScreen } from '../common/DetailScreen';
import { TextField } from '../common/TextField';
import { AttackContextCard } from '../context/AttackContextCard';
import { AttackIntakesCard } from './AttackIntakesCard';
import { AttackTimesCard } from './AttackTimesCard';
import { BodyMap } from './BodyMap';
import { DeleteAttackDialog } from './DeleteAttackDialog';
import { EfficacyCard } from './EfficacyCard';
import { PainCard } from './PainCard';
import { SymptomsCard } from './SymptomsCard';

interface AttackFormProps {
  title: string;
  data: AttackFormData;
}

export function AttackForm({ title, data }: AttackFormProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const form = useAttackForm({ storedDraft: data.initialDraft });
  const [isDeleting, setIsDeleting] = useState(false);
  const { draft, updateDraft } = form;
  const zoneLabels = draft.locations.map((zoneId) => t(`catalog.painZones.${zoneId}`));

  return (
    <DetailScreen
      title={title}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button label={t('common.save')} isDisabled={form.isSaving} onPress={form.submitDraft} />
      }
    >
      <AttackTimesCard form={form} canBeOpen={data.canBeOpen} />
      <PainCard form={form} />
      <CollapsibleCard
        title={t('attack.locations.title')}
        summary={zoneLabels.join(' · ') || t('attack.notRecorded')}
      >
        <BodyMap value={draft.locations} onChange={(locations) => updateDraft({ locations })} />
      </CollapsibleCard>
      <AttackIntakesCard form={form} medications={data.medications} />
      <EfficacyCard form={form} />
      <SymptomsCard value={draft.symptoms} onChange={(symptoms) => updateDraft({ symptoms })} />
      <Card>
        <TextField
          label={t('attack.notes')}
          multiline
          value={draft.notes}
          onChangeText={(notes) => updateDraft({ notes })}
        />
      </Card>
      {!data.isNew && (
        <>
          <AttackContextCard attackId={draft.id} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('attack.delete.action')}
            onPress={() => setIsDeleting(true)}
          />
        </>
      )}
      {isDeleting && (
        <DeleteAttackDialog
          attackId={draft.id}
          intakeCount={data.initialDraft.intakes.length}
          onDeleted={goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </DetailScreen>
  );
}
