import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { ReportOptionsForm } from '../../src/components/reports/ReportOptionsForm';
import { ReportPreview } from '../../src/components/reports/ReportPreview';
import { useSettings } from '../../src/contexts/SettingsContext';
import { createDefaultReportOptions } from '../../src/domain/report/options';
import { useDraft } from '../../src/hooks/useDraft';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { draft: options, updateDraft } = useDraft(createDefaultReportOptions(language));
  const [isPreviewing, setIsPreviewing] = useState(false);

  if (isPreviewing) {
    return <ReportPreview options={options} onClose={() => setIsPreviewing(false)} />;
  }
  return (
    <DetailScreen
      title={t('menu.routes.Reports.label')}
      footer={
        <Button
          icon="document-text-outline"
          label={t('reportScreen.createReport')}
          onPress={() => setIsPreviewing(true)}
        />
      }
    >
      <ReportOptionsForm options={options} onChange={updateDraft} />
    </DetailScreen>
  );
}
