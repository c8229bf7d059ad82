import type { ColumnField, CsvColumn, CsvRow } from '../../types/csvImport';
import { normalizeText } from '../text';
import { isAffirmative, isNegative, toCellValue } from './cells/cell';
import { isDateText } from './cells/dateTime';
import { isMedicationHeader } from './cells/medications';
import { mentionsHeadArea } from './cells/painZones';
import { matchSymptom } from './cells/symptoms';
import { matchHeader, toHeaderWords } from './headers';

const SAMPLE_SIZE = 20;

/** The journal stores no place, so these columns do not even reach the notes. */
const GEOGRAPHIC_HEADER =
  /\b(geo\w*|gps|lat|latitude|lon|lng|longitude|coord\w*|locations?|localisation|place|where|city|town|country|address|zip|postcode|postal|lieux?|endroit|ville|pays|adresse)\b|^(ou|long)$/;
const COORDINATE_PAIR = /^-?\d{1,2}\.\d{3,}[,; ]+-?\d{1,3}\.\d{3,}$/;

/** These name either the pain's position or a place. */
const LOCATION_HEADER = /^(locations?|localisations?|positions?|emplacement)$/;

export function listColumnTexts(rows: CsvRow[], columnIndex: number): string[] {
  return rows.map(({ texts }) => texts[columnIndex] ?? '').filter(Boolean);
}

function holdsDates(texts: string[]): boolean {
  const sample = texts.slice(0, SAMPLE_SIZE);
  return sample.filter(isDateText).length > sample.length / 2;
}

/** "Attack #" and "Crise n°" count rows. */
function holdsCounts(texts: string[]): boolean {
  const values = texts.slice(0, SAMPLE_SIZE).map(toCellValue);
  return values.some((value) => /^\d+$/.test(value) && !isAffirmative(value) && !isNegative(value));
}

function matchColumn(header: string, texts: string[]): ColumnField {
  const words = toHeaderWords(header);
  const field = matchHeader(header);
  if (COORDINATE_PAIR.test(texts[0] ?? '')) {
    return 'ignored';
  }
  if (LOCATION_HEADER.test(words)) {
    const sample = texts.slice(0, SAMPLE_SIZE).map(normalizeText);
    return sample.filter(mentionsHeadArea).length >= sample.length / 2 ? 'painZones' : 'ignored';
  }
  if (field !== null) {
    return field === 'headacheType' && holdsCounts(texts) ? 'labelledNote' : field;
  }
  if (GEOGRAPHIC_HEADER.test(words)) {
    return 'ignored';
  }
  if (isMedicationHeader(header)) {
    return 'medication';
  }
  return matchSymptom(words) ? 'symptoms' : 'labelledNote';
}

/** Matches columns by header. If none of the start's has a date, the first column of dates is added. */
export function matchColumns(headers: string[], rows: CsvRow[]): CsvColumn[] {
  const columns = headers.map((header, index) => {
    const texts = listColumnTexts(rows, index);
    return { header, texts, field: matchColumn(header, texts) };
  });
  const dateColumn =
    columns.find(({ field, texts }) => field === 'start' && texts.some(isDateText)) ??
    columns.find(({ field, texts }) => field !== 'end' && holdsDates(texts));
  return columns.map((column) => ({
    header: column.header,
    field: column === dateColumn ? 'start' : column.field,
  }));
}
