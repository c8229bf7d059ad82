import { addDays, listDates } from '../src/domain/dates';
import { MEDICATION_CLASSES, type MedicationClass } from '../src/types/medication';
import { buildIntake, buildMedication, buildPreventiveDose } from './builders';

/** One medication per class, with the class as its id and name. */
export const CLASS_MEDICATIONS = MEDICATION_CLASSES.map((medicationClass) =>
  buildMedication({ id: medicationClass, name: medicationClass, class: medicationClass }),
);

export const PROPRANOLOL = buildMedication({
  id: 'propranolol',
  name: 'Propranolol',
  class: 'preventive',
  isPreventive: true,
});

export const ERENUMAB = buildMedication({
  id: 'erenumab',
  name: 'Erenumab',
  class: 'antiCgrp',
  isPreventive: true,
});

export const SUMATRIPTAN = buildMedication({ id: 'sumatriptan' });

function listConsecutiveDates(startDate: string, dayCount: number) {
  return listDates({ startDate, endDate: addDays(startDate, dayCount - 1) });
}

/** One intake a day of one of `CLASS_MEDICATIONS`. */
export function buildDailyIntakes(
  medicationId: MedicationClass,
  dayCount: number,
  startDate = '2026-06-01',
) {
  return listConsecutiveDates(startDate, dayCount).map((date) =>
    buildIntake({ medicationId, takenAt: `${date}T08:00:00+02:00` }),
  );
}

/** The first dose of `PROPRANOLOL`, taken each day. */
export function buildDailyDoses(startDate: string, dayCount: number) {
  return listConsecutiveDates(startDate, dayCount).map((date) =>
    buildPreventiveDose({ medicationId: PROPRANOLOL.id, date }),
  );
}
