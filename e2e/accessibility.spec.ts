import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { GRANTED_PERMISSIONS, listScreenPaths } from '../test/support/screenPaths';
import { expect, test } from './Phone';

async function findSeriousViolations(page: Page) {
  await expect(page.getByText('Reading…').filter({ visible: true })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).include('main').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test('onboarding has no serious accessibility violation', async ({ phone, page }) => {
      await phone.install();
      await expect(phone.button('Skip all')).toBeVisible();
      expect(await findSeriousViolations(page)).toEqual([]);
    });

    for (const { tab, buttons, expectedTitle } of listScreenPaths()) {
      test(`the ${expectedTitle} screen has no serious accessibility violation`, async ({ phone, page }) => {
        await phone.start(GRANTED_PERMISSIONS);
        await phone.open(tab, ...buttons);
        expect(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
