import { groupByKey } from '../domain/collections';
import { type Content, type Markup, markup } from './markup';

export const MISSING_VALUE = '–';

export interface TableColumn<Row> {
  header: Content;
  /** A header above the adjacent columns that share it. */
  groupHeader?: string;
  /** Columns without a width share the remaining space equally. */
  widthPt?: number;
  align?: 'left' | 'center' | 'right';
  isStrong?: boolean;
  /** Null prints `MISSING_VALUE`. */
  renderCell(row: Row): Content;
}

export interface KeyFigure {
  value: string | number | null;
  label: string;
  detail?: string;
}

function renderGroupHeaders<Row>(columns: TableColumn<Row>[]): Content {
  const groups = [...groupByKey(columns, (column) => column.groupHeader ?? column)];
  const cells = groups.map(([key, { length }]) =>
    typeof key === 'string'
      ? markup`<th scope="colgroup" colspan="${length}"><p>${key}</p></th>`
      : markup`<td></td>`,
  );
  return groups.length < columns.length && markup`<tr class="groups">${cells}</tr>`;
}

export function renderTable<Row>(columns: TableColumn<Row>[], rows: readonly Row[]): Markup {
  const widths = columns.map(({ widthPt }) => (widthPt === undefined ? 'auto' : `${widthPt}pt`));
  const headerCells = columns.map(
    ({ header, align = 'left' }) => markup`<th scope="col" class="${align}">${header}</th>`,
  );
  const renderCells = (row: Row): Markup[] =>
    columns.map(
      ({ renderCell, align = 'left', isStrong = false }) =>
        markup`<td class="${align}${isStrong && ' strong'}">${renderCell(row) ?? MISSING_VALUE}</td>`,
    );
  return markup`<table>
    <colgroup>${widths.map((width) => markup`<col style="width: ${width}">`)}</colgroup>
    <thead>${renderGroupHeaders(columns)}<tr>${headerCells}</tr></thead>
    <tbody>${rows.map((row) => markup`<tr>${renderCells(row)}</tr>`)}</tbody>
  </table>`;
}

export function renderSection(title: Content, content: Content): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function renderSubheading(title: string): Markup {
  return markup`<h3>${title}</h3>`;
}

export function renderColumns(contents: Content[]): Markup {
  return markup`<div class="columns">${contents.map((content) => markup`<div>${content}</div>`)}</div>`;
}

/** Sets a long list of short rows as two tables side by side. */
export function renderSplitTable<Row>(columns: TableColumn<Row>[], rows: Row[]): Markup {
  const middleIndex = Math.ceil(rows.length / 2);
  const halves = [rows.slice(0, middleIndex), rows.slice(middleIndex)];
  return renderColumns(halves.map((half) => half.length > 0 && renderTable(columns, half)));
}

export function renderKeyFigures(figures: KeyFigure[]): Markup {
  const items = figures.map(
    ({ value, label, detail }) => markup`<div>
      <b>${value ?? MISSING_VALUE}</b>
      <p>${label}${detail !== undefined && markup`<br><small>${detail}</small>`}</p>
    </div>`,
  );
  return markup`<div class="figures">${items}</div>`;
}

export function renderNote(content: Content): Markup {
  return markup`<p class="note">${content}</p>`;
}

export function renderEmptyState(message: string): Markup {
  return markup`<p class="empty">${message}</p>`;
}
