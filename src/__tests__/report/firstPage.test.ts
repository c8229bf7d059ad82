import {
  buildAttack,
  buildInjection,
  buildIntake,
  buildMedication,
  buildPreventiveDose,
  buildPreventiveSchedule,
} from '../../../test/builders';
import { createReportHtml, extractVisibleText, findTableRow } from '../../../test/reportHelpers';
import { listDates } from '../../domain/dates';

const medications = [
  buildMedication({ id: 'triptan' }),
  buildMedication({ id: 'nsaid', name: 'Ibuprofen', class: 'nsaid' }),
  buildMedication({ id: 'opioid', name: 'Tramadol', class: 'opioid' }),
  buildMedication({ id: 'preventive', name: 'Propranolol', class: 'preventive' }),
  buildMedication({ id: 'antiCgrp', name: 'Erenumab', class: 'antiCgrp' }),
];

function buildDailyIntakes(medicationId, startDate, endDate) {
  return listDates({ startDate, endDate }).map((date) =>
    buildIntake({ medicationId, takenAt: `${date}T09:00:00+02:00` }),
  );
}

async function getJuneMedicationCells(medicationIntakes) {
  const html = await createReportHtml({ medications, medicationIntakes });
  return findTableRow(html, 'Jun 2026').slice(7);
}

describe('report header', () => {
  it('gives the name, the period and the tracked days', async () => {
    const html = await createReportHtml(
      { settings: { journalStartDate: '2026-06-21' } },
      { patientName: ' Test Patient ' },
    );

    expect(extractVisibleText(html)).toContain(
      'Migraine report Test Patient 2 Apr 2026 to 30 Jun 2026 · 10 of 90 days tracked',
    );
  });
});

describe('month table', () => {
  it('counts attacks and each kind of day', async () => {
    const html = await createReportHtml({
      attacks: [
        buildAttack({ endAt: '2026-06-12T08:00:00+02:00' }),
        buildAttack({
          startAt: '2026-06-20T08:00:00+02:00',
          endAt: '2026-06-21T08:00:00+02:00',
          headacheType: 'other',
          functionalImpact: 'stopped',
        }),
      ],
    });

    expect(findTableRow(html, 'Jun 2026').slice(1, 7)).toEqual(['30', '1', '3', '5', '27', '2']);
  });

  it('marks a partial month', async () => {
    const html = await createReportHtml({ settings: { journalStartDate: '2026-06-21' } });

    expect(findTableRow(html, 'Jun 2026')[0]).toBe('Jun 2026*');
  });

  it('prints no count for a month without a tracked day', async () => {
    const html = await createReportHtml({ settings: { journalStartDate: '2026-06-21' } });

    expect(findTableRow(html, 'May 2026').join(' ')).toBe('May 2026* 0 – – – – – – – –');
  });

  it.each([
    ['2026-06-09', ['9', '0', '9']],
    ['2026-06-10', ['10 !', '0', '10']],
  ])('prints a daily triptan from 1 June to %s as %j', async (endDate, expectedCells) => {
    const intakes = buildDailyIntakes('triptan', '2026-06-01', endDate);

    expect(await getJuneMedicationCells(intakes)).toEqual(expectedCells);
  });

  it('marks the total when several classes reach the threshold together', async () => {
    const intakes = [
      ...buildDailyIntakes('triptan', '2026-06-01', '2026-06-09'),
      ...buildDailyIntakes('nsaid', '2026-06-10', '2026-06-23'),
    ];

    expect(await getJuneMedicationCells(intakes)).toEqual(['9', '14', '23 !']);
  });

  it('adds a column for opioids once they are used', async () => {
    const intakes = buildDailyIntakes('opioid', '2026-06-01', '2026-06-12');

    expect(await getJuneMedicationCells(intakes)).toEqual(['0', '0', '12 !', '12']);
  });
});

describe('preventive table', () => {
  it('gives the adherence of a schedule', async () => {
    const html = await createReportHtml({
      medications,
      preventiveSchedules: [
        buildPreventiveSchedule({ medicationId: 'preventive', startDate: '2026-06-26' }),
      ],
      preventiveDoses: ['2026-06-26', '2026-06-27', '2026-06-29'].map((date) =>
        buildPreventiveDose({ medicationId: 'preventive', date }),
      ),
    });

    expect(findTableRow(html, 'Propranolol')[1]).toBe('75% 3 of 4 doses');
  });

  it('lists the injection dates and the next due date', async () => {
    const html = await createReportHtml({
      medications,
      injections: ['2026-05-13T19:00:00+02:00', '2026-06-10T19:00:00+02:00'].map((givenAt) =>
        buildInjection({ medicationId: 'antiCgrp', givenAt }),
      ),
    });

    expect(findTableRow(html, 'Erenumab')[0]).toContain(
      'Injections: 13 May, 10 Jun · Next due 8 Jul 2026',
    );
  });

  it('gives attack days per 28 days before and on treatment', async () => {
    const html = await createReportHtml({
      medications,
      preventiveSchedules: [buildPreventiveSchedule({ medicationId: 'preventive' })],
      attacks: [
        buildAttack({ startAt: '2026-05-01T08:00:00+02:00', endAt: '2026-05-06T08:00:00+02:00' }),
      ],
    });

    expect(findTableRow(html, 'Propranolol').slice(2)).toEqual(['2.0', '0.0']);
  });
});
