import type { Language } from '../../types/settings';
import { type Cell, isNegative, selectCells } from './cells/cell';

const LABEL_SEPARATORS: Record<Language, string> = { en: ': ', fr: '\u00a0: ' };

/** The header of a rated medication says whether it helped, which no field holds. */
function isCopiedToNotes({ field, value }: Cell): boolean {
  return field === 'labelledNote' || (field === 'ratedMedication' && !isNegative(value));
}

export function formatNoteLine({ header, text }: Cell, language: Language): string {
  return header === '' ? text : header + LABEL_SEPARATORS[language] + text;
}

/** Returns the row's own notes, then each value that no field holds, after its header. */
export function listNoteLines(cells: Cell[], unreadCells: Cell[], language: Language): string[] {
  const labelledCells = cells.filter((cell) => isCopiedToNotes(cell) || unreadCells.includes(cell));
  return [
    ...selectCells(cells, 'notes').map(({ text }) => text),
    ...labelledCells.map((cell) => formatNoteLine(cell, language)),
  ];
}
