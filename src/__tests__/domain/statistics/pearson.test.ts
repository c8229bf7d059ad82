import { computePearsonR } from '../../../domain/statistics/pearson';

describe('computePearsonR', () => {
  it('matches R’s cor() on the first set of Anscombe’s quartet', () => {
    const xValues = [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5];
    const yValues = [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68];

    expect(computePearsonR(xValues, yValues)).toBeCloseTo(0.816420516345, 11);
  });

  it.each([
    { yValues: [1, 0, 0, 1, 0], expected: 1 },
    { yValues: [0, 1, 1, 0, 1], expected: -1 },
  ])('returns exactly $expected for Yes/No data', ({ yValues, expected }) => {
    expect(computePearsonR([1, 0, 0, 1, 0], yValues)).toBe(expected);
  });

  it('keeps its precision for values far from 0', () => {
    expect(computePearsonR([1e9 + 1, 1e9 + 2, 1e9 + 3], [1, 3, 2])).toBe(0.5);
  });

  it.each([
    { name: 'a constant x that is not a binary fraction', x: [0.1, 0.1, 0.1], y: [0, 1, 0] },
    { name: 'a constant y', x: [1, 2, 3], y: [1, 1, 1] },
    { name: 'no values', x: [], y: [] },
  ])('returns null for $name', ({ x, y }) => {
    expect(computePearsonR(x, y)).toBeNull();
  });
});
