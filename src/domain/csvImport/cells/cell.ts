import type { ColumnField, CsvColumn, CsvRow } from '../../../types/csvImport';
import { normalizeText } from '../../text';

export interface Cell extends CsvColumn {
  /** As written. */
  text: string;
  /** `text`, normalized for parsing. */
  value: string;
}

/** A parsed value, and the cells that it does not fully represent. Those go into the notes. */
export interface Reading<Value> {
  value: Value;
  unreadCells: Cell[];
}

const PLACEHOLDER = /^([-–—/.?]*|n\/a|na|"")$/i;
const AFFIRMATIVE = /^(yes|y|oui|o|x|1|true|vrai|✓|✔|✅)$/;
const NEGATIVE =
  /^(no|n|non|0|false|faux|none|nothing|aucune?|rien|neant|ras|(no|aucun|pas de) (medication|medicament|meds|symptome?)s?)$/;

/** A comma between digits is decimal, and nothing inside brackets separates items. */
const LIST_SEPARATOR = /(?:[;|\n]|(?<!\d),|,(?!\d)|\s(?:and|et|then|puis|&)\s)(?![^(]*\))/i;

export function toCellValue(text: string): string {
  return normalizeText(text).replace(/\.$/, '');
}

export function isAffirmative(value: string): boolean {
  return AFFIRMATIVE.test(value);
}

export function isNegative(value: string): boolean {
  return NEGATIVE.test(value);
}

export function splitItems(text: string, separator: RegExp = LIST_SEPARATOR): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Returns the normalized items of a list. A Yes stands for the header, as in a "Nausea" column. */
export function listCellItems({ header, text, value }: Cell): string[] {
  const listText = isAffirmative(value) ? header.replace(/\(.*\)|\?/g, '') : text;
  return splitItems(listText.replace(/[+/]/g, ';'))
    .map(toCellValue)
    .filter((item) => !isNegative(item));
}

/** Returns the cells of `row` that hold a value, outside ignored columns. */
export function listCells({ texts }: CsvRow, columns: CsvColumn[]): Cell[] {
  const cells: Cell[] = [];
  columns.forEach(({ header, field }, index) => {
    const text = texts[index];
    if (text && field !== 'ignored' && !PLACEHOLDER.test(text)) {
      cells.push({ header, field, text, value: toCellValue(text) });
    }
  });
  return cells;
}

export function selectCells(cells: Cell[], ...fields: ColumnField[]): Cell[] {
  return cells.filter(({ field }) => fields.includes(field));
}

/** `parseItems` returns the values of each item in a cell, and none for an item that it cannot read. */
export function readListCells<Value>(
  cells: Cell[],
  parseItems: (cell: Cell) => Value[][],
): Reading<Value[]> {
  const reading: Reading<Value[]> = { value: [], unreadCells: [] };
  for (const cell of cells) {
    const valuesByItem = parseItems(cell);
    reading.value.push(...valuesByItem.flat());
    if (valuesByItem.some((values) => values.length === 0)) {
      reading.unreadCells.push(cell);
    }
  }
  return reading;
}
