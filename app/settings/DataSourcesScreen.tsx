import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { HealthSourceCard } from '../../src/components/context/HealthSourceCard';
import { WeatherSourceCard } from '../../src/components/context/WeatherSourceCard';

export function DataSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('menu.routes.DataSources.label')}>
      <HealthSourceCard />
      <WeatherSourceCard />
    </DetailScreen>
  );
}
