import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { after, before, type TestContext } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { launchChromium } from '../../dev/node/launchChromium';

/** The first request builds the bundle. */
const STARTUP_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

async function waitForServer(origin: string) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${origin}/status`).catch(() => null))?.ok) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${origin} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await delay(250);
  }
}

/** Runs `npm run dev` and Chromium for the calling test file, and returns a function that opens a page. */
export function setUpPreview() {
  let origin: string;
  let serverPid: number;
  let browser: Browser;

  before(async () => {
    browser = await launchChromium();
    const port = await findFreePort();
    origin = `http://localhost:${port}`;
    serverPid = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
      detached: true,
      stdio: 'ignore',
      env: {
        ...process.env,
        BROWSER: 'none',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    }).pid;
    await waitForServer(origin);
  });

  after(async () => {
    await browser.close();
    process.kill(-serverPid);
  });

  /** Each page has its own storage, like a fresh install. */
  return async function openPage(
    testContext: TestContext,
    query = '',
    options: BrowserContextOptions = {},
  ) {
    const context = await browser.newContext({
      viewport: { width: 360, height: 640 },
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      ...options,
    });
    testContext.after(() => context.close());
    const page = await context.newPage();
    page.setDefaultTimeout(60_000);
    await page.goto(`${origin}/${query}`, { timeout: STARTUP_TIMEOUT_MS });
    return page;
  };
}

export function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(page, 'button', name);
  }
}
