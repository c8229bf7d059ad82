import type { ColumnField } from '../../types/csvImport';
import type { Language } from '../../types/settings';
import { type Cell, selectCells } from './cells/cell';

const LABEL_SEPARATORS: Record<Language, string> = { en: ': ', fr: '\u00a0: ' };

/** The header of a rated medication says whether it helped, which no field holds. */
const COPIED_FIELDS: ColumnField[] = ['labelledNote', 'ratedMedication'];

export function formatNoteLine({ header, text }: Cell, language: Language): string {
  return header === '' ? text : header + LABEL_SEPARATORS[language] + text;
}

/** Returns the row's own notes, then each value that no field holds, after its header. */
export function listNoteLines(cells: Cell[], unreadCells: Cell[], language: Language): string[] {
  const labelledCells = cells.filter(
    (cell) => COPIED_FIELDS.includes(cell.field) || unreadCells.includes(cell),
  );
  return [
    ...selectCells(cells, 'notes').map(({ text }) => text),
    ...labelledCells.map((cell) => formatNoteLine(cell, language)),
  ];
}
