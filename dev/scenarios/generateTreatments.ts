import { addDays } from '../../src/domain/dates';
import { resolveLocalTime } from '../../src/domain/instants';
import { createMedication, findCatalogEntry } from '../../src/domain/medications/catalog';
import type { Journal } from '../../src/types/journal';
import { DEFAULT_INJECTION_INTERVAL_DAYS, type Medication } from '../../src/types/medication';
import type { CalendarDate } from '../../src/types/primitives';
import type { GeneratorContext } from './generatorContext';

const DAYS_SINCE_LAST_INJECTION = 19;
const ADHERENCE_RATE = 0.9;
const INJECTION_SITES = {
  en: ['Left thigh', 'Right thigh', 'Abdomen'],
  fr: ['Cuisse gauche', 'Cuisse droite', 'Abdomen'],
};

export type AcuteMedications = Record<'triptan' | 'nsaid' | 'analgesic', Medication>;

interface GeneratedTreatments extends Pick<
  Journal,
  'medications' | 'preventiveSchedules' | 'preventiveDoses' | 'injections'
> {
  acuteMedications: AcuteMedications;
  firstInjectionDate: CalendarDate;
}

function createCatalogMedication(
  { createId, language }: GeneratorContext,
  name: string,
): Medication {
  const entry = findCatalogEntry(name);
  if (entry === null) {
    throw new RangeError(`name must be in the medication catalogue, got ${name}`);
  }
  return createMedication({
    id: createId(),
    name: entry[language],
    class: entry.class,
    externalRef: entry.id,
  });
}

/** A daily preventive covers the last three quarters of the journal, and injections the last half. */
export function generateTreatments(context: GeneratorContext): GeneratedTreatments {
  const { clock, random, language, range, pastDates, createId } = context;
  const acuteMedications = {
    triptan: createCatalogMedication(context, 'Sumatriptan'),
    nsaid: createCatalogMedication(context, 'Ibuprofen'),
    analgesic: createCatalogMedication(context, 'Paracetamol'),
  };
  const preventive = createCatalogMedication(context, 'Propranolol');
  const antiCgrp = createCatalogMedication(context, 'Erenumab');

  const scheduleStartDate = addDays(range.startDate, Math.floor(pastDates.length / 4));
  const injectionDates = pastDates.filter((_date, index) => {
    const daysAgo = pastDates.length - index;
    return (
      index > pastDates.length / 2 &&
      daysAgo % DEFAULT_INJECTION_INTERVAL_DAYS === DAYS_SINCE_LAST_INJECTION
    );
  });

  return {
    acuteMedications,
    firstInjectionDate: injectionDates[0] ?? range.endDate,
    medications: [...Object.values(acuteMedications), preventive, antiCgrp],
    preventiveSchedules: [
      {
        id: createId(),
        medicationId: preventive.id,
        startDate: scheduleStartDate,
        endDate: null,
        dosesPerDay: 1,
        dose: '80 mg',
        reminderTimes: ['08:00'],
      },
    ],
    preventiveDoses: pastDates
      .filter((date) => date >= scheduleStartDate && random.drawBoolean(ADHERENCE_RATE))
      .map((date) => ({
        id: createId(),
        medicationId: preventive.id,
        date,
        doseIndex: 0,
        taken: true,
      })),
    injections: injectionDates.map((date) => ({
      id: createId(),
      medicationId: antiCgrp.id,
      givenAt: resolveLocalTime(clock, date, '19:00'),
      intervalDays: DEFAULT_INJECTION_INTERVAL_DAYS,
      site: random.drawItem(INJECTION_SITES[language]),
    })),
  };
}
