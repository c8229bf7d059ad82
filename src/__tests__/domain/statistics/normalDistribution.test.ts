import { computeNormalUpperTail } from '../../../domain/statistics/normalDistribution';

describe('computeNormalUpperTail', () => {
  it.each([
    [-1, 0.841344746],
    [0, 0.5],
    [0.5, 0.308537539],
    [1.959964, 0.024999999],
    [4, 0.000031671],
  ])('matches R’s pnorm() at %d', (zScore, expected) => {
    expect(computeNormalUpperTail(zScore)).toBeCloseTo(expected, 6);
  });
});
