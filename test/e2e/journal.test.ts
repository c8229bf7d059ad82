import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { pressButtons, pressControl, setUpPreview } from './preview';

const openPage = setUpPreview();

async function listHistoryRows(page: Page) {
  await pressControl(page, 'tab', 'History');
  const rows = page.getByRole('button', { name: /^(Intensity \d+|No intensity), / });
  await rows.first().waitFor();
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

async function chooseFile(page: Page, buttonName: string | RegExp, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}

async function openSetting(page: Page, label: string) {
  await pressControl(page, 'tab', 'More');
  await pressButtons(page, /^Settings,/, new RegExp(`^${label},`));
}

describe('the dev entry', () => {
  it('keeps a new user’s first attack after a restart', async (testContext) => {
    const page = await openPage(testContext);
    await pressButtons(page, 'Accept and continue', 'Continue', 'Continue');
    await pressButtons(page, 'Allow health data', 'Allow location', 'Allow notifications');

    await pressButtons(page, 'Start attack');
    await pressControl(page, 'radio', 'Intensity 7 of 10');
    await pressButtons(page, 'Add a medication');
    await page.getByLabel('Name or brand').fill('zomig');
    await pressButtons(page, /^Zolmitriptan/, 'Add details');
    await page.getByLabel('Notes').fill('Nausée, œil "gauche"');
    await pressButtons(page, 'Save', 'Close');
    await pressControl(page, 'radio', '2 · Good relief');
    await pressButtons(page, 'Save and close');
    await page.getByText('Attack closed').waitFor();
    await page.reload();

    assert.match(
      (await listHistoryRows(page)).join('\n'),
      /^Intensity 7, .*min · Zolmitriptan, Nausée, œil "gauche"$/,
    );
  });

  it('restores its own export after all data is deleted', async (testContext) => {
    const page = await openPage(testContext, '?scenario=demo');
    const [expectedRow] = await listHistoryRows(page);
    await openSetting(page, 'Export');
    const download = page.waitForEvent('download');
    await pressButtons(page, 'Export and share');
    const exportPath = await (await download).path();
    await pressButtons(page, 'Back', /^Delete all data,/, 'Delete all data', 'Delete permanently');

    await pressButtons(page, 'Accept and continue', 'Restore a backup');
    await chooseFile(page, 'Choose a file', exportPath);
    await page.getByText('Attacks', { exact: true }).waitFor();
    await pressButtons(page, 'Restore this file', 'Continue', 'Skip', 'Skip', 'Skip');

    assert.equal((await listHistoryRows(page))[0], expectedRow);
  });

  it('imports a spreadsheet', async (testContext) => {
    const page = await openPage(testContext, '?scenario=empty');
    await openSetting(page, 'Import');

    await chooseFile(page, /^Choose a/, 'test/samples/spreadsheet-en.csv');
    await page.getByRole('radio', { name: /^Yes/ }).click();
    await pressButtons(page, 'Import 3 attacks');

    assert.equal((await listHistoryRows(page)).length, 3);
  });

  it('starts an attack from a watch request of the dev panel', async (testContext) => {
    const page = await openPage(testContext, '?scenario=empty&devtools');

    await pressButtons(page, 'Dev panel', 'watch', 'Dismiss');

    assert.match(await page.getByText(/^Attack in progress/).innerText(), /since \d+:\d\d/);
  });
});
