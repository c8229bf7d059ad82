import { buildFullJournal } from '../../../../test/backupFixtures';
import { buildAttack, buildIntake, buildJournal } from '../../../../test/builders';
import { parseJournal } from '../../../domain/journal/parseJournal';
import { TABLE_SCHEMAS } from '../../../domain/journal/tableSchemas';

function getParseError(document: unknown) {
  try {
    parseJournal(typeof document === 'string' ? document : JSON.stringify(document));
  } catch (error) {
    return error;
  }
  return null;
}

describe('parseJournal', () => {
  it('returns a journal with a row in every table unchanged', () => {
    const journal = buildFullJournal();

    expect(parseJournal(JSON.stringify(journal))).toEqual(journal);
  });

  it('reads an absent table as empty', () => {
    const journal = parseJournal(
      '{"formatVersion":1,"settings":{"journalStartDate":"2026-01-01"}}',
    );

    expect(journal.attacks).toEqual([]);
  });

  it('gives an absent optional field its default', () => {
    const attacks = [{ id: 'a', startAt: '2026-06-10T08:00:00+02:00', status: 'closed' }];

    const journal = parseJournal(JSON.stringify({ ...buildJournal(), attacks }));

    expect(journal.attacks[0]).toMatchObject({ headacheType: 'migraine', notes: '', endAt: null });
  });

  it.each(['', 'date,intensity', '{"foo":1}', '[]', 'null', '{"formatVersion":"1"}'])(
    'reports %j as an unknown format',
    (jsonText) => {
      expect(getParseError(jsonText)).toMatchObject({ reason: 'unknownFormat' });
    },
  );

  it('reports a newer version before it validates the content', () => {
    expect(getParseError({ formatVersion: 2, attacks: 'changed' })).toMatchObject({
      reason: 'newerVersion',
      message: 'formatVersion must be at most 1, got 2',
    });
  });

  it.each([
    ['settings:', { settings: undefined }],
    ['attacks:', { attacks: {} }],
    ['attacks[1].intensity:', { attacks: [buildAttack(), { ...buildAttack(), intensity: 11 }] }],
    ['attacks[0].startAt:', { attacks: [{ ...buildAttack(), startAt: '2026-06-10T08:00:00' }] }],
    ['periodStarts[0].date:', { periodStarts: [{ date: '2026-02-30' }] }],
    [
      'medicationIntakes[0].medicationId must be an id in medications, got absent',
      { medicationIntakes: [buildIntake({ medicationId: 'absent' })] },
    ],
    [
      'attacks must have at most 1 open attack, got 2',
      { attacks: [buildAttack({ status: 'open' }), buildAttack({ status: 'open' })] },
    ],
    [
      'attacks[0].endAt must be null while status is open',
      { attacks: [buildAttack({ status: 'open', endAt: '2026-06-10T09:00:00+02:00' })] },
    ],
    [
      'attacks[0].endAt must not precede startAt',
      { attacks: [buildAttack({ endAt: '2026-06-10T08:30:00+03:00' })] },
    ],
    [
      'untrackedRanges[0].endDate must not precede startDate',
      { untrackedRanges: [{ startDate: '2026-03-02', endDate: '2026-03-01' }] },
    ],
  ])('reports invalid content as "%s"', (expectedMessage, changes) => {
    expect(getParseError({ ...buildJournal(), ...changes })).toMatchObject({
      reason: 'invalidContent',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it.each(TABLE_SCHEMAS.map(({ tableName }) => tableName))(
    'rejects a duplicate row in %s',
    (tableName) => {
      const journal = buildFullJournal();
      const [row] = journal[tableName];

      expect(getParseError({ ...journal, [tableName]: [row, row] })).toMatchObject({
        message: expect.stringContaining(`${tableName}[1]: duplicate`),
      });
    },
  );

  it.each(['attacks', 'medications', 'habits', 'contextSnapshots'])(
    'rejects references to rows missing from %s',
    (tableName) => {
      expect(getParseError({ ...buildFullJournal(), [tableName]: [] })).toMatchObject({
        message: expect.stringContaining(`must be an id in ${tableName}`),
      });
    },
  );
});
