import { analyzeJournal, buildAttacksOn } from '../../../../test/analysisFixtures';
import { buildAttack } from '../../../../test/builders';

const MID_JUNE = '2026-06-15T15:00:00+02:00';

describe('month rows', () => {
  it('cover the whole first month, although the period starts within it', () => {
    const { months } = analyzeJournal({ now: MID_JUNE, attacks: buildAttacksOn(['2026-05-02']) });

    expect(months[0]).toMatchObject({ month: '2026-05', attackCount: 1, attackFreeDayCount: 30 });
  });

  it('end today', () => {
    const { months } = analyzeJournal({ now: MID_JUNE });

    expect(months.at(-1)).toMatchObject({ month: '2026-06', attackFreeDayCount: 15 });
  });

  it('count an attack in the month of its start, and its days in both months', () => {
    const attack = buildAttack({
      startAt: '2026-05-31T20:00:00+02:00',
      endAt: '2026-06-01T08:00:00+02:00',
    });

    expect(analyzeJournal({ now: MID_JUNE, attacks: [attack] }).months).toMatchObject([
      { attackCount: 1, attackDayCount: 1 },
      { attackCount: 0, attackDayCount: 1 },
    ]);
  });

  it('are partial when days are untracked or still to come', () => {
    const { months } = analyzeJournal({
      now: MID_JUNE,
      periodDayCount: 60,
      settings: { journalStartDate: '2026-04-02' },
    });

    expect(months.map(({ isPartial }) => isPartial)).toEqual([true, false, true]);
  });
});
