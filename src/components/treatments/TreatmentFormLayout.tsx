import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TreatmentFormState } from '../../hooks/useTreatmentForm';
import { Button } from '../common/Button';
import { DetailScreen } from '../common/DetailScreen';

interface TreatmentFormLayoutProps<Draft> {
  title: string;
  form: TreatmentFormState<Draft>;
  children: ReactNode;
}

export function TreatmentFormLayout<Draft>({
  title,
  form,
  children,
}: TreatmentFormLayoutProps<Draft>): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={title}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button label={t('common.save')} isDisabled={form.isSaving} onPress={form.submitDraft} />
      }
    >
      {children}
    </DetailScreen>
  );
}
