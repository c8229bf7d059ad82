import { computeShieldScore, getShieldTier } from '../../../domain/shield/shieldScore';

describe('computeShieldScore', () => {
  it.each([
    [['pressure'], 75],
    [['sleep'], 80],
    [['hrv'], 85],
    [['habit', 'habit'], 80],
    [['pressure', 'sleep', 'hrv', ...Array(5).fill('habit')], 0],
  ])('scores the penalties %j as %d', (kinds, expected) => {
    const inputs = kinds.map((kind) => ({ kind, value: 1, isPenalized: true }));

    expect(computeShieldScore(inputs)).toBe(expected);
  });
});

describe('getShieldTier', () => {
  it.each([
    [70, 'green'],
    [69, 'amber'],
    [40, 'amber'],
    [39, 'red'],
  ])('maps %d to %s', (score, expected) => {
    expect(getShieldTier(score)).toBe(expected);
  });
});
