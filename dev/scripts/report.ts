// Usage: npm run -s report -- [--days 90] [--now 2026-06-30T15:00:00+02:00] [--language fr]
//   [--output-file report.pdf] [--region US] [--patient-name NAME]
//   [--appendix] [--notes] [--omit-cycle] [--omit-habits] journal.json
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createReport } from '../../src/services/report/createReport';
import { type Language, LANGUAGES } from '../../src/types/settings';
import { createNodeDependencies } from '../node/createNodeDependencies';
import { launchChromium } from '../node/launchChromium';
import { printPdf } from '../node/printPdf';
import { ANALYSIS_OPTIONS, parseDaysOption, parseNowOption } from './analysisOptions';
import { readJournalFile } from './readJournalFile';
import { runScript } from './runScript';

const OPTIONS = {
  ...ANALYSIS_OPTIONS,
  language: { type: 'string' },
  'output-file': { type: 'string' },
  region: { type: 'string', default: 'FR' },
  'patient-name': { type: 'string', default: '' },
  appendix: { type: 'boolean', default: false },
  notes: { type: 'boolean', default: false },
  'omit-cycle': { type: 'boolean', default: false },
  'omit-habits': { type: 'boolean', default: false },
} as const;

function parseLanguageOption(value: string): Language {
  const language = LANGUAGES.find((candidate) => candidate === value);
  if (language === undefined) {
    throw new RangeError(`--language must be one of ${LANGUAGES.join(', ')}, got ${value}`);
  }
  return language;
}

function parseRegionOption(value: string): string {
  if (!/^[A-Z]{2}$/.test(value)) {
    throw new RangeError(`--region must be an ISO 3166-1 code like FR or US, got ${value}`);
  }
  return value;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new RangeError(`expected 1 journal file, got ${positionals.length}`);
  }
  const journal = await readJournalFile(filePath);
  const dependencies = await createNodeDependencies({ now: parseNowOption(values.now), journal });
  dependencies.device.locale.regionCode = parseRegionOption(values.region);
  const report = await createReport(dependencies, {
    periodDayCount: parseDaysOption(values.days),
    language: parseLanguageOption(values.language ?? journal.settings.language),
    patientName: values['patient-name'],
    includesCycle: !values['omit-cycle'],
    includesHabits: !values['omit-habits'],
    includesAppendix: values.appendix || values.notes,
    includesNotes: values.notes,
  });

  const outputFile = values['output-file'] ?? report.fileName;
  const browser = await launchChromium();
  try {
    await writeFile(outputFile, await printPdf(browser, report.html));
  } finally {
    await browser.close();
  }
  console.log(outputFile);
}

runScript(main);
