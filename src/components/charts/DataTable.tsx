import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { joinLabels } from '../common/joinLabels';
import { Row } from '../common/Row';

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
  return cells.map((cell, columnIndex) => (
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
  ));
}

/** Phone screen readers have no table navigation, so each row is read with its column headers. */
export function DataTable({ headers, rows }: TableData): ReactNode {
  const { t } = useTranslation();

  function describeRow([name, ...values]: string[]): string {
    const labelledValues = values.map((value, valueIndex) =>
      t('format.labelValue', { label: headers[valueIndex + 1], value }),
    );
    return joinLabels(name, ...labelledValues);
  }

  return (
    <Column gap="sm">
      <Row aria-hidden>
        <TableCells cells={headers} isHeader />
      </Row>
      {rows.map((cells, rowIndex) => (
        <Fragment key={rowIndex}>
          <Divider />
          <Row accessible role="group" aria-label={describeRow(cells)}>
            <TableCells cells={cells} />
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  nameCell: { flex: 3 },
  valueCell: { flex: 2 },
});
