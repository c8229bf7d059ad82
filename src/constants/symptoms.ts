export const SYMPTOM_PHASES = ['pre', 'per', 'post'] as const;

export type SymptomPhase = (typeof SYMPTOM_PHASES)[number];

/** The phases in which the attack form offers each symptom. */
export const PHASES_BY_SYMPTOM = {
  fatigue: ['pre', 'post'],
  yawning: ['pre'],
  neckStiffness: ['pre', 'per', 'post'],
  poorConcentration: ['pre', 'per', 'post'],
  irritability: ['pre'],
  lowMood: ['pre', 'post'],
  foodCravings: ['pre'],
  auraVisual: ['pre'],
  auraScotoma: ['pre'],
  auraSensory: ['pre'],
  auraSpeech: ['pre'],
  auraMotor: ['pre'],
  throbbingPain: ['per'],
  pressingPain: ['per'],
  worseWithActivity: ['per'],
  nausea: ['pre', 'per'],
  vomiting: ['per'],
  photophobia: ['pre', 'per', 'post'],
  phonophobia: ['pre', 'per', 'post'],
  osmophobia: ['per'],
  allodynia: ['per'],
  dizziness: ['per', 'post'],
  cranialAutonomic: ['per'],
  residualPain: ['post'],
  bodyAches: ['post'],
} satisfies Record<string, SymptomPhase[]>;

export type SymptomCode = keyof typeof PHASES_BY_SYMPTOM;

export const SYMPTOM_CODES = Object.keys(PHASES_BY_SYMPTOM) as SymptomCode[];

export const AURA_SYMPTOM_CODES: readonly SymptomCode[] = [
  'auraVisual',
  'auraScotoma',
  'auraSensory',
  'auraSpeech',
  'auraMotor',
];

/** Selecting one of these shows a link to the urgent-help screen. */
export const URGENT_SYMPTOM_CODES: readonly SymptomCode[] = ['auraSpeech', 'auraMotor'];
