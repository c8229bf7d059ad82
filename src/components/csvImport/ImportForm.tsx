import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportForm } from '../../hooks/useImportForm';
import type { CsvFile } from '../../services/csvImport/pickCsvFile';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { LabelBlock } from '../common/LabelBlock';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { ColumnsCard } from './ColumnsCard';
import { FormatQuestionCards } from './FormatQuestionCards';
import { ImportFooter } from './ImportFooter';
import { PreviewCard } from './PreviewCard';
import { RowReportCards } from './RowReportCards';
import { TrackingQuestionCard } from './TrackingQuestionCard';
import { UnknownMedicationsCard } from './UnknownMedicationsCard';

interface ImportFormProps {
  title: string;
  file: CsvFile;
  onClose(): void;
}

export function ImportForm({ title, file, onClose }: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useImportForm(file.table, onClose);
  const { draft, updateDraft } = form;
  const { rows } = file.table;

  return (
    <DetailScreen
      title={title}
      hasUnsavedChanges={form.analysis.data?.preview?.attacks.length !== 0}
      footer={<ImportFooter form={form} onChooseOtherFile={onClose} />}
    >
      <Card>
        <Row gap="md">
          <Icon name="document-text-outline" />
          <LabelBlock
            label={file.name}
            description={t('csvImport.rowCount', { count: rows.length })}
          />
          <IconButton
            icon="close"
            color="mutedText"
            label={t('csvImport.closeFile')}
            onPress={onClose}
          />
        </Row>
      </Card>
      <ColumnsCard
        columns={draft.columns}
        rows={rows}
        onChange={(columns) => updateDraft({ columns })}
      />
      <QueryView query={form.analysis} isLoadingHidden>
        {({ questions, preview }) => (
          <>
            <FormatQuestionCards
              questions={questions}
              answers={draft.formatAnswers}
              onChange={(formatAnswers) => updateDraft({ formatAnswers })}
            />
            {preview && (
              <>
                <UnknownMedicationsCard
                  names={preview.unknownMedicationNames}
                  answers={draft.medicationAnswers}
                  onChange={(medicationAnswers) => updateDraft({ medicationAnswers })}
                />
                {preview.range && preview.startsOnUntrackedDay && (
                  <TrackingQuestionCard
                    range={preview.range}
                    value={draft.trackingAnswer}
                    onChange={(trackingAnswer) => updateDraft({ trackingAnswer })}
                  />
                )}
                <PreviewCard preview={preview} medicationAnswers={draft.medicationAnswers} />
                <RowReportCards preview={preview} />
              </>
            )}
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
