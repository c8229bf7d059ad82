import {
  computeMantelHaenszelPValue,
  computeMantelHaenszelRiskRatio,
} from '../../../domain/statistics/mantelHaenszel';

function buildTable([exposedCaseCount, exposedCount], [unexposedCaseCount, unexposedCount]) {
  return { exposedCaseCount, exposedCount, unexposedCaseCount, unexposedCount };
}

const TWO_STRATA = [buildTable([8, 106], [5, 120]), buildTable([22, 98], [16, 85])];

const SPARSE_STRATA = [
  buildTable([0, 6], [0, 5]),
  buildTable([3, 6], [0, 6]),
  buildTable([6, 6], [2, 6]),
  buildTable([5, 6], [6, 6]),
  buildTable([2, 2], [5, 5]),
];

describe('computeMantelHaenszelPValue', () => {
  it.each([
    { name: 'two strata', strata: TWO_STRATA, expected: 0.17414654 },
    { name: 'sparse strata', strata: SPARSE_STRATA, expected: 0.02373613 },
  ])('matches R’s mantelhaen.test(alternative = "greater") on $name', ({ strata, expected }) => {
    expect(computeMantelHaenszelPValue(strata)).toBeCloseTo(expected, 6);
  });

  it('is near 1 for a lower risk in the exposed group', () => {
    expect(computeMantelHaenszelPValue([buildTable([1, 50], [25, 50])])).toBeCloseTo(1, 5);
  });

  it('ignores a stratum with a single member', () => {
    const strata = [...TWO_STRATA, buildTable([1, 1], [0, 0])];

    expect(computeMantelHaenszelPValue(strata)).toBeCloseTo(0.17414654, 6);
  });

  it('returns 1 when no stratum has both groups', () => {
    const strata = [buildTable([9, 20], [0, 0]), buildTable([0, 0], [1, 20])];

    expect(computeMantelHaenszelPValue(strata)).toBe(1);
  });
});

describe('computeMantelHaenszelRiskRatio', () => {
  it('matches rma.mh(measure = "RR") of the R package metafor', () => {
    expect(computeMantelHaenszelRiskRatio(TWO_STRATA)).toEqual({
      estimate: expect.closeTo(1.325555324155, 10),
      lowerBound: expect.closeTo(0.797907040146, 10),
      upperBound: expect.closeTo(2.202132365035, 10),
    });
  });

  it.each([
    { group: 'exposed', table: buildTable([0, 10], [5, 30]) },
    { group: 'unexposed', table: buildTable([5, 10], [0, 30]) },
  ])('returns null when the $group group has no case', ({ table }) => {
    expect(computeMantelHaenszelRiskRatio([table])).toBeNull();
  });
});
