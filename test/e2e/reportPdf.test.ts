import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { extractText, getDocumentProxy } from 'unpdf';
import { launchChromium } from '../../dev/node/launchChromium';
import { printPdf } from '../../dev/node/printPdf';
import { createReport } from '../../src/services/report/createReport';
import { createTestDependencies } from '../createTestDependencies';
import { buildReportOptions } from '../reportHelpers';
import {
  addPreventives,
  addRareOveruseGroups,
  buildPatientJournal,
  replaceHabits,
  REPORT_NOW,
} from '../reportJournals';

let browser;

/** Prints the report with Chromium, and returns the text of each page and the page size in points. */
async function printAndReadReport(journal, options = {}, regionCode = 'FR') {
  const dependencies = await createTestDependencies({ ...journal, now: REPORT_NOW });
  dependencies.device.locale.regionCode = regionCode;
  const { html } = await createReport(dependencies, buildReportOptions(options));
  const pdf = await getDocumentProxy(await printPdf(browser, html));
  const { text } = await extractText(pdf);
  const { view } = await pdf.getPage(1);
  return {
    pages: text.map((page) => page.replace(/\s+/g, ' ')),
    pageSize: view.slice(2).map(Math.round),
  };
}

describe('report PDF', () => {
  before(async () => {
    browser = await launchChromium();
  });

  after(() => browser.close());

  describe('an episodic patient', () => {
    let pages;

    before(async () => {
      const journal = buildPatientJournal('episodic');
      journal.habits[0].name = '<b>wine</b> & "co"';
      ({ pages } = await printAndReadReport(journal, { includesAppendix: true }));
    });

    it('has the summary on page one', () => {
      assert.match(
        pages[0],
        /90 of 90 days tracked.*Migraine days.*By calendar month.*Headache calendar.*Preventive treatment.*Adherence/,
      );
    });

    it('has the details from page two on', () => {
      assert.match(
        pages.slice(1).join(' '),
        /Acute medication.*Triptan efficacy.*Attack characteristics.*Pain location.*Trigger evidence.*Correlations.*Method.*Appendix/,
      );
    });

    it('has the disclaimer on the first and last pages', () => {
      assert.match(pages[0], /does not replace a physician/);
      assert.match(pages.at(-1), /does not replace a physician/);
    });

    it('prints a habit name as typed', () => {
      assert.match(pages.join(' '), /<b>wine<\/b> & "co"/);
    });
  });

  for (const [regionCode, expectedPageSize] of [
    ['FR', [595, 842]],
    ['CA', [612, 792]],
  ] as const) {
    describe(`a chronic patient over 180 days, in French, in region ${regionCode}`, () => {
      const journal = addPreventives(addRareOveruseGroups(buildPatientJournal('chronic')), 2);
      const options = { periodDayCount: 180, language: 'fr', patientName: 'Test Patient' };
      let report;

      before(async () => {
        report = await printAndReadReport(replaceHabits(journal, 20), options, regionCode);
      });

      it('uses the paper size of the region', () => {
        assert.deepEqual(report.pageSize, expectedPageSize);
      });

      it('fits seven months and four preventives on page one', () => {
        assert.match(
          report.pages[0],
          /Déc\. 2025.*Juin 2026.*Propranolol.*Avant et sous traitement/,
        );
      });

      it('has at most four pages with 20 long habit names', () => {
        assert.ok(report.pages.length <= 4, `got ${report.pages.length} pages`);
      });

      it('has at most four pages with 80 long habit names', async () => {
        const { pages } = await printAndReadReport(replaceHabits(journal, 80), options, regionCode);

        assert.ok(pages.length <= 4, `got ${pages.length} pages`);
      });
    });
  }
});
