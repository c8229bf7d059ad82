import { buildCsvTable } from '../../../../test/importCsv';
import { analyzeFormats } from '../../../domain/csvImport/formats';

function buildDateTable(dates: string[]) {
  return buildCsvTable(...dates.map((date) => ({ Date: date })));
}

function buildDurationTable(durations: string[], header = 'Duration') {
  return buildCsvTable(
    ...durations.map((duration) => ({ Date: '2026-03-14', [header]: duration })),
  );
}

describe('date order', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], 'dmy'],
    [['03/04/2026', '4/13/26'], 'mdy'],
    [['03/04/2026', '4/13/26', '31/31/2026'], 'mdy'],
  ])('reads %j as %s', (dates, expectedOrder) => {
    expect(analyzeFormats(buildDateTable(dates), {}).formats?.dateOrder).toBe(expectedOrder);
  });

  it('is settled by an end date too', () => {
    const table = buildCsvTable({ Start: '03/12/2026', End: '03/13/2026' });

    expect(analyzeFormats(table, {}).formats?.dateOrder).toBe('mdy');
  });

  it('is asked with both readings of an ambiguous date', () => {
    expect(analyzeFormats(buildDateTable(['05/05/2026', '03/04/2026']), {})).toMatchObject({
      questions: { ambiguousDate: { text: '03/04/2026', dmy: '2026-04-03', mdy: '2026-03-04' } },
      formats: null,
    });
  });

  it('is asked when the file mixes both orders', () => {
    const table = buildDateTable(['13/04/2026', '04/14/2026', '03/04/2026']);

    expect(analyzeFormats(table, {}).formats).toBeNull();
  });

  it('is not asked when it changes no date', () => {
    const table = buildDateTable(['2026-03-04', '3 April 2026', '05/05/2026']);

    expect(analyzeFormats(table, {}).questions.ambiguousDate).toBeNull();
  });
});

describe('duration unit', () => {
  it('is hours when no bare number exceeds 24', () => {
    const table = buildDurationTable(['1,5', '24', '90 min']);

    expect(analyzeFormats(table, {}).formats?.durationUnit).toBe('hours');
  });

  it('is asked when a bare number exceeds 24', () => {
    expect(analyzeFormats(buildDurationTable(['4', '25']), {})).toMatchObject({
      questions: { ambiguousDuration: '25' },
      formats: null,
    });
  });

  it('is not asked when the header gives it', () => {
    const table = buildDurationTable(['90'], 'Durée (min)');

    expect(analyzeFormats(table, {}).questions.ambiguousDuration).toBeNull();
  });
});
