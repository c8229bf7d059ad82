import { createDefaultReportOptions, type ReportOptions } from '../src/domain/report/options';
import { computeReportData } from '../src/domain/report/reportData';
import { createReport } from '../src/services/report/createReport';
import { buildJournal, type JournalOverrides } from './builders';
import { createTestDependencies, TEST_NOW } from './createTestDependencies';

/** The default period is 2 April to 30 June 2026. */
export function buildReportOptions(overrides: Partial<ReportOptions> = {}) {
  return { ...createDefaultReportOptions('en'), ...overrides };
}

export function buildReportData(journal: JournalOverrides, overrides?: Partial<ReportOptions>) {
  const options = buildReportOptions(overrides);
  const { periodDayCount } = options;
  return computeReportData({ ...buildJournal(journal), now: TEST_NOW, periodDayCount }, options);
}

export async function createReportHtml(
  journal: JournalOverrides,
  options?: Partial<ReportOptions>,
) {
  const dependencies = await createTestDependencies(journal);
  return (await createReport(dependencies, buildReportOptions(options))).html;
}

/** Returns the text that a reader sees, with each run of whitespace as one space. */
export function extractVisibleText(html: string) {
  return html
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/(\s|&nbsp;)+/g, ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&#39;', "'")
    .replaceAll('&amp;', '&')
    .trim();
}

/** Returns the cells of the first table row that starts with `label`. */
export function findTableRow(html: string, label: string) {
  return [...html.matchAll(/<tr>(.*?)<\/tr>/gs)]
    .map(([, row]) => row.split('</td>').slice(0, -1).map(extractVisibleText))
    .find(([firstCell]) => firstCell?.startsWith(label));
}
