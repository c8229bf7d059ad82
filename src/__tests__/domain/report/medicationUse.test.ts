import { buildAttack, buildIntake, buildMedication } from '../../../../test/builders';
import { buildReportData } from '../../../../test/reportHelpers';

function listUses(...intakes) {
  return buildReportData({
    medications: [
      buildMedication({ id: 'sumatriptan' }),
      buildMedication({ id: 'rizatriptan', name: 'Rizatriptan' }),
      buildMedication({ id: 'ibuprofen', name: 'Ibuprofen', class: 'nsaid' }),
    ],
    attacks: [buildAttack({ id: 'rated', triptanEfficacy: 3 })],
    medicationIntakes: intakes.map((intake) =>
      buildIntake({ medicationId: 'sumatriptan', ...intake }),
    ),
  }).medicationUses;
}

describe('medication use', () => {
  it('counts two intakes on one date as one day', () => {
    expect(listUses({}, {})).toMatchObject([{ dayCount: 1, intakeCount: 2 }]);
  });

  it('ignores an intake in the first month but before the period', () => {
    expect(listUses({ takenAt: '2026-04-01T12:00:00+02:00' })).toEqual([]);
  });

  it.each([
    [['100 mg', '50 mg', '50 mg'], '50 mg'],
    [['', '', '50 mg'], '50 mg'],
    [[''], null],
  ])('gives the doses %j the usual dose %s', (doses, expectedDose) => {
    const [use] = listUses(...doses.map((dose) => ({ dose })));

    expect(use.usualDose).toBe(expectedDose);
  });

  it('attributes a rating to the triptan and not to an NSAID taken with it', () => {
    const uses = listUses({ attackId: 'rated' }, { attackId: 'rated', medicationId: 'ibuprofen' });

    expect(uses.map(({ efficacy }) => efficacy.ratedCount)).toEqual([1, 0]);
  });

  it('attributes a rating to neither of two triptans', () => {
    const uses = listUses(
      { attackId: 'rated' },
      { attackId: 'rated', medicationId: 'rizatriptan' },
    );

    expect(uses.map(({ efficacy }) => efficacy.ratedCount)).toEqual([0, 0]);
  });
});
