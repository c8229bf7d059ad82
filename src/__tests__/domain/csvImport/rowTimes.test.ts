import { parseCells } from '../../../../test/importCsv';

describe('start', () => {
  it.each([
    '2026-02-03',
    '2026/2/3',
    '20260203',
    '03/02/2026',
    '3-2-26',
    '03.02.26',
    '3 Feb 2026',
    '03-févr.-26',
    'mardi 3 février 2026',
    'mar. 3 FEVRIER 26',
    'Tuesday, February 3rd, 2026',
    '46056',
  ])('reads the date %s', (text) => {
    expect(parseCells({ Date: text }).startAt).toBe('2026-02-03T08:00:00+01:00');
  });

  it.each([
    ['14:30', '14:30'],
    ['14:30:59', '14:30'],
    ['14H30', '14:30'],
    ['14 h 30', '14:30'],
    ['14.30', '14:30'],
    ['930', '09:30'],
    ['vers 7h', '07:00'],
    ['2:30:00 PM', '14:30'],
    ['7 a.m.', '07:00'],
    ['12:15am', '00:15'],
    ['12 pm', '12:00'],
    ['midi', '12:00'],
  ])('reads the time %s as %s', (text, expectedTime) => {
    expect(parseCells({ Time: text })).toMatchObject({
      startAt: `2026-03-14T${expectedTime}:00+01:00`,
      hasStartTime: true,
    });
  });

  it.each([
    ['1er juin 2026 à 9h05', '2026-06-01T09:05:00+02:00'],
    ['Feb 3, 2026 at 2:30 PM', '2026-02-03T14:30:00+01:00'],
    ['46056,375', '2026-02-03T09:00:00+01:00'],
    ['2026-02-03T09:00:00-05:00', '2026-02-03T09:00:00-05:00'],
    ['2026-02-03T23:30:00.000Z', '2026-02-04T00:30:00+01:00'],
  ])('reads the date and time %s', (text, startAt) => {
    expect(parseCells({ Date: text, Time: '' }).startAt).toBe(startAt);
  });

  it.each(['matin', '25:00', '0.25', '2-6pm'])('starts at noon and reports the time %s', (text) => {
    expect(parseCells({ Time: text })).toMatchObject({
      startAt: '2026-03-14T12:00:00+01:00',
      unreadLines: [`Time: ${text}`],
    });
  });

  it('keeps a one-day attack with no time on one date', () => {
    expect(parseCells({ Time: '', Duration: '1 day' })).toMatchObject({
      startAt: '2026-03-14T00:00:00+01:00',
      endAt: '2026-03-15T00:00:00+01:00',
    });
  });

  it('keeps an attack of this morning with no time out of the future', () => {
    expect(parseCells({ Time: '' }, { now: '2026-03-14T09:00:00+01:00' }).startAt).toBe(
      '2026-03-14T00:00:00+01:00',
    );
  });
});

describe('end of an attack that starts on 14 March at 08:00', () => {
  it.each([
    ['4h', '14T12:00'],
    ['1,5', '14T09:30'],
    ['1h30', '14T09:30'],
    ['1.5 hours', '14T09:30'],
    ['90 min', '14T09:30'],
    ['01:30:00', '14T09:30'],
    ['environ 2 heures', '14T10:00'],
    ['05h 20m\n(2h asleep)', '14T13:20'],
    ['1 day and 4 hrs', '15T12:00'],
    ['4 jours', '18T08:00'],
  ])('adds the duration %j', (text, expectedEnd) => {
    expect(parseCells({ Duration: text }).endAt).toBe(`2026-03-${expectedEnd}:00+01:00`);
  });

  it.each([
    [{ 'Duration (min)': '20' }, '14T08:20'],
    [{ 'Durée en jours': '2' }, '16T08:00'],
    [{ End: '17:30' }, '14T17:30'],
    [{ End: '3h' }, '15T03:00'],
    [{ End: '24:00' }, '15T00:00'],
    [{ Time: 'de 22h à 2h' }, '15T02:00'],
    [{ 'End date': '16/03/2026', 'End time': '6 am' }, '16T06:00'],
    [{ End: '16/03/2026' }, '16T12:00'],
    [{ End: '12:00', Duration: '28h' }, '15T12:00'],
  ])('reads %j', (cells, expectedEnd) => {
    expect(parseCells(cells).endAt).toBe(`2026-03-${expectedEnd}:00+01:00`);
  });

  it('adds a duration as elapsed time across a daylight saving change', () => {
    expect(parseCells({ Date: '2026-03-28', Duration: '24h' }).endAt).toBe(
      '2026-03-29T09:00:00+02:00',
    );
  });

  it('applies the start and end offsets of a journey', () => {
    const cells = {
      Duration: '10h',
      'Start UTC Offset (min)': '0',
      'End UTC Offset (min)': '-240',
    };

    expect(parseCells(cells)).toMatchObject({
      startAt: '2026-03-14T08:00:00+00:00',
      endAt: '2026-03-14T14:00:00-04:00',
    });
  });

  it('prefers the end and reports a duration that disagrees', () => {
    expect(parseCells({ End: '10:00', Duration: '5h' })).toMatchObject({
      endAt: '2026-03-14T10:00:00+01:00',
      unreadLines: ['Duration: 5h'],
    });
  });

  it.each([
    [{ Duration: 'Ongoing' }, 'Duration: Ongoing'],
    [{ Duration: '2-3h' }, 'Duration: 2-3h'],
    [{ Duration: '-2' }, 'Duration: -2'],
    [{ Minutes: '1,440' }, 'Minutes: 1,440'],
    [{ End: 'bedtime' }, 'End: bedtime'],
    [{ End: '08:00' }, 'End: 08:00'],
    [{ Time: '', End: '18:00' }, 'End: 18:00'],
  ])('leaves the end unknown and reports %j', (cells, expectedLine) => {
    expect(parseCells(cells)).toMatchObject({ endAt: null, unreadLines: [expectedLine] });
  });
});

describe('skipped row', () => {
  it.each([
    [{ Date: 'Total', Time: '' }, 'missingDate'],
    [{ Date: '31/02/2026' }, 'invalidDate'],
    [{ Date: '15-Jan' }, 'invalidDate'],
    [{ Date: '3 Feb 14:30' }, 'invalidDate'],
    [{ Date: '14/03/0226' }, 'invalidDate'],
    [{ Date: '2026-07-01' }, 'startInFuture'],
    [{ End: '2026-03-14 07:00' }, 'endBeforeStart'],
    [{ Date: '2026-06-30', Duration: '8h' }, 'endInFuture'],
  ])('%j has the reason %s', (cells, reason) => {
    expect(parseCells(cells)).toMatchObject({ reason });
  });
});
