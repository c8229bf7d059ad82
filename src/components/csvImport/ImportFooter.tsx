import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFormState } from '../../hooks/useImportForm';
import { Button } from '../common/Button';
import { TaskProgress } from '../common/TaskProgress';

interface ImportFooterProps {
  form: ImportFormState;
  onChooseOtherFile(): void;
}

export function ImportFooter({ form, onChooseOtherFile }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { analysis, progress, hasOpenQuestion } = form;
  const attackCount = analysis.data?.preview?.attacks.length;

  if (progress) {
    return <TaskProgress label={t(`csvImport.${progress.step}`)} ratio={progress.ratio} />;
  }
  if (attackCount === 0 || analysis.error) {
    return (
      <Button
        variant="secondary"
        label={t('csvImport.chooseOtherFile')}
        onPress={onChooseOtherFile}
      />
    );
  }
  return (
    <Button
      label={
        hasOpenQuestion
          ? t('csvImport.answerFirst')
          : t('csvImport.confirm', { count: attackCount })
      }
      isDisabled={hasOpenQuestion}
      onPress={form.submitImport}
    />
  );
}
