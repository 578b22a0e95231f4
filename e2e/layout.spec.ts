import { es } from '../src/i18n/es';
import { GRANTED_PERMISSIONS, listScreenPaths } from '../test/support/screenPaths';
import { expect, test } from './Phone';

test.use({ locale: 'es-ES', viewport: { width: 320, height: 640 } });

test('at 320 px in Spanish, no text or control extends past the window', async ({ phone, page }) => {
  test.slow();
  await phone.start(GRANTED_PERMISSIONS);

  for (const { tab, buttons, expectedTitle } of listScreenPaths({ strings: es })) {
    await phone.restart();
    await phone.open(tab, ...buttons);
    await expect(page.getByText(es.reading).filter({ visible: true })).toHaveCount(0);
    const overflowingTexts = await page
      .locator('main :is([dir=auto], [role=button], [role=radio]):visible')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.getBoundingClientRect().right > window.innerWidth)
          .map((element) => element.textContent),
      );
    expect.soft(overflowingTexts, expectedTitle).toEqual([]);
  }
});
