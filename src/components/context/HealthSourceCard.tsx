import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import {
  type HealthTypeStatus,
  loadHealthStatuses,
  openHealthSettings,
  requestHealthPermission,
} from '../../services/context/healthSettings';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { HintText } from '../common/HintText';
import { PermissionButton } from '../common/PermissionButton';
import { QueryView } from '../common/QueryView';
import { ValueRow } from '../common/ValueRow';
import { LatestDataRow } from './LatestDataRow';

export function HealthSourceCard(): ReactNode {
  const { t } = useTranslation();
  const { store } = useDependencies().health;
  const storeName = useHealthStoreName();
  const query = useJournalQuery(loadHealthStatuses);
  const opening = useAction(openHealthSettings, {
    errorMessage: t('dataSources.health.openFailed', { storeName }),
  });

  function renderStatus({ type, isReadable, latestDate }: HealthTypeStatus): ReactNode {
    const label = t(`dataSources.health.types.${type}`);
    return isReadable ? (
      <LatestDataRow key={type} label={label} date={latestDate} />
    ) : (
      <ValueRow key={type} label={label} value={t('dataSources.health.noAccess')} />
    );
  }

  return (
    <Card title={t('context.sources.health')} accessory={<Badge icon="heart" label={storeName} />}>
      <QueryView query={query}>
        {(statuses) =>
          statuses === null ? (
            <HintText>{t(`dataSources.health.unavailable.${store}`)}</HintText>
          ) : (
            <>
              <Column gap="sm">
                <AppText isStrong>{t('dataSources.latestData')}</AppText>
                {statuses.map(renderStatus)}
              </Column>
              {statuses.some(({ isReadable }) => !isReadable) ? (
                <PermissionButton
                  label={t('dataSources.health.allow')}
                  status="undetermined"
                  requestPermission={requestHealthPermission}
                />
              ) : (
                <Divider />
              )}
              <HintText>{t(`dataSources.health.help.${store}`)}</HintText>
              <Button
                variant="plain"
                icon="open-outline"
                label={t('dataSources.health.open', { storeName })}
                onPress={() => opening.runAction()}
              />
            </>
          )
        }
      </QueryView>
    </Card>
  );
}
