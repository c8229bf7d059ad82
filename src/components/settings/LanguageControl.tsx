import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { saveSettings } from '../../services/settings/saveSettings';
import { LANGUAGES } from '../../types/settings';
import { SegmentedControl } from '../common/SegmentedControl';

export function LanguageControl(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const save = useAction(saveSettings);

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      value={settings.language}
      onChange={(language) => save.runAction({ language })}
    />
  );
}
