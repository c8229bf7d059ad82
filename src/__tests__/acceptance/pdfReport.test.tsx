import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test/createTestDependencies';
import {
  enterText,
  openMenuPath,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { extractVisibleText } from '../../../test/reportHelpers';
import { buildPatientJournal, REPORT_NOW } from '../../../test/reportJournals';

async function openReports(journal = {}) {
  const dependencies = await createTestDependencies({ ...journal, now: REPORT_NOW });
  await renderApp(dependencies);
  await openMenuPath('Reports');
  return dependencies;
}

async function openPreview(journal?) {
  const dependencies = await openReports(journal);
  await pressButton('Preview the report');
  return dependencies;
}

describe('check 10: PDF report', () => {
  it('opens the share sheet with a 90-day PDF', async () => {
    const { files } = await openPreview(buildPatientJournal('episodic'));

    await pressButton('Share the PDF');

    expect(files.sharedFiles).toMatchObject([
      { uri: 'memory:///Accalmie-report-2026-06-20-90-days.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('contains KPIs, correlations, the heatmap, adherence and the disclaimer', async () => {
    const { files } = await openPreview(buildPatientJournal('episodic'));

    await pressButton('Share the PDF');

    const text = extractVisibleText(Buffer.from(files.sharedFiles[0].bytes).toString());
    expect(text).toMatch(/\d+ Migraine days \d+ Headache days/);
    expect(text).toMatch(/Correlations .* Sleep duration -?0\.\d\d 90/);
    expect(text).toMatch(/Pain location .* Front view .* Left temple \d+\/\d+/);
    expect(text).toMatch(/Propranolol .* \d+% \d+ of 89 doses/);
    expect(text).toContain('it does not replace a physician');
  });
});

describe('Reports screen', () => {
  it('writes no file before the user shares', async () => {
    const { files } = await openPreview();

    await screen.findByLabelText('Report preview');

    expect(files.temporaryFiles.size).toBe(0);
  });

  it('previews the chosen period, language and name', async () => {
    await openReports();
    await pressControl('radio', '30 days');
    await pressControl('radio', 'Français');
    await enterText('Your name (optional)', 'Test Patient');

    await pressButton('Preview the report');

    expect(await screen.findByLabelText('Report preview')).toHaveTextContent(
      /Test Patient.*Du 22 mai 2026 au 20 juin 2026/,
    );
  });

  it('keeps the options after going back from the preview', async () => {
    await openReports();
    await pressControl('switch', /^Cycle/);
    await pressButton('Preview the report');

    await pressButton('Back');

    expect(screen.getByRole('switch', { name: /^Cycle/ })).not.toBeChecked();
  });

  it('shows the cause of a failed print', async () => {
    const { printer } = await openPreview();
    jest.spyOn(printer, 'printToFile').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Share the PDF');

    expect(await screen.findByText('disk full')).toBeOnTheScreen();
  });

  it('shares on a retry after a failed print', async () => {
    const { printer, files } = await openPreview();
    jest.spyOn(printer, 'printToFile').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Share the PDF');

    await pressButton('Share the PDF');

    expect(files.sharedFiles).toHaveLength(1);
  });

  it('shows the preview on a retry after its renderer failed', async () => {
    await openPreview();
    fireEvent(await screen.findByLabelText('Report preview'), 'error', new Error('process exited'));

    await pressButton('Try again');

    expect(await screen.findByLabelText('Report preview')).toBeOnTheScreen();
  });
});
