import Papa from 'papaparse';
import type { CsvRow } from '../../types/csvImport';
import { isDateText } from './cells/dateTime';
import { CsvFileError } from './csvFileError';
import { matchHeader } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 4_000;

/** All but the tab and the line feed. SQLite would truncate a text at its first NUL. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f]/g;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('notUtf8', 'the file is not UTF-8 text: save it as "CSV UTF-8"');
  }
}

/**
 * Returns the delimiter that isolates the most headers and dates. Papa Parse's own guess compares
 * field counts, which a title row or decimal commas mislead.
 */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const cellTexts = Papa.parse<string[]>(sample, { delimiter }).data.flat();
    return cellTexts.filter((cellText) => isDateText(cellText) || matchHeader(cellText)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Returns the rows that hold a value, with trimmed cells. */
export function parseCsvRows(bytes: Uint8Array): CsvRow[] {
  const text = decodeUtf8(bytes)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '');
  const delimiter = findDelimiter(text);
  // Papa Parse takes a quote for plain text if a space precedes it.
  const spacesBeforeQuote = new RegExp(`([${delimiter}]) +(?="[^"])`, 'g');
  const { data, errors } = Papa.parse<string[]>(text.replace(spacesBeforeQuote, '$1'), {
    delimiter,
    newline: '\n',
  });

  // An unbalanced quote swallows the rows that follow it.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new CsvFileError(
      'unbalancedQuote',
      `row ${rowNumber} has an unbalanced quote`,
      rowNumber,
    );
  }
  return data
    .map((texts, index) => ({
      rowNumber: index + 1,
      texts: texts.map((cellText) => cellText.trim()),
    }))
    .filter(({ texts }) => texts.some(Boolean));
}
