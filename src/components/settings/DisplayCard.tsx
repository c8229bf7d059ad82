import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_PREFERENCES } from '../../constants/theme';
import { useFlags } from '../../hooks/useFlags';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { HintText } from '../common/HintText';
import { SegmentedControl } from '../common/SegmentedControl';
import { LanguageControl } from './LanguageControl';

export function DisplayCard(): ReactNode {
  const { t } = useTranslation();
  const { flags, setFlags } = useFlags();

  return (
    <Card title={t('settings.display')}>
      <Field label={t('settings.language')}>
        <LanguageControl />
      </Field>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={flags.themePreference}
          onChange={(themePreference) => setFlags({ themePreference })}
        />
      </Field>
      {flags.themePreference === 'system' && <HintText>{t('settings.systemThemeHint')}</HintText>}
    </Card>
  );
}
