import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { indexById } from '../../domain/collections';
import { getInstantDate } from '../../domain/instants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import type { InjectionLog } from '../../services/treatments/injections';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { LinkRow } from '../common/LinkRow';
import { joinDetails } from '../treatments/joinDetails';

interface InjectionLogCardProps {
  log: InjectionLog;
}

export function InjectionLogCard({ log }: InjectionLogCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDate, formatMonth } = useFormatter();
  const medicationsById = indexById(log.treatments.map(({ medication }) => medication));
  const title = t('injections.log.title', {
    firstMonth: formatMonth(log.firstMonth, 'medium'),
    lastMonth: formatMonth(log.lastMonth, 'medium'),
  });

  return (
    <Card title={title}>
      {log.injections.length === 0 && <HintText>{t('injections.log.empty')}</HintText>}
      {log.injections.map(({ id, medicationId, givenAt, site }) => (
        <LinkRow
          key={id}
          label={formatDate(getInstantDate(givenAt), 'long')}
          description={joinDetails(medicationsById.get(medicationId)?.name, site)}
          onPress={() => navigate('InjectionForm', { injectionId: id })}
        />
      ))}
    </Card>
  );
}
