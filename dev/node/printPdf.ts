import type { Browser } from 'playwright-core';

/** Prints `html` with the paper size and margins of its own `@page` rule, as Android does. */
export async function printPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return new Uint8Array(pdf);
}
