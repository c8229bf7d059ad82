import { getTranslator } from '../../i18n';
import { formatEvidenceSentence, getExposureLabel } from '../../i18n/analysisText';
import { en } from '../../i18n/en';
import { createFormatter } from '../../i18n/formatter';
import { fr } from '../../i18n/fr';

describe('formatEvidenceSentence', () => {
  it.each([
    [
      'en',
      'An attack began on 11 of 24 days after a short night (46%), and on 15 of 118 other days (13%).',
    ],
    [
      'fr',
      'Une crise a débuté lors de 11 des 24 jours suivant une nuit courte (46\u00a0%), et de 15 des 118 autres jours (13\u00a0%).',
    ],
  ])('states the counts in %s', (language, expected) => {
    const counts = {
      exposedCaseCount: 11,
      exposedCount: 24,
      unexposedCaseCount: 15,
      unexposedCount: 118,
    };

    const sentence = formatEvidenceSentence(
      getTranslator(language),
      createFormatter(language, true),
      { kind: 'shortSleep', counts },
    );

    expect(sentence).toBe(expected);
  });
});

describe('getExposureLabel', () => {
  it.each([
    [{ kind: 'habitSameDay', habitName: '<b>wine</b> & $&' }, '<b>wine</b> & $&, the same day'],
    [{ kind: 'quarter1' }, 'First quarter of the cycle'],
  ])('labels %j', (exposure, expected) => {
    expect(getExposureLabel(getTranslator('en'), exposure)).toBe(expected);
  });
});

describe('analysis wording', () => {
  it.each([
    ['en', en],
    ['fr', fr],
  ])('never claims causation in %s', (_language, { analyses, evidence, shield }) => {
    expect(JSON.stringify([analyses, evidence, shield])).not.toMatch(/\bcaus|provoqu/i);
  });
});
