import { parseCells } from '../../../../test/importCsv';

describe('intensity', () => {
  it.each([
    ['7', 7],
    ['0', 0],
    ['7.0', 7],
    ['9/10', 9],
    ['7 sur 10', 7],
  ])('reads %s as %d', (text, intensity) => {
    expect(parseCells({ Pain: text })).toMatchObject({ intensity, noteLines: [] });
  });

  it.each([
    ['Pain', '6,5', 7],
    ['Pain', '3/5', 6],
    ['Pain', '8 (awful)', 8],
    ['Severity (1-5)', '4', 8],
  ])('converts %s %s to %d and keeps the original', (header, text, intensity) => {
    expect(parseCells({ [header]: text })).toMatchObject({
      intensity,
      noteLines: [`${header}: ${text}`],
    });
  });

  it.each(['11', '-1', 'severe', '6-7', '6/7', '07-oct', '#VALUE!'])(
    'reports %s instead of guessing',
    (text) => {
      expect(parseCells({ Pain: text })).toMatchObject({
        intensity: null,
        unreadLines: [`Pain: ${text}`],
      });
    },
  );
});

describe('headache type', () => {
  it.each([
    [{}, 'migraine'],
    [{ Type: 'Migraine avec aura' }, 'migraine'],
    [{ Type: 'Tension-type headache, Migraine' }, 'migraine'],
    [{ Type: 'Céphalée de tension' }, 'other'],
    [{ Type: 'Not a migraine' }, 'other'],
    [{ 'Migraine?': 'no' }, 'other'],
    [{ Headache: 'yes', Migraine: 'yes' }, 'migraine'],
  ])('reads %j as %s', (cells, headacheType) => {
    expect(parseCells(cells)).toMatchObject({ headacheType });
  });
});

describe('pain zones', () => {
  it.each([
    ['Right Front Head', ['foreheadRight']],
    ['Left Back of Head (Lower)', ['occiputLeft']],
    ['tempe G + derrière l’œil droit', ['templeLeft', 'eyeRight']],
    ['both temples', ['templeLeft', 'templeRight']],
    ['nuque', ['neckLeft', 'neckRight']],
    ['Front, à gauche', ['foreheadLeft']],
    ['Neck, left temple', ['templeLeft', 'neckLeft', 'neckRight']],
    ['Top of the head', ['vertex']],
  ])('reads %s', (text, locations) => {
    expect(parseCells({ 'Pain location': text })).toMatchObject({ locations, noteLines: [] });
  });

  it.each(['temple', 'left side'])('keeps the incomplete position "%s" in the notes', (text) => {
    expect(parseCells({ Side: text })).toMatchObject({
      locations: [],
      noteLines: [`Side: ${text}`],
    });
  });
});

describe('symptoms', () => {
  it.each([
    [{ Symptoms: 'Sensitivity to light and sound' }, ['per photophobia', 'per phonophobia']],
    [{ Symptômes: 'NAUSÉES; aura visuelle' }, ['per nausea', 'pre auraVisual']],
    [{ Prodromes: 'nausée' }, ['pre nausea']],
    [{ Nausea: 'x', Vomiting: 'no' }, ['per nausea']],
    [{ Symptoms: 'Nausea', Nausea: 'yes' }, ['per nausea']],
    [{ Symptoms: 'no nausea' }, []],
  ])('reads %j', (cells, expectedSymptoms) => {
    const symptoms = parseCells(cells).symptoms.map(({ phase, code }) => `${phase} ${code}`);

    expect(symptoms).toEqual(expectedSymptoms);
  });

  it('keeps a cell with an unknown symptom in the notes', () => {
    expect(parseCells({ Symptoms: 'Nausea, Tinnitus' }).noteLines).toEqual([
      'Symptoms: Nausea, Tinnitus',
    ]);
  });
});

describe('notes', () => {
  it('puts the own notes first, then each value with no field', () => {
    expect(parseCells({ Trigger: 'Wine', Notes: 'Slept it off' }).noteLines).toEqual([
      'Slept it off',
      'Trigger: Wine',
    ]);
  });

  it('punctuates labels in French', () => {
    expect(parseCells({ Déclencheur: 'vin' }, { language: 'fr' }).noteLines).toEqual([
      'Déclencheur\u00a0: vin',
    ]);
  });
});
