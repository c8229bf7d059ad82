import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMedicationAnswer, type MedicationAnswers } from '../domain/csvImport/medicationRecords';
import { type ImportAnalysis, previewImport } from '../services/csvImport/previewImport';
import { saveImport } from '../services/csvImport/saveImport';
import type { CellFormats, CsvColumn, CsvTable } from '../types/csvImport';
import type { Dependencies } from '../types/dependencies';
import { showToast } from './showToast';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { type DraftState, useDraft } from './useDraft';
import { type QueryResult, useJournalQuery } from './useJournalQuery';

export type TrackingAnswer = 'yes' | 'no';

interface ImportDraft {
  columns: CsvColumn[];
  formatAnswers: Partial<CellFormats>;
  medicationAnswers: MedicationAnswers;
  trackingAnswer: TrackingAnswer | null;
}

export interface ImportFormState extends Omit<DraftState<ImportDraft>, 'isDirty'> {
  analysis: QueryResult<ImportAnalysis>;
  /** The running step, if there is one. */
  progress: { step: 'reading' | 'saving'; ratio: number } | null;
  hasOpenQuestion: boolean;
  /** Saves the previewed attacks and opens the history. */
  submitImport(): void;
}

export function useImportForm(table: CsvTable, onImported: () => void): ImportFormState {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [ratio, setRatio] = useState(0);
  const { draft, updateDraft } = useDraft<ImportDraft>({
    columns: table.columns,
    formatAnswers: {},
    medicationAnswers: new Map(),
    trackingAnswer: null,
  });
  const { medicationAnswers, trackingAnswer } = draft;

  const analysis = useJournalQuery(
    (dependencies: Dependencies, columns: CsvColumn[], formatAnswers: Partial<CellFormats>) =>
      previewImport(dependencies, { ...table, columns }, formatAnswers, setRatio),
    draft.columns,
    draft.formatAnswers,
  );
  const save = useAction(saveImport, {
    errorMessage: t('csvImport.saveFailed'),
    onSuccess(count) {
      showToast('success', t('csvImport.done', { count }));
      onImported();
      navigate('History');
    },
  });

  const preview = analysis.data?.preview;
  const isBusy = save.isRunning || analysis.isLoading;
  return {
    draft,
    updateDraft,
    analysis,
    progress: isBusy ? { step: save.isRunning ? 'saving' : 'reading', ratio } : null,
    hasOpenQuestion:
      !preview ||
      preview.unknownMedicationNames.some(
        (name) => !getMedicationAnswer(medicationAnswers, name),
      ) ||
      (preview.startsOnUntrackedDay && trackingAnswer === null),
    submitImport() {
      if (preview) {
        const request = {
          attacks: preview.attacks,
          medicationAnswers,
          shouldTrackRange: preview.startsOnUntrackedDay && trackingAnswer === 'yes',
        };
        void save.runAction(request, setRatio);
      }
    },
  };
}
