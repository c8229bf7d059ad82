import { buildAttack, buildHabit, buildIntake, buildMedication } from '../../../test/builders';
import { createReportHtml, extractVisibleText, findTableRow } from '../../../test/reportHelpers';
import { buildPatientJournal, replaceHabits } from '../../../test/reportJournals';
import { listDates } from '../../domain/dates';

/** One 56-day stratum, with an onset on 8 of 10 exposed and 2 of 36 other at-risk days. */
function buildAlcoholJournal() {
  const dates = listDates({ startDate: '2026-05-06', endDate: '2026-06-30' });
  const spacedDates = dates.filter((_date, index) => index % 4 === 0);
  const alcoholDates = spacedDates.slice(0, 10);
  return {
    settings: { journalStartDate: '2026-05-06' },
    habits: [buildHabit({ id: 'alcohol' })],
    habitEntries: dates.map((date) => ({
      habitId: 'alcohol',
      date,
      value: alcoholDates.includes(date),
    })),
    attacks: spacedDates
      .slice(2, 12)
      .map((date) => buildAttack({ startAt: `${date}T20:00:00+02:00` })),
  };
}

describe('triptan efficacy', () => {
  const journal = {
    medications: [buildMedication({ id: 'triptan' })],
    attacks: [
      buildAttack({ id: 'first', triptanEfficacy: 3 }),
      buildAttack({ triptanEfficacy: 0 }),
    ],
    medicationIntakes: [buildIntake({ medicationId: 'triptan', attackId: 'first' })],
  };

  it('totals every rating, attributed or not', async () => {
    const html = await createReportHtml(journal);

    expect(findTableRow(html, 'All triptans').slice(1)).toEqual(['2', '1', '0', '0', '1', '50%']);
  });

  it('has no total when one triptan accounts for every rating', async () => {
    const html = await createReportHtml({ ...journal, attacks: journal.attacks.slice(0, 1) });

    expect(findTableRow(html, 'All triptans')).toBeUndefined();
  });
});

describe('heatmap', () => {
  const journal = { attacks: [buildAttack({ locations: ['foreheadRight'] })] };

  it('shades only the zone of a single attack', async () => {
    const html = await createReportHtml(journal);

    const shadedZones = [...html.matchAll(/data-zone="(\w+)" fill="(?!#FFFFFF)/g)];
    expect(shadedZones.map(([, zoneId]) => zoneId)).toEqual(['foreheadRight']);
  });

  it.each([
    ['en', 'R L Front view L R Back view'],
    ['fr', 'D G Vue de face G D Vue de dos'],
  ])('labels the sides in %s', async (language, expectedText) => {
    const html = await createReportHtml(journal, { language });

    expect(extractVisibleText(html)).toContain(expectedText);
  });
});

describe('trigger evidence', () => {
  it('gives the counts, the risk ratio and its interval', async () => {
    const html = await createReportHtml(buildAlcoholJournal());

    expect(findTableRow(html, 'Alcohol, the same day').slice(1, 5)).toEqual([
      'Supported',
      '8/10 (80%)',
      '2/36 (6%)',
      '14.4 (3.6–57.4)',
    ]);
  });

  it('says how many habits exceed the row limit', async () => {
    const html = await createReportHtml(replaceHabits(buildPatientJournal('chronic'), 30));

    expect(extractVisibleText(html)).toContain('6 weaker factors are not listed.');
  });
});

describe('correlations', () => {
  it('gives r, n and the notable label', async () => {
    const html = await createReportHtml(buildAlcoholJournal());

    expect(findTableRow(html, 'Alcohol Notable')).toEqual(['Alcohol Notable', '0.76', '56']);
  });

  it('warns about a notable r without a supported exposure', async () => {
    const journal = buildAlcoholJournal();
    const html = await createReportHtml({ ...journal, attacks: journal.attacks.slice(0, 3) });

    expect(findTableRow(html, 'Alcohol Notable')[0]).toBe('Alcohol Notable †');
  });

  it('names a factor that has too few days', async () => {
    const journal = buildAlcoholJournal();
    const html = await createReportHtml({
      ...journal,
      habitEntries: journal.habitEntries.slice(0, 29),
    });

    expect(extractVisibleText(html)).toContain('Fewer than 30 days: Alcohol');
  });
});

describe('appendix', () => {
  it('is absent by default', async () => {
    const html = await createReportHtml({ attacks: [buildAttack()] });

    expect(extractVisibleText(html)).not.toContain('Appendix');
  });

  it('gives one row per attack', async () => {
    const attack = buildAttack({
      endAt: '2026-06-10T12:30:00+02:00',
      intensity: 7,
      functionalImpact: 'stopped',
      symptoms: [{ phase: 'pre', code: 'auraVisual' }],
      triptanEfficacy: 0,
    });
    const journal = {
      attacks: [attack],
      medications: [buildMedication({ id: 'triptan' })],
      medicationIntakes: [
        buildIntake({ medicationId: 'triptan', attackId: attack.id, dose: '50 mg' }),
      ],
    };

    const html = await createReportHtml(journal, { includesAppendix: true });

    expect(findTableRow(html, 'Wed 10 Jun').join(' | ')).toBe(
      'Wed 10 Jun, 08:00 | 4 h 30 min | Migraine, aura | 7 | Stopped | Sumatriptan 50 mg | No relief',
    );
  });
});

describe('an empty journal', () => {
  it.each([
    ['Preventive treatment', 'No preventive treatment or injection was recorded in this period.'],
    ['Acute medication', 'No intake was recorded in this period.'],
    ['Triptan efficacy', 'No triptan was rated in this period.'],
    ['Attack characteristics', 'No migraine attack began in this period.'],
    ['Pain location', 'No pain location was recorded in this period.'],
    ['Trigger evidence', 'Not enough data to test any factor.'],
    ['Correlations', 'Not enough data to compute a correlation.'],
    ['Appendix: list of attacks', 'No attack began in this period.'],
  ])('keeps the heading "%s" and says that it has no data', async (heading, message) => {
    const html = await createReportHtml({}, { includesAppendix: true });

    expect(extractVisibleText(html)).toContain(`${heading} ${message}`);
  });
});
