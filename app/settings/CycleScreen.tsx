import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { CollapsibleCard } from '../../src/components/common/CollapsibleCard';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { CycleSettingsFields } from '../../src/components/cycle/CycleSettingsFields';
import { CycleTodayCard } from '../../src/components/cycle/CycleTodayCard';
import { PeriodStartsCard } from '../../src/components/cycle/PeriodStartsCard';
import { useSettings } from '../../src/contexts/SettingsContext';
import { useAction } from '../../src/hooks/useAction';
import { useCycleDraft } from '../../src/hooks/useCycleDraft';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadPeriodStarts } from '../../src/services/cycle/periodStarts';
import { saveCycleSettings } from '../../src/services/cycle/saveCycleSettings';

export function CycleScreen(): ReactNode {
  const { t } = useTranslation();
  const { cycleMode } = useSettings();
  const { draft, updateDraft, isDirty } = useCycleDraft();
  const query = useJournalQuery(loadPeriodStarts);
  const save = useAction(saveCycleSettings, { successMessage: t('common.saved') });
  const saveButton = (
    <Button
      label={t(save.isRunning ? 'cycle.saving' : 'common.save')}
      isDisabled={save.isRunning}
      onPress={() => save.runAction(draft)}
    />
  );

  return (
    <DetailScreen
      title={t('menu.routes.Cycle.label')}
      hasUnsavedChanges={isDirty}
      footer={isDirty ? saveButton : undefined}
    >
      <CollapsibleCard
        title={t('cycle.mode')}
        summary={t(`cycle.modes.${draft.cycleMode}.label`)}
        isInitiallyExpanded={cycleMode !== 'health'}
      >
        <CycleSettingsFields draft={draft} onChange={updateDraft} />
      </CollapsibleCard>
      <QueryView query={query} isLoadingHidden>
        {(periodStarts) => (
          <>
            <CycleTodayCard settings={draft} periodStarts={periodStarts} />
            {cycleMode === 'health' && draft.cycleMode === 'health' && (
              <PeriodStartsCard periodStarts={periodStarts} />
            )}
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
