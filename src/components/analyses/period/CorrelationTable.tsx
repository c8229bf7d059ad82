import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Analysis, CorrelationRow } from '../../../domain/analysis/analysisTypes';
import { useFormatter } from '../../../hooks/useFormatter';
import { getFactorLabel } from '../../../i18n/analysisText';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { Divider } from '../../common/Divider';
import { Footnote } from '../../common/Footnote';
import { joinLabels } from '../../common/joinLabels';
import { Row } from '../../common/Row';
import { formatNullable } from '../formatNullable';

const R_COLUMN_WIDTH = 40;
const N_COLUMN_WIDTH = 28;

interface TableCellsProps {
  name: string;
  pearsonR: string;
  sampleCount: string;
  isHeader?: boolean;
}

function TableCells({ name, pearsonR, sampleCount, isHeader = false }: TableCellsProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const variant = isHeader ? 'caption' : 'small';
  const color = isHeader ? 'mutedText' : 'text';
  return (
    <Row aria-hidden={isHeader}>
      <AppText variant={variant} color={color} style={{ flex: 1 }}>
        {name}
      </AppText>
      <AppText
        variant={variant}
        color={color}
        isStrong={!isHeader}
        align="right"
        style={{ minWidth: R_COLUMN_WIDTH * fontScale }}
      >
        {pearsonR}
      </AppText>
      <AppText
        variant={variant}
        color="mutedText"
        align="right"
        style={{ minWidth: N_COLUMN_WIDTH * fontScale }}
      >
        {sampleCount}
      </AppText>
    </Row>
  );
}

function TableRow({
  factor,
  pearsonR,
  nullReason,
  sampleCount,
  isNotable,
  hasSampleWarning,
}: CorrelationRow): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const name = getFactorLabel(t, factor);
  const formattedR = formatNullable(pearsonR, (value) => formatNumber(value, 2));
  const notableLabel = isNotable ? t('analyses.correlations.notable') : '';
  const warning = hasSampleWarning ? t('analyses.correlations.sampleWarning') : '';
  const note = nullReason ? t(`analyses.correlations.nullReasons.${nullReason}`) : warning;
  const spokenR = pearsonR === null ? '' : `r = ${formattedR}`;

  return (
    <Column
      accessible
      role="group"
      aria-label={joinLabels(name, spokenR, `n = ${sampleCount}`, notableLabel, note)}
      gap="xs"
    >
      <TableCells name={name} pearsonR={formattedR} sampleCount={String(sampleCount)} />
      {(isNotable || note !== '') && (
        <Row isWrapping gap="xs">
          {isNotable && <Badge tone="warning" label={notableLabel} />}
          {note !== '' && <Footnote>{note}</Footnote>}
        </Row>
      )}
    </Column>
  );
}

export function CorrelationTable({ correlations }: Pick<Analysis, 'correlations'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <TableCells name={t('analyses.correlations.trigger')} pearsonR="r" sampleCount="n" isHeader />
      {correlations.map((correlation) => (
        <Fragment key={correlation.factorId}>
          <Divider />
          <TableRow {...correlation} />
        </Fragment>
      ))}
    </Column>
  );
}
