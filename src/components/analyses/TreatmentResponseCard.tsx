import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_RESPONSE_DAY_COUNT,
  RATE_DAY_COUNT,
  type TreatmentResponse,
} from '../../domain/analysis/treatmentResponse';
import { useFormatter } from '../../hooks/useFormatter';
import { ComparisonBar } from '../charts/ComparisonBar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { Footnote } from '../common/Footnote';
import { HintText } from '../common/HintText';

const WINDOW_NAMES = ['before', 'onTreatment'] as const;

interface TreatmentResponseCardProps {
  responses: TreatmentResponse[];
}

export function TreatmentResponseCard({ responses }: TreatmentResponseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();

  function renderRates({ attackDaysPer28, trackedDayCounts }: TreatmentResponse): ReactNode {
    if (attackDaysPer28 === null) {
      const counts = { ...trackedDayCounts, minCount: MIN_RESPONSE_DAY_COUNT };
      return <HintText>{t('analyses.response.insufficientData', counts)}</HintText>;
    }
    return WINDOW_NAMES.map((windowName) => (
      <ComparisonBar
        key={windowName}
        label={t(`analyses.response.${windowName}`, { count: trackedDayCounts[windowName] })}
        value={formatNumber(attackDaysPer28[windowName], 1)}
        ratio={attackDaysPer28[windowName] / RATE_DAY_COUNT}
        isHighlighted={windowName === 'onTreatment'}
      />
    ));
  }

  return (
    <Card title={t('analyses.response.rate')}>
      {responses.map((response) => (
        <Fragment key={response.medication.id}>
          <Column>
            <AppText isStrong>{response.medication.name}</AppText>
            <Footnote>
              {t('analyses.response.startedOn', { date: formatDate(response.startDate) })}
            </Footnote>
          </Column>
          {renderRates(response)}
          <Divider />
        </Fragment>
      ))}
      <Footnote>{t('analyses.response.explanation')}</Footnote>
    </Card>
  );
}
