import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listSourceFields } from '../../domain/context/fields';
import { useContextFormatter } from '../../hooks/useContextFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { type AttackContext, loadAttackContext } from '../../services/context/loadAttackContext';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { ValueRow } from '../common/ValueRow';
import { MissingDataNotice } from './MissingDataNotice';
import { WeatherAttribution } from './WeatherAttribution';

const SOURCE_ICONS = {
  weather: 'partly-sunny-outline',
  health: 'heart-outline',
  cycle: 'sync-outline',
} as const;

interface AttackContextCardProps {
  attackId: string;
}

export function AttackContextCard({ attackId }: AttackContextCardProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useContextFormatter();
  const query = useJournalQuery(loadAttackContext, attackId);

  function renderCard({ snapshot, missingReasons }: AttackContext): ReactNode {
    const badge = snapshot.missing.length > 0 && (
      <Badge tone="warning" icon="alert-circle-outline" label={t('context.missing.badge')} />
    );
    return (
      <Card title={t('context.title')} accessory={badge}>
        {listSourceFields(snapshot).map((fields, index) => (
          <Fragment key={fields.source}>
            {index > 0 && <Divider />}
            <Column gap="sm">
              <Row>
                <Icon name={SOURCE_ICONS[fields.source]} size={18} />
                <AppText role="heading" isStrong>
                  {t(`context.sources.${fields.source}`)}
                </AppText>
              </Row>
              {fields.presentFields.map((field) => (
                <ValueRow
                  key={field}
                  label={t(`catalog.contextFields.${field}`)}
                  value={formatValue(field, snapshot[field])}
                />
              ))}
              {fields.source === 'weather' && fields.presentFields.length > 0 && (
                <WeatherAttribution />
              )}
              {fields.missingFields.length > 0 && (
                <MissingDataNotice
                  snapshot={snapshot}
                  fields={fields}
                  reason={missingReasons[fields.source]}
                />
              )}
            </Column>
          </Fragment>
        ))}
      </Card>
    );
  }

  return (
    <QueryView query={query} isLoadingHidden>
      {(context) => context && renderCard(context)}
    </QueryView>
  );
}
