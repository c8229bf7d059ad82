import { findHeatLevel, formatHeatBand, listHeatBands } from '../../../domain/analysis/heatScale';

describe('listHeatBands', () => {
  it.each([
    [{}, []],
    [{ vertex: 1 }, ['1']],
    [{ vertex: 3 }, ['1', '2', '3']],
    [{ vertex: 2, eyeLeft: 10 }, ['1–2', '3–5', '6–7', '8–10']],
  ])('splits the counts of %j into %j', (locationCounts, expected) => {
    expect(listHeatBands(locationCounts).map(formatHeatBand)).toEqual(expected);
  });
});

describe('findHeatLevel', () => {
  it.each([
    [undefined, null],
    [1, 1],
    [5, 2],
    [6, 3],
    [10, 4],
  ])('maps a count of %s out of 10 to level %s', (attackCount, expected) => {
    expect(findHeatLevel(listHeatBands({ vertex: 10 }), attackCount)).toBe(expected);
  });
});
