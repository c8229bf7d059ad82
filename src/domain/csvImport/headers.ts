import type { ColumnField } from '../../types/csvImport';
import { normalizeText } from '../text';
import { createTermMatcher } from './terms';

const FILLER_WORDS =
  /\b(de|du|des|d|la|le|les|l|a|et|en|sur|ma|of|the|my|and|at|in|out|s|did|do|you|it|was|what|max\w*|peak|totale?|approx\w*)\b/g;
const ATTACK_WORDS = /\b(attacks?|crises?|migraines?|headaches?|cephalees?|(mal|maux) tete)\b/g;

/** Terms are whole headers, so "Sleep duration" is not the attack's duration. */
const matchHeaderTerm = createTermMatcher<ColumnField>({
  start: [
    '((date|time|hour|heure|horaires?) ?){1,2}',
    '((date|time|when|heure|jour) ){0,2}(start|started|onset|begin|began|debut)( date| time| datetime){0,2}',
    'from|when|quand',
  ],
  end: [
    '((date|time|when|heure|jour) ){0,2}(end|ended|stop|stopped|finish|finished|fin)( date| time| datetime){0,2}',
    'to|until',
  ],
  duration: [
    '(duration|duree|lasted|length|how long)( (h|hrs?|hours|heures?|mn|mins?|minutes|days|jours))?',
    '(nb|nombre) heures|hours|minutes',
  ],
  intensity: [
    '(pain )?(intensity|severity|level|score|scale|rating)( pain)?|pain|how bad( pain)?',
    '(intensite|severite|niveau|force|echelle|eva)( douleur)?|(note |score )?douleur',
  ],
  headacheType: ['types?|kind'],
  painZones: [
    '(pain )?(locations?|positions?|side|area|zones?)( pain)?',
    '(localisations?|cote|zones?|siege|emplacement)( douleur)?',
  ],
  symptoms: ['(associated |other |most bothersome )?symptoms?', '(symptomes?|signes)( associes)?'],
  premonitorySymptoms: [
    'prodromes?|aura|premonitory symptoms|warning signs',
    'signes (annonciateurs|avant coureurs)',
  ],
  medication: [
    '(acute |rescue |other )?(medications?|medicines?|meds?|drugs?|treatments?)( taken| used| name)?( doses?| dosage)?',
    '(autres? |nom |prise )?(medicaments?|medocs?|traitements?)( pris| utilises?)?( doses?| dosage)?',
  ],
  ratedMedication: ['(helpful|somewhat helpful|unhelpful|unsure) medication'],
  dose: ['doses?|dosage|posologie'],
  intakeTime: ['time taken|(medication|meds?|dose|intake) time', 'heure (prise|medicament)'],
  startOffset: ['start utc offset'],
  endOffset: ['end utc offset'],
  notes: ['notes?|comments?|remarks?|description', 'remarques?|commentaires?|observations?'],
});

/** Returns the words of `header`, without units in brackets and filler words. */
export function toHeaderWords(header: string): string {
  const words = normalizeText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[([].*?[)\]]|[^a-z]/g, ' ')
    .replace(FILLER_WORDS, '');
  return normalizeText(words);
}

/** Returns the field that a French or English `header` names, or null. */
export function matchHeader(header: string): ColumnField | null {
  const words = toHeaderWords(header);
  const term = normalizeText(words.replace(ATTACK_WORDS, ''));
  // "Migraine?" holds Yes or No, whereas "Migraine #" numbers the rows.
  return words !== '' && term === '' && !header.includes('#')
    ? 'headacheType'
    : matchHeaderTerm(term);
}
