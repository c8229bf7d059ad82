import { buildAttack } from '../../../../test/builders';
import { buildReportData } from '../../../../test/reportHelpers';

function computeProfile(...overrides) {
  return buildReportData({ attacks: overrides.map(buildAttack) }).attackProfile;
}

const VISUAL_AURA = { phase: 'pre', code: 'auraVisual' };

describe('attack profile', () => {
  it('counts an attack with two aura symptoms once', () => {
    const symptoms = [VISUAL_AURA, { phase: 'pre', code: 'auraSensory' }];

    expect(computeProfile({ symptoms }, {}).auraCount).toBe(1);
  });

  it.each([
    ['another headache', { headacheType: 'other' }],
    ['an attack that starts before the period', { startAt: '2026-04-01T23:00:00+02:00' }],
  ])('ignores %s', (_name, overrides) => {
    expect(computeProfile({ ...overrides, symptoms: [VISUAL_AURA] }).auraCount).toBe(0);
  });

  it('lists an attack of 72 h and one minute as prolonged', () => {
    expect(computeProfile({ endAt: '2026-06-13T08:01:00+02:00' }).prolongedAttacks).toEqual([
      { startAt: '2026-06-10T08:00:00+02:00', durationMin: 4321 },
    ]);
  });

  it.each([
    ['of exactly 72 h', { endAt: '2026-06-13T08:00:00+02:00' }],
    ['left open for 20 days', { status: 'open' }],
  ])('does not list an attack %s as prolonged', (_name, overrides) => {
    expect(computeProfile(overrides).prolongedAttacks).toEqual([]);
  });

  it('ranks symptoms within each phase', () => {
    const photophobia = { phase: 'per', code: 'photophobia' };
    const profile = computeProfile(
      { symptoms: [{ phase: 'per', code: 'nausea' }, photophobia] },
      { symptoms: [{ phase: 'pre', code: 'nausea' }, photophobia] },
    );

    expect(profile.symptomsByPhase).toEqual({
      pre: [{ code: 'nausea', attackCount: 1 }],
      per: [
        { code: 'photophobia', attackCount: 2 },
        { code: 'nausea', attackCount: 1 },
      ],
      post: [],
    });
  });
});
