import { readCsvText } from '../../../../test/importCsv';
import { readCsvTable } from '../../../domain/csvImport/csvTable';

function listTexts(text: string) {
  return readCsvText(text).rows.map(({ texts }) => texts);
}

describe('readCsvTable', () => {
  it.each([
    ['commas', 'Date,Duration,Notes\n14/03/2026,"1,5","a, b"'],
    ['semicolons', 'Date;Duration;Notes\n14/03/2026;1,5;a, b'],
    ['tabs', 'Date\tDuration\tNotes\n14/03/2026\t1,5\ta, b'],
    ['spaces after delimiters', 'Date, Duration, Notes\n14/03/2026, "1,5", "a, b"'],
    ['a byte order mark', '\uFEFF"Date";Duration;Notes\n14/03/2026;1,5;a, b'],
    ['mixed line endings', 'Date;Duration;Notes\r\n\r14/03/2026;1,5;a, b\n'],
    ['a title', 'Migraines, 2026, Lyon\n\nDate;Duration;Notes\n14/03/2026;1,5;a, b'],
    ['a sep line', 'sep=;\nDate;Duration;Notes\n14/03/2026;1,5;a, b'],
    ['an export date', 'Date;2026-06-01\nDate;Duration;Notes\n14/03/2026;1,5;a, b'],
    ['empty rows', 'Date;Duration;Notes\n;;\n  \n14/03/2026;1,5;a, b\n;;\n'],
    ['a repeated header', 'Date;Duration;Notes\n14/03/2026;1,5;a, b\nDATE;DURATION;NOTES'],
    ['no header', '14/03/2026;1,5;a, b'],
  ])('finds the data row in a file with %s', (_, text) => {
    expect(listTexts(text)).toEqual([['14/03/2026', '1,5', 'a, b']]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = readCsvText('Title\n\nDate,Notes\n2026-03-14,"two\nlines"\n\n2026-03-20,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('removes a NUL, at which SQLite would truncate the text', () => {
    expect(listTexts('Date,Notes\n2026-03-14,be\u0000tter')).toEqual([['2026-03-14', 'better']]);
  });

  it.each([
    ['Windows-1252', Buffer.from('Date;Durée\n14/03/2026;4', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFDate\n14/03/2026', 'utf16le')],
  ])('refuses %s instead of garbling it', (_, bytes) => {
    expect(() => readCsvTable(bytes)).toThrow('save it as "CSV UTF-8"');
  });

  it('names the row of a quote that would swallow later rows', () => {
    const text = 'Date,Notes\n2026-03-14,fine\n2026-03-15,"open\n2026-03-16,lost';

    expect(() => readCsvText(text)).toThrow('row 3 has an unbalanced quote');
  });

  it.each(['', '\n;;\n', 'Date,Notes\n'])('refuses %j for having no data row', (text) => {
    expect(() => readCsvText(text)).toThrow('the file has no data rows');
  });
});
