import type { ColumnField, CsvColumn, CsvRow } from '../../types/csvImport';
import { findCatalogEntry, isPreventiveClass } from '../medications/catalog';
import { toCellValue } from './cells/cell';
import { isDateText } from './cells/dateTime';
import { isMedicationHeader } from './cells/medications';
import { mentionsHeadArea } from './cells/painZones';
import { matchSymptom } from './cells/symptoms';
import { parseTime } from './cells/time';
import { matchHeader, toHeaderWords } from './headers';

const SAMPLE_SIZE = 20;

const GEOGRAPHIC_HEADER =
  /\b(geo\w*|gps|lat|latitude|lon|lng|longitude|coord\w*|locations?|localisations?|place|where|city|town|country|address|zip|postcode|postal|lieux?|endroit|ville|pays|adresse)\b|^(ou\b|long$)/;
const PAIN_HEADER = /\b(pain|hurts?|douleur|mal)\b/;
const COORDINATE_PAIR = /^-?\d{1,2}\.\d{3,}[,; ]+-?\d{1,3}\.\d{3,}$/;

interface SampledColumn extends CsvColumn {
  sample: string[];
}

export function listColumnTexts(rows: CsvRow[], columnIndex: number): string[] {
  return rows.map(({ texts }) => texts[columnIndex] ?? '').filter(Boolean);
}

/** A bare "4" or "4h" could be a score or a duration. */
function isTimeText(text: string): boolean {
  return /[:h] ?\d\d|[ap]\.?m/i.test(text) && parseTime(toCellValue(text)) !== null;
}

/** Tests the first word only, because a remark may mention a medication too. */
function isAcuteMedicationText(text: string): boolean {
  const entry = findCatalogEntry(text.split(' ')[0] ?? '');
  return entry !== null && !isPreventiveClass(entry.class);
}

function holdsMostly({ sample }: SampledColumn, isMatch: (text: string) => boolean): boolean {
  return sample.filter(isMatch).length > sample.length / 2;
}

function matchColumn(header: string, sample: string[]): ColumnField {
  const words = toHeaderWords(header);
  // The journal stores no geographic data, even in notes. "Location" may also be the pain's.
  if (sample.some((text) => COORDINATE_PAIR.test(text))) {
    return 'ignored';
  }
  if (GEOGRAPHIC_HEADER.test(words)) {
    return PAIN_HEADER.test(words) || sample.some(mentionsHeadArea) ? 'painZones' : 'ignored';
  }
  if (isMedicationHeader(header)) {
    return 'medication';
  }
  return matchHeader(header) ?? (matchSymptom(words) ? 'symptoms' : 'labelledNote');
}

/** Returns the first column of dates, with the next column if that holds times. */
function findStartColumns(columns: SampledColumn[]): SampledColumn[] {
  const dateColumn = columns.find(
    (column) => column.field !== 'end' && holdsMostly(column, isDateText),
  );
  if (dateColumn === undefined) {
    return [];
  }
  const nextColumn = columns[columns.indexOf(dateColumn) + 1];
  return nextColumn?.field === 'labelledNote' && holdsMostly(nextColumn, isTimeText)
    ? [dateColumn, nextColumn]
    : [dateColumn];
}

/** Matches columns by header. If no header names the start or the medications, content decides. */
export function matchColumns(headers: string[], rows: CsvRow[]): CsvColumn[] {
  const columns = headers.map((header, index): SampledColumn => {
    const sample = listColumnTexts(rows, index).slice(0, SAMPLE_SIZE);
    return { header, sample, field: matchColumn(header, sample) };
  });
  if (!columns.some(({ field, sample }) => field === 'start' && sample.some(isDateText))) {
    for (const column of findStartColumns(columns)) {
      column.field = 'start';
    }
  }
  if (!columns.some(({ field }) => field === 'medication')) {
    for (const column of columns) {
      if (column.field === 'labelledNote' && holdsMostly(column, isAcuteMedicationText)) {
        column.field = 'medication';
      }
    }
  }
  return columns.map(({ header, field }) => ({ header, field }));
}
