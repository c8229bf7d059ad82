import { addDays } from '../../src/domain/dates';
import { getToday, resolveLocalTime } from '../../src/domain/instants';
import type { Clock } from '../../src/types/device';
import type { Journal } from '../../src/types/journal';

const INTAKE_DAYS_AGO = [2, 3, 4, 9, 10, 16, 17, 22, 23];

/** Adds painkiller days without an attack. With the triptan days, they raise Home's warning. */
export function addRecentOveruse(clock: Clock, journal: Journal): Journal {
  const analgesics = journal.medications.filter((medication) => medication.class === 'analgesic');
  const intakes = analgesics.flatMap(({ id: medicationId }) =>
    INTAKE_DAYS_AGO.map((daysAgo) => ({
      id: `${medicationId}-${daysAgo}`,
      attackId: null,
      medicationId,
      takenAt: resolveLocalTime(clock, addDays(getToday(clock), -daysAgo), '13:30'),
      dose: '1 g',
    })),
  );
  return { ...journal, medicationIntakes: [...journal.medicationIntakes, ...intakes] };
}
