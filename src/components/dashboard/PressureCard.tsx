import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWeatherFailure } from '../../domain/context/weather';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadPressureCard } from '../../services/context/loadPressureCard';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { QueryView } from '../common/QueryView';
import { PressureTrendCard } from '../context/PressureTrendCard';

/** Absent for a user who has declined location or turned weather off. */
export function PressureCard(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadPressureCard);

  return (
    <QueryView query={query} isLoadingHidden>
      {({ trend, outcome }) =>
        trend ? (
          <PressureTrendCard trend={trend} isStale={isWeatherFailure(outcome)} />
        ) : (
          isWeatherFailure(outcome) && (
            <Card title={t('context.pressure.title')}>
              <HintText>{t(`dataSources.weather.failures.${outcome}`)}</HintText>
            </Card>
          )
        )
      }
    </QueryView>
  );
}
