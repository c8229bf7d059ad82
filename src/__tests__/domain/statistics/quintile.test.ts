import { createQuintilePredicate } from '../../../domain/statistics/quintile';

function selectQuintile(values, side) {
  return values.filter(createQuintilePredicate(values, side));
}

describe('createQuintilePredicate', () => {
  it.each([
    { side: 'lowest', expected: [2, 1] },
    { side: 'highest', expected: [10, 9] },
  ])('selects the $side fifth of distinct values', ({ side, expected }) => {
    expect(selectQuintile([10, 2, 3, 9, 5, 6, 7, 8, 4, 1], side)).toEqual(expected);
  });

  it('includes a tie that brings the group nearer to a fifth', () => {
    const values = [9, 8, 8, 8, ...Array(11).fill(1)];

    expect(selectQuintile(values, 'highest')).toEqual([9, 8, 8, 8]);
  });

  it('excludes a tie that takes the group further from a fifth', () => {
    expect(selectQuintile([9, ...Array(9).fill(1)], 'highest')).toEqual([9]);
  });

  it('includes a tie when the group would otherwise be empty', () => {
    expect(selectQuintile([9, 9, 9, 1, 1, 1], 'highest')).toEqual([9, 9, 9]);
  });

  it('matches nothing when there are no values', () => {
    expect(createQuintilePredicate([], 'lowest')(0)).toBe(false);
  });
});
