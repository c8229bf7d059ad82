import { findRejectionThreshold } from '../../../domain/statistics/benjaminiHochberg';

const P_VALUES = [
  1, 0.759, 0.6528, 0.5719, 0.4262, 0.324, 0.0459, 0.0344, 0.0298, 0.0278, 0.0201, 0.0095, 0.0019,
  0.0004, 0.0001,
];

describe('findRejectionThreshold', () => {
  it.each([
    [0.05, 0.0095],
    [0.2, 0.0459],
  ])('rejects what R’s p.adjust(method = "BH") rejects at %d', (falseDiscoveryRate, expected) => {
    expect(findRejectionThreshold(P_VALUES, falseDiscoveryRate)).toBe(expected);
  });

  it('rejects a p-value above its own bound when a larger one is within its bound', () => {
    expect(findRejectionThreshold([0.03, 0.04], 0.05)).toBe(0.04);
  });

  it('returns 0 when nothing is rejected', () => {
    expect(findRejectionThreshold([0.03, 0.5], 0.05)).toBe(0);
  });
});
