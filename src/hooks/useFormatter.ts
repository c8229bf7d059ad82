import { useMemo } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { useSettings } from '../contexts/SettingsContext';
import { createFormatter, type Formatter } from '../i18n/formatter';

export function useFormatter(): Formatter {
  const { device } = useDependencies();
  const { language } = useSettings();
  return useMemo(
    () => createFormatter(language, device.getLocale().uses24HourClock),
    [device, language],
  );
}
