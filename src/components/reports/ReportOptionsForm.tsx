import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportOptions } from '../../domain/report/options';
import { LANGUAGES } from '../../types/settings';
import { PeriodSelector } from '../analyses/PeriodSelector';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { HintText } from '../common/HintText';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

const MAX_PATIENT_NAME_LENGTH = 80;

type ContentOptionName = Extract<keyof ReportOptions, `includes${string}`>;

interface ReportOptionsFormProps {
  options: ReportOptions;
  onChange(changes: Partial<ReportOptions>): void;
}

export function ReportOptionsForm({ options, onChange }: ReportOptionsFormProps): ReactNode {
  const { t } = useTranslation();

  function renderSwitch(name: ContentOptionName): ReactNode {
    return (
      <SwitchRow
        label={t(`reportScreen.${name}.label`)}
        description={t(`reportScreen.${name}.description`)}
        value={options[name]}
        onChange={(value) => onChange({ [name]: value })}
      />
    );
  }

  return (
    <>
      <HintText>{t('reportScreen.introduction')}</HintText>
      <Card>
        <Field label={t('analyses.period')}>
          <PeriodSelector
            value={options.periodDayCount}
            onChange={(periodDayCount) => onChange({ periodDayCount })}
          />
        </Field>
        <Field label={t('reportScreen.language')}>
          <SegmentedControl
            label={t('reportScreen.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
            value={options.language}
            onChange={(language) => onChange({ language })}
          />
        </Field>
        <TextField
          label={t('reportScreen.patientName')}
          value={options.patientName}
          maxLength={MAX_PATIENT_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(patientName) => onChange({ patientName })}
        />
      </Card>
      <Card title={t('reportScreen.contentCard')}>
        {renderSwitch('includesCycle')}
        {renderSwitch('includesHabits')}
        {renderSwitch('includesAppendix')}
        {options.includesAppendix && renderSwitch('includesNotes')}
      </Card>
      <HintText>{t('reportScreen.privacy')}</HintText>
    </>
  );
}
