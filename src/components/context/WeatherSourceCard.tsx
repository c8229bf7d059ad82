import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { isWeatherFailure } from '../../domain/context/weather';
import { useAction } from '../../hooks/useAction';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import {
  loadWeatherSettings,
  requestLocationPermission,
  setWeatherEnabled,
  type WeatherSettings,
} from '../../services/context/weatherSettings';
import { loadLocationPermission } from '../../services/context/weatherStatus';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';
import { PermissionButton } from '../common/PermissionButton';
import { QueryView } from '../common/QueryView';
import { SwitchRow } from '../common/SwitchRow';
import { LatestDataRow } from './LatestDataRow';
import { WeatherAttribution } from './WeatherAttribution';

function WeatherStatus({ outcome, latestDates }: WeatherSettings): ReactNode {
  const { t } = useTranslation();
  const permissionQuery = useJournalQuery(loadLocationPermission);

  return (
    <>
      <Divider />
      <Column gap="sm">
        <AppText isStrong>{t('dataSources.latestData')}</AppText>
        <LatestDataRow label={t('context.sources.weather')} date={latestDates.weather} />
        <LatestDataRow label={t('dataSources.weather.airQuality')} date={latestDates.airQuality} />
      </Column>
      {isWeatherFailure(outcome) && (
        <Notice message={t(`dataSources.weather.failures.${outcome}`)} />
      )}
      <QueryView query={permissionQuery} isLoadingHidden>
        {(status) =>
          status !== 'granted' && (
            <Notice message={t('dataSources.weather.needsLocation')}>
              <PermissionButton
                label={t('dataSources.weather.allow')}
                status={status}
                requestPermission={requestLocationPermission}
              />
            </Notice>
          )
        }
      </QueryView>
      <WeatherAttribution />
    </>
  );
}

export function WeatherSourceCard(): ReactNode {
  const { t } = useTranslation();
  const { isConfigured } = useDependencies().weather;
  const query = useJournalQuery(loadWeatherSettings);
  const save = useAction(setWeatherEnabled);

  return (
    <Card title={t('context.sources.weather')}>
      {isConfigured ? (
        <QueryView query={query}>
          {(settings) => (
            <>
              <SwitchRow
                label={t('dataSources.weather.enable')}
                value={settings.isEnabled}
                onChange={save.runAction}
              />
              <HintText>
                {t(settings.isEnabled ? 'dataSources.weather.privacy' : 'dataSources.weather.off')}
              </HintText>
              {settings.isEnabled && <WeatherStatus {...settings} />}
            </>
          )}
        </QueryView>
      ) : (
        <HintText>{t('context.missing.reasons.weatherUnconfigured')}</HintText>
      )}
    </Card>
  );
}
