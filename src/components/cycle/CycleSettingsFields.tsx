import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CycleSettings } from '../../domain/cycle/cycleValues';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useToday } from '../../hooks/useNow';
import { CYCLE_MODES } from '../../types/settings';
import { DateField } from '../common/DateField';
import { HintText } from '../common/HintText';
import { RadioList } from '../common/RadioList';
import { CycleLengthField } from './CycleLengthField';

interface CycleSettingsFieldsProps {
  draft: CycleSettings;
  onChange(changes: Partial<CycleSettings>): void;
}

export function CycleSettingsFields({ draft, onChange }: CycleSettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const storeName = useHealthStoreName();

  return (
    <>
      <RadioList
        label={t('cycle.mode')}
        options={CYCLE_MODES.map((mode) => ({
          value: mode,
          label: t(`cycle.modes.${mode}.label`),
          description: t(`cycle.modes.${mode}.description`, { storeName }),
        }))}
        value={draft.cycleMode}
        onChange={(cycleMode) => onChange({ cycleMode })}
      />
      {draft.cycleMode === 'male' && (
        <>
          <CycleLengthField
            value={draft.maleCycleLength}
            onChange={(maleCycleLength) => onChange({ maleCycleLength })}
          />
          <DateField
            label={t('cycle.male.start')}
            value={draft.maleCycleStart ?? today}
            maximumDate={today}
            onChange={(maleCycleStart) => onChange({ maleCycleStart })}
          />
          <HintText>{t('cycle.male.explanation')}</HintText>
        </>
      )}
    </>
  );
}
