import axe from 'axe-core';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { getTranslator } from '../../src/i18n';
import { listScreenPaths } from '../screenPaths';
import { pressButtons, pressControl, setUpPreview } from './preview';

const CONTROL_SELECTOR =
  'button, input, select, [role=checkbox], [role=radio], [role=switch], [role=tab]';

const openPage = setUpPreview();

async function listSeriousViolations(page: Page) {
  await page.addScriptTag({ content: axe.source });
  const { violations }: axe.AxeResults = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel }) => `under 44 pt: ${ariaLabel}`),
    );
}

async function assertAccessible(page: Page, heading: string) {
  await page.getByRole('heading', { name: heading, exact: true }).first().waitFor();
  await page
    .getByText(/^(Loading|Chargement)…$/)
    .first()
    .waitFor({ state: 'hidden' });
  assert.deepEqual(
    [...(await listSeriousViolations(page)), ...(await listSmallControls(page))],
    [],
  );
}

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['fr', 'dark'],
] as const) {
  describe(`accessibility in ${language}, ${colorScheme}`, () => {
    const t = getTranslator(language);
    const pageOptions = { locale: language, colorScheme };

    it('holds on every screen', async (testContext) => {
      const page = await openPage(testContext, '?scenario=demo', pageOptions);
      const backButton = page.getByRole('button', { name: t('common.back'), exact: true });

      for (const [routeName, { steps, heading }] of Object.entries(listScreenPaths(t))) {
        await testContext.test(routeName, async () => {
          while (await backButton.isVisible()) {
            await backButton.click();
          }
          await pressControl(page, 'tab', t('common.tabs.Home'));
          for (const [role, name] of steps) {
            await pressControl(page, role, name);
          }

          await assertAccessible(page, heading);
        });
      }
    });

    it('holds on every step of onboarding', async (testContext) => {
      const page = await openPage(testContext, '', pageOptions);
      const buttonKeys = [
        'onboarding.welcome.accept',
        'common.continue',
        'common.continue',
        'onboarding.skip',
        'onboarding.skip',
      ] as const;

      await assertAccessible(page, t('common.appName'));
      for (const [index, buttonKey] of buttonKeys.entries()) {
        await pressButtons(page, t(buttonKey));
        await assertAccessible(
          page,
          t('onboarding.progress', { stepNumber: index + 1, stepCount: 5 }),
        );
      }
    });

    it('holds during an attack', async (testContext) => {
      const page = await openPage(testContext, '?scenario=demo', pageOptions);

      await pressButtons(
        page,
        t('attack.start.action'),
        t('attack.intakes.log', { name: 'Sumatriptan' }),
      );

      await assertAccessible(page, t('common.appName'));
    });

    it('holds with every card of the attack form expanded', async (testContext) => {
      const page = await openPage(testContext, '?scenario=empty', pageOptions);
      await pressButtons(page, new RegExp(`^${t('attack.none')}`));

      for (const cardName of ['locations', 'intakes', 'symptoms'] as const) {
        await pressButtons(page, new RegExp(`^${t(`attack.${cardName}.title`)},`));
      }

      await assertAccessible(page, t('attack.pastTitle'));
    });

    it('holds in a dialog', async (testContext) => {
      const page = await openPage(testContext, '?scenario=demo', pageOptions);
      await pressControl(page, 'tab', t('common.tabs.History'));

      await pressButtons(page, t('history.filters.title'));

      await assertAccessible(page, t('history.filters.title'));
    });

    it('holds on the lock screen', async (testContext) => {
      const page = await openPage(testContext, '?scenario=empty', pageOptions);
      for (const [role, name] of listScreenPaths(t).Security.steps) {
        await pressControl(page, role, name);
      }

      await page.getByRole('switch').click();
      await pressButtons(page, t('security.lock.lockNow'));

      await assertAccessible(page, t('common.appName'));
    });
  });
}
