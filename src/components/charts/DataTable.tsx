import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { joinLabels } from '../common/joinLabels';
import { Row } from '../common/Row';
import { ValueRow } from '../common/ValueRow';

export interface TableData {
  /** The first column names each row. */
  headers: string[];
  rows: string[][];
}

interface TableCellsProps {
  cells: string[];
  isHeader?: boolean;
}

function TableCells({ cells, isHeader = false }: TableCellsProps): ReactNode {
  return (
    <Row aria-hidden={isHeader} style={isHeader && styles.headerRow}>
      {cells.map((cell, columnIndex) => (
        <AppText
          key={columnIndex}
          variant={isHeader ? 'caption' : 'small'}
          color={isHeader ? 'mutedText' : 'text'}
          isStrong={!isHeader && columnIndex > 0}
          align={columnIndex === 0 ? undefined : 'right'}
          style={columnIndex === 0 ? styles.nameCell : styles.valueCell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

/** Phone screen readers have no table navigation, so each row is read with its column headers. */
export function DataTable({ headers, rows }: TableData): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsTextLarge();

  function describeRow([name, ...values]: string[]): string {
    const labelledValues = values.map((value, valueIndex) =>
      t('format.labelValue', { label: headers[valueIndex + 1], value }),
    );
    return joinLabels(name, ...labelledValues);
  }

  function renderStackedRow([name, ...values]: string[]): ReactNode {
    return (
      <Column aria-hidden>
        <AppText variant="small" isStrong>
          {name}
        </AppText>
        {values.map((value, valueIndex) => (
          <ValueRow key={valueIndex} label={headers[valueIndex + 1] ?? ''} value={value} />
        ))}
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {!isStacked && <TableCells cells={headers} isHeader />}
      {rows.map((cells, rowIndex) => (
        <Fragment key={rowIndex}>
          <Divider />
          <Column accessible role="group" aria-label={describeRow(cells)}>
            {isStacked ? renderStackedRow(cells) : <TableCells cells={cells} />}
          </Column>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  headerRow: { alignItems: 'flex-end' },
  nameCell: { flex: 3 },
  valueCell: { flex: 2 },
});
