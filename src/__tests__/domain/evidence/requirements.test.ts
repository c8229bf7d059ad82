import {
  findNearestRequirement,
  findUnmetRequirement,
} from '../../../domain/evidence/requirements';

const MINIMAL_TABLE = {
  exposedCount: 5,
  exposedCaseCount: 3,
  unexposedCount: 25,
  unexposedCaseCount: 2,
};

describe('findUnmetRequirement', () => {
  it('accepts 30 days with 5 exposed days and 5 onsets', () => {
    expect(findUnmetRequirement(MINIMAL_TABLE)).toBeNull();
  });

  it.each([
    [{ unexposedCount: 24 }, { kind: 'days', count: 29, minCount: 30 }],
    [{ exposedCaseCount: 2 }, { kind: 'onsets', count: 4, minCount: 5 }],
    [
      { exposedCount: 4, unexposedCount: 26 },
      { kind: 'exposedDays', count: 4, minCount: 5 },
    ],
    [
      { exposedCount: 26, unexposedCount: 4 },
      { kind: 'unexposedDays', count: 4, minCount: 5 },
    ],
  ])('rejects a table with %j', (overrides, expected) => {
    expect(findUnmetRequirement({ ...MINIMAL_TABLE, ...overrides })).toEqual(expected);
  });
});

describe('findNearestRequirement', () => {
  it('prefers an exposure that already has enough days', () => {
    const requirements = [
      { kind: 'days', count: 29, minCount: 30 },
      { kind: 'onsets', count: 1, minCount: 5 },
      { kind: 'onsets', count: 3, minCount: 5 },
    ];

    expect(findNearestRequirement(requirements)).toEqual({ kind: 'onsets', count: 3, minCount: 5 });
  });
});
