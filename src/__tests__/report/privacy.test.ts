import {
  buildAttack,
  buildIntake,
  buildMedication,
  buildPreventiveSchedule,
} from '../../../test/builders';
import { createReportHtml, extractVisibleText } from '../../../test/reportHelpers';
import { buildPatientJournal } from '../../../test/reportJournals';

const journal = buildPatientJournal('episodic');
const ALL_CONTENT = { includesAppendix: true, includesNotes: true };

describe.each([
  ['includesCycle', 'en', /menstrua|a period|>Period<|follicular|ovulation|luteal|cycle/i],
  ['includesCycle', 'fr', /règles|menstru|folliculaire|ovulation|lutéale|cycle/i],
  ['includesHabits', 'en', /habit|alcool|repas|stressante|chocolat/i],
  ['includesHabits', 'fr', /habitude|alcool|repas|stressante|chocolat/i],
  ['includesNotes', 'en', /Note:|dès le réveil|travail|sieste|trajet/i],
])('%s in %s', (optionName, language, contentPattern) => {
  it('prints the content when true', async () => {
    expect(await createReportHtml(journal, { ...ALL_CONTENT, language })).toMatch(contentPattern);
  });

  it('leaves no trace in the HTML when false', async () => {
    const html = await createReportHtml(journal, { ...ALL_CONTENT, language, [optionName]: false });

    expect(html).not.toMatch(contentPattern);
  });
});

describe('report privacy', () => {
  it('omits the male cycle when includesCycle is false', async () => {
    const settings = { ...journal.settings, cycleMode: 'male', maleCycleStart: '2026-01-01' };

    const html = await createReportHtml({ ...journal, settings }, { includesCycle: false });

    expect(html).not.toMatch(/cycle/i);
  });

  it('omits notes from the appendix by default', async () => {
    const attacks = [buildAttack({ notes: 'Private note' })];

    expect(await createReportHtml({ attacks }, { includesAppendix: true })).not.toContain(
      'Private',
    );
  });

  it('references no external resource', async () => {
    const html = await createReportHtml(journal, ALL_CONTENT);

    expect(html).not.toMatch(/https?:|src=|href=|url\(|@import|<script/);
  });
});

describe('user text', () => {
  it.each(['<b>wine</b> & "co"', '{{count}} $t(common.appName) $&'])(
    'prints the habit name %s as typed',
    async (name) => {
      const habits = journal.habits.map((habit, index) =>
        index === 0 ? { ...habit, name } : habit,
      );

      const html = await createReportHtml({ ...journal, habits });

      expect(extractVisibleText(html)).toContain(`${name}, the day before`);
    },
  );

  it('cannot add an element through a name, a dose or a note', async () => {
    const text = '<img src=x>';
    const html = await createReportHtml(
      {
        attacks: [buildAttack({ id: 'attack', notes: text, triptanEfficacy: 2 })],
        medications: [buildMedication({ id: 'medication', name: text })],
        medicationIntakes: [
          buildIntake({ medicationId: 'medication', attackId: 'attack', dose: text }),
        ],
        preventiveSchedules: [buildPreventiveSchedule({ medicationId: 'medication', dose: text })],
      },
      { ...ALL_CONTENT, patientName: text },
    );

    expect(html).not.toContain('<img');
  });
});
