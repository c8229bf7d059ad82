import {
  AURA_SYMPTOM_CODES,
  PHASES_BY_SYMPTOM,
  type SymptomCode,
  type SymptomPhase,
} from '../../../constants/symptoms';
import type { Symptom } from '../../../types/attack';
import { createTermMatcher } from '../terms';
import { type Cell, listCellItems, type Reading, readListCells } from './cell';

function createSensitivityTerm(stimulus: string): string {
  return `(sensitiv(e|ity) to |(sensibilite|sensible|gene|intolerance) (a la|aux?) )?(${stimulus})s?( sensitivity)?`;
}

export const matchSymptom = createTermMatcher<SymptomCode>({
  fatigue: ['fatigue|tired(ness)?'],
  yawning: ['(frequent )?yawning', 'baillements?'],
  neckStiffness: ['stiff neck|neck stiffness', 'nuque raide|raideur (de (la )?)?nuque'],
  poorConcentration: [
    '(trouble|difficulty) concentrating|poor concentration|brain fog',
    'difficultes? (a se concentrer|de concentration)',
  ],
  irritability: ['irritab(le|ility|ilite)'],
  lowMood: ['(low|depressed) mood', 'baisse de moral'],
  foodCravings: ['(food )?cravings?', 'fringales?'],
  auraVisual: [
    'visual( aura)?|zigzags?( or flashes)?|flashes',
    '(aura )?visuelle|(zigzags ou )?scintillements?',
  ],
  auraScotoma: ['blind spots?|scotom[ae]', 'tache aveugle'],
  auraSensory: ['tingling|sensory aura', 'fourmillements?|aura sensitive'],
  auraSpeech: ['(trouble|difficulty) speaking', 'difficultes? a parler'],
  auraMotor: ['weakness on one side', "faiblesse d'un cote"],
  throbbingPain: ['(throbbing|pounding|pulsating)( pain)?', '(douleur )?(pulsatile|qui bat)'],
  pressingPain: ['pressing( pain)?', '(douleur )?en etau'],
  worseWithActivity: ['worse (pain )?(if|when) moving', "aggravee par l'effort"],
  nausea: ['nause(a|ous|ated)', 'nausees?'],
  vomiting: ['vomit(ing|ed)?', 'vomissements?'],
  photophobia: ['photophobi[ae]', createSensitivityTerm('light|lumiere')],
  phonophobia: ['[ps]h?onophobi[ae]', createSensitivityTerm('sound|noise|bruit|son')],
  osmophobia: ['osmophobi[ae]', createSensitivityTerm('smell|odeur')],
  allodynia: ['allodyni[ae]|scalp sore to touch', 'cuir chevelu douloureux'],
  dizziness: ['dizzy|dizziness|vertigo', 'vertiges?'],
  cranialAutonomic: ['watery eyes?|blocked nose|nasal congestion', 'larmoiements?|nez bouche'],
});

/** Returns no symptom if the attack form does not offer it in the column's phase. */
function parseSymptom(item: string, { field }: Cell): Symptom[] {
  const code = matchSymptom(item);
  if (code === null) {
    return [];
  }
  const phase =
    field === 'premonitorySymptoms' || AURA_SYMPTOM_CODES.includes(code) ? 'pre' : 'per';
  const offeredPhases: SymptomPhase[] = PHASES_BY_SYMPTOM[code];
  return offeredPhases.includes(phase) ? [{ phase, code }] : [];
}

export function readSymptoms(cells: Cell[]): Reading<Symptom[]> {
  const { value, unreadCells } = readListCells(cells, (cell) =>
    listCellItems(cell).map((item) => parseSymptom(item, cell)),
  );
  const symptomsByKey = new Map(value.map((symptom) => [symptom.phase + symptom.code, symptom]));
  return { value: [...symptomsByKey.values()], unreadCells };
}
