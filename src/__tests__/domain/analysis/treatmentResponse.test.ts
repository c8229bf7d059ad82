import { analyzeJournal, buildAttacksOn, getPastDate } from '../../../../test/analysisFixtures';
import {
  buildInjection,
  buildMedication,
  buildPreventiveSchedule,
} from '../../../../test/builders';

function buildSchedule(startDaysAgo, endDaysAgo) {
  return buildPreventiveSchedule({
    medicationId: 'preventive',
    startDate: getPastDate(startDaysAgo),
    endDate: endDaysAgo === undefined ? null : getPastDate(endDaysAgo),
  });
}

function buildInjections(...daysAgoList) {
  return daysAgoList.map((daysAgo) =>
    buildInjection({ medicationId: 'preventive', givenAt: `${getPastDate(daysAgo)}T09:00:00Z` }),
  );
}

function getResponse(overrides) {
  return analyzeJournal({
    settings: { journalStartDate: '2020-01-01' },
    medications: [buildMedication({ id: 'preventive', class: 'preventive' })],
    ...overrides,
  }).treatmentResponses[0];
}

describe('treatment response', () => {
  it('compares the 84 days before the first dose with the last 84 on treatment', () => {
    const attacks = buildAttacksOn(
      [285, 284, 270, 250, 230, 210, 201, 200, 84, 83, 40, 0].map(getPastDate),
    );

    const response = getResponse({ attacks, preventiveSchedules: [buildSchedule(200)] });

    expect(response.attackDaysPer28).toEqual({ before: 2, onTreatment: 1 });
  });

  it.each([
    { beforeDayCount: 28, treatedDayCount: 28, expected: { before: 0, onTreatment: 0 } },
    { beforeDayCount: 27, treatedDayCount: 28, expected: null },
    { beforeDayCount: 28, treatedDayCount: 27, expected: null },
  ])(
    'is $expected with $beforeDayCount days before and $treatedDayCount on treatment',
    ({ beforeDayCount, treatedDayCount, expected }) => {
      const response = getResponse({
        settings: { journalStartDate: getPastDate(beforeDayCount + treatedDayCount - 1) },
        preventiveSchedules: [buildSchedule(treatedDayCount - 1)],
      });

      expect(response.attackDaysPer28).toEqual(expected);
    },
  );

  it('skips untracked days and reaches further back', () => {
    const response = getResponse({
      preventiveSchedules: [buildSchedule(100)],
      untrackedRanges: [{ startDate: getPastDate(300), endDate: getPastDate(101) }],
      attacks: buildAttacksOn([384, 350, 301, 150].map(getPastDate)),
    });

    expect(response.attackDaysPer28.before).toBe(1);
  });

  it('treats a change of dose as one treatment', () => {
    const response = getResponse({
      preventiveSchedules: [buildSchedule(59, 10), buildSchedule(9)],
    });

    expect(response).toMatchObject({
      startDate: '2026-05-02',
      trackedDayCounts: { onTreatment: 60 },
    });
  });

  it('ends with the schedule', () => {
    const response = getResponse({ preventiveSchedules: [buildSchedule(99, 60)] });

    expect(response.trackedDayCounts.onTreatment).toBe(40);
  });

  it('is not interrupted by an injection that is a week late', () => {
    expect(getResponse({ injections: buildInjections(45, 10) }).trackedDayCounts.onTreatment).toBe(
      46,
    );
  });

  it('ends 14 days after a missed injection was due', () => {
    expect(getResponse({ injections: buildInjections(200) }).trackedDayCounts.onTreatment).toBe(42);
  });

  it('ends on the date on which the injections were stopped', () => {
    const medications = [
      buildMedication({ id: 'preventive', injectionStopDate: getPastDate(171) }),
    ];

    const response = getResponse({ medications, injections: buildInjections(200) });

    expect(response.trackedDayCounts.onTreatment).toBe(30);
  });

  it('is absent for a schedule that has not begun', () => {
    expect(getResponse({ preventiveSchedules: [buildSchedule(-1)] })).toBeUndefined();
  });
});
