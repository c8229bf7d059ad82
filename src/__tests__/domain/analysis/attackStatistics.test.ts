import { analyzeJournal, buildAttacksOn } from '../../../../test/analysisFixtures';
import { buildAttack } from '../../../../test/builders';
import { countLocations, countOnsets } from '../../../domain/analysis/attackStatistics';

function countByDayPart(attack) {
  return countOnsets([buildAttack(attack)]).byDayPart.map(({ onsetCount }) => onsetCount);
}

describe('location counts', () => {
  it('count each zone once per attack', () => {
    const attacks = [
      buildAttack({ locations: ['templeLeft', 'eyeLeft'] }),
      buildAttack({ locations: ['templeLeft', 'templeLeft'] }),
    ];

    expect(countLocations(attacks)).toEqual({ templeLeft: 2, eyeLeft: 1 });
  });

  it('use the period’s migraines only', () => {
    const attacks = [
      buildAttack({ locations: ['foreheadRight'] }),
      buildAttack({ locations: ['vertex'], headacheType: 'other' }),
      buildAttack({ locations: ['neckLeft'], startAt: '2026-05-31T08:00:00+02:00' }),
    ];

    expect(analyzeJournal({ attacks }).locationCounts).toEqual({ foreheadRight: 1 });
  });
});

describe('countOnsets', () => {
  it.each([
    ['2026-06-10T00:00:00+02:00', [1, 0, 0, 0]],
    ['2026-06-10T05:59:00+02:00', [1, 0, 0, 0]],
    ['2026-06-10T06:00:00+02:00', [0, 1, 0, 0]],
    ['2026-06-10T12:00:00+02:00', [0, 0, 1, 0]],
    ['2026-06-10T23:59:00-07:00', [0, 0, 0, 1]],
  ])('groups %s by its own wall time', (startAt, expected) => {
    expect(countByDayPart({ startAt })).toEqual(expected);
  });

  it.each([
    ['2026-06-10T12:00:00+02:00', [0, 0, 0, 0]],
    ['2026-06-10T00:00:00+02:00', [0, 0, 0, 0]],
    ['2026-06-10T14:30:00+02:00', [0, 0, 1, 0]],
  ])('uses the imported time %s only if it is not a default', (startAt, expected) => {
    expect(countByDayPart({ startAt, source: 'import' })).toEqual(expected);
  });

  it('lists weekdays from Monday', () => {
    const attacks = buildAttacksOn(['2026-06-01', '2026-06-07', '2026-06-14']);

    expect(countOnsets(attacks).byWeekday).toEqual([1, 0, 0, 0, 0, 0, 2]);
  });
});
