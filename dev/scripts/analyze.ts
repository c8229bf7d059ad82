// Usage: npm run -s analyze -- [--days 90] [--now 2026-06-30T15:00:00+02:00] a.json [b.json ...]
import { parseArgs } from 'node:util';
import type { Analysis } from '../../src/domain/analysis/analysisTypes';
import { computeAnalysis } from '../../src/domain/analysis/computeAnalysis';
import { ANALYSIS_OPTIONS, parseDaysOption, parseNowOption } from './analysisOptions';
import { readJournalFile } from './readJournalFile';
import { runScript } from './runScript';

/** Replaces each month's sets of dates with their sizes. */
function serializeAnalysis(analysis: Analysis): string {
  const months = analysis.months.map(({ overuse, ...month }) => ({
    ...month,
    triptanDayCount: overuse.datesByGroup.triptan.size,
    mohDayCount: overuse.mohDates.size,
    acuteMedicationDayCount: overuse.acuteMedicationDates.size,
    overuseGroups: overuse.groupsAtThreshold,
  }));
  return JSON.stringify({ ...analysis, months });
}

async function main(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: ANALYSIS_OPTIONS,
    allowPositionals: true,
  });
  const periodDayCount = parseDaysOption(values.days);
  const now = parseNowOption(values.now);
  if (filePaths.length === 0) {
    throw new RangeError('expected at least 1 journal file, got 0');
  }
  for (const filePath of filePaths) {
    const journal = await readJournalFile(filePath);
    console.log(serializeAnalysis(computeAnalysis({ ...journal, now, periodDayCount })));
  }
}

runScript(main);
