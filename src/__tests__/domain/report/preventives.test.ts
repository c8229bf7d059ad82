import {
  buildInjection,
  buildMedication,
  buildPreventiveSchedule,
} from '../../../../test/builders';
import { buildReportData } from '../../../../test/reportHelpers';

function listScheduled(...schedules) {
  return buildReportData({
    medications: [buildMedication({ id: 'propranolol', class: 'preventive' })],
    preventiveSchedules: schedules.map((schedule) =>
      buildPreventiveSchedule({ medicationId: 'propranolol', ...schedule }),
    ),
  }).preventives;
}

function listInjected(dates, injectionStopDate = null) {
  return buildReportData({
    medications: [buildMedication({ id: 'erenumab', class: 'antiCgrp', injectionStopDate })],
    injections: dates.map((date) =>
      buildInjection({ medicationId: 'erenumab', givenAt: `${date}T19:00:00+02:00` }),
    ),
  }).preventives;
}

describe('report preventives', () => {
  it('omits a schedule that ended before the period', () => {
    expect(listScheduled({ startDate: '2026-01-01', endDate: '2026-04-01' })).toEqual([]);
  });

  it('omits a schedule that has not begun', () => {
    expect(listScheduled({ startDate: '2026-07-01' })).toEqual([]);
  });

  it('gives the stop date of a schedule that ended in the period', () => {
    const [preventive] = listScheduled({ startDate: '2026-01-01', endDate: '2026-04-02' });

    expect(preventive.stopDate).toBe('2026-04-02');
  });

  it('does not treat a planned end as a stop', () => {
    expect(listScheduled({ endDate: '2026-07-15' })[0].stopDate).toBeNull();
  });

  it('treats a change of dose as one ongoing treatment', () => {
    const preventives = listScheduled(
      { startDate: '2026-05-01', dose: '80 mg' },
      { startDate: '2026-03-01', endDate: '2026-04-30', dose: '40 mg' },
    );

    expect(preventives).toMatchObject([
      {
        startDate: '2026-03-01',
        stopDate: null,
        schedules: [{ dose: '40 mg' }, { dose: '80 mg' }],
      },
    ]);
  });

  it('lists the injections of the period in order', () => {
    const [preventive] = listInjected(['2026-06-01', '2026-03-09', '2026-05-04']);

    expect(preventive.injectionDates).toEqual(['2026-05-04', '2026-06-01']);
  });

  it('keeps an ongoing treatment whose last injection precedes the period', () => {
    expect(listInjected(['2026-03-25'])).toMatchObject([{ injectionDates: [], stopDate: null }]);
  });

  it('omits injections that were stopped before the period', () => {
    expect(listInjected(['2026-03-01'], '2026-03-20')).toEqual([]);
  });
});
