import type { PainZoneId } from '../../src/constants/painZones';
import {
  getInstantDate,
  MS_PER_MINUTE,
  resolveLocalTime,
  toLocalInstant,
  toTimestampMs,
} from '../../src/domain/instants';
import type { Attack, Symptom } from '../../src/types/attack';
import type { Journal } from '../../src/types/journal';
import type { Medication, MedicationIntake } from '../../src/types/medication';
import type { CalendarDate, Instant } from '../../src/types/primitives';
import type { AcuteMedications } from './generateTreatments';
import type { GeneratorContext } from './generatorContext';

const MEDIAN_DURATION_MIN = { episodic: 480, chronic: 300 };

const LOCATION_PATTERNS: PainZoneId[][] = [
  ['templeLeft', 'eyeLeft'],
  ['templeLeft', 'eyeLeft', 'foreheadLeft'],
  ['templeLeft', 'neckLeft', 'occiputLeft'],
  ['templeLeft'],
  ['templeRight', 'eyeRight'],
];

const SYMPTOM_RATES: [Symptom, number][] = [
  [{ phase: 'pre', code: 'yawning' }, 0.35],
  [{ phase: 'pre', code: 'neckStiffness' }, 0.3],
  [{ phase: 'pre', code: 'auraVisual' }, 0.15],
  [{ phase: 'per', code: 'throbbingPain' }, 0.8],
  [{ phase: 'per', code: 'photophobia' }, 0.7],
  [{ phase: 'per', code: 'nausea' }, 0.55],
  [{ phase: 'per', code: 'phonophobia' }, 0.4],
  [{ phase: 'post', code: 'fatigue' }, 0.6],
];

const NOTES = {
  en: [
    'Woke up with it',
    'Left work early',
    'Better after a nap in the dark',
    'After a long drive',
  ],
  fr: [
    'Dès le réveil',
    'Travail quitté plus tôt',
    'Mieux après une sieste',
    'Après un long trajet',
  ],
};

function addMinutes({ clock }: GeneratorContext, instant: Instant, minutes: number): Instant {
  const timestampMs = toTimestampMs(instant) + Math.round(minutes) * MS_PER_MINUTE;
  return toLocalInstant(clock, Math.min(timestampMs, clock.getTimestampMs()));
}

function generateAttack(context: GeneratorContext, date: CalendarDate): Attack {
  const { clock, random, language, profile, createId } = context;
  const startAt = addMinutes(
    context,
    resolveLocalTime(clock, date, '05:00'),
    random.drawUniform() ** 2 * 960,
  );
  const durationMin = 60 + MEDIAN_DURATION_MIN[profile] * Math.exp(random.drawNormal(0, 0.7));
  const isMigraine = random.drawBoolean(0.88);
  const intensity = isMigraine ? random.drawInteger(4, 9) : random.drawInteger(2, 4);
  const migraineImpact = intensity >= 8 ? 'stopped' : 'slowed';
  const symptoms = SYMPTOM_RATES.filter(([, rate]) => random.drawBoolean(rate)).map(
    ([symptom]) => symptom,
  );

  return {
    id: createId(),
    startAt,
    endAt: addMinutes(context, startAt, durationMin),
    status: 'closed',
    headacheType: isMigraine ? 'migraine' : 'other',
    functionalImpact: isMigraine ? migraineImpact : 'normal',
    intensity,
    locations: isMigraine ? random.drawItem(LOCATION_PATTERNS) : ['foreheadLeft', 'foreheadRight'],
    symptoms: isMigraine ? symptoms : [{ phase: 'per', code: 'pressingPain' }],
    notes: random.drawBoolean(0.25) ? random.drawItem(NOTES[language]) : '',
    triptanEfficacy: intensity >= 5 ? random.drawItem([0, 1, 2, 2, 3, 3] as const) : null,
    source: random.drawItem(['phone', 'phone', 'widget', 'watch'] as const),
    contextId: null,
  };
}

function generateIntakes(
  context: GeneratorContext,
  attack: Attack,
  medications: AcuteMedications,
): MedicationIntake[] {
  const { random, createId } = context;

  function createIntake(medication: Medication, dose: string): MedicationIntake {
    const takenAt = addMinutes(context, attack.startAt, random.drawInteger(5, 55));
    return { id: createId(), attackId: attack.id, medicationId: medication.id, takenAt, dose };
  }

  if (attack.headacheType === 'other') {
    return [createIntake(medications.analgesic, '1 g')];
  }
  const hasTriptan = attack.triptanEfficacy !== null;
  return [
    ...(hasTriptan ? [createIntake(medications.triptan, '50 mg')] : []),
    ...(!hasTriptan || random.drawBoolean(0.3) ? [createIntake(medications.nsaid, '400 mg')] : []),
  ];
}

export function generateAttacks(
  context: GeneratorContext,
  medications: AcuteMedications,
  getOnsetRisk: (date: CalendarDate) => number,
): Pick<Journal, 'attacks' | 'medicationIntakes'> {
  const attacks: Attack[] = [];
  let lastCoveredDate = context.range.startDate;
  for (const date of context.pastDates) {
    if (date > lastCoveredDate && context.random.drawBoolean(getOnsetRisk(date))) {
      const attack = generateAttack(context, date);
      attacks.push(attack);
      lastCoveredDate = getInstantDate(attack.endAt ?? attack.startAt);
    }
  }
  const medicationIntakes = attacks.flatMap((attack) =>
    generateIntakes(context, attack, medications),
  );
  return { attacks, medicationIntakes };
}
