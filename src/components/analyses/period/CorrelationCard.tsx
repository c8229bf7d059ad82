import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis, CorrelationRow } from '../../../domain/analysis/analysisTypes';
import { MIN_CORRELATION_SAMPLE_COUNT } from '../../../domain/analysis/correlations';
import { getFactorLabel } from '../../../i18n/analysisText';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Footnote } from '../../common/Footnote';
import { Notice } from '../../common/Notice';
import { SampleProgress } from '../SampleProgress';
import { ShowMoreButton } from '../ShowMoreButton';
import { CorrelationTable } from './CorrelationTable';

const INITIAL_ROW_COUNT = 6;

function hasEnoughSamples({ sampleCount }: CorrelationRow): boolean {
  return sampleCount >= MIN_CORRELATION_SAMPLE_COUNT;
}

export function CorrelationCard({ correlations }: Pick<Analysis, 'correlations'>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('analyses.correlations.title');
  const rows = correlations.filter(hasEnoughSamples);
  const initialRows = rows.filter(({ isNotable }, index) => isNotable || index < INITIAL_ROW_COUNT);
  const maxSampleCount = Math.max(...correlations.map(({ sampleCount }) => sampleCount));
  const onlyYesHabitNames = correlations
    .filter(({ nullReason }) => nullReason === 'onlyYesAnswers')
    .map(({ factor }) => getFactorLabel(t, factor));

  return (
    <Card title={title}>
      {rows.length === 0 ? (
        <>
          <AppText isStrong>{t('analyses.correlations.nullReasons.insufficientData')}</AppText>
          <SampleProgress
            description={t('analyses.correlations.progress', {
              count: maxSampleCount,
              minCount: MIN_CORRELATION_SAMPLE_COUNT,
            })}
            ratio={maxSampleCount / MIN_CORRELATION_SAMPLE_COUNT}
          />
        </>
      ) : (
        <>
          <CorrelationTable correlations={isExpanded ? rows : initialRows} />
          <ShowMoreButton
            extraCount={rows.length - initialRows.length}
            listName={title}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
          <Footnote>{t('analyses.correlations.explanation')}</Footnote>
        </>
      )}
      {onlyYesHabitNames.length > 0 && (
        <Notice
          title={onlyYesHabitNames.join(' · ')}
          message={t('analyses.correlations.nullReasons.onlyYesAnswers')}
        />
      )}
    </Card>
  );
}
