import { test as base, expect, type Page } from '@playwright/test';
import type { World } from '../dev/world';

/** The app on a simulated phone, as its user handles it. */
export class Phone {
  constructor(readonly page: Page) {}

  async install(world: Partial<World> = {}) {
    await this.page.goto(`/?${new URLSearchParams(world as Record<string, string>)}`);
  }

  /** A fresh install, taken past onboarding. */
  async start(world: Partial<World> = {}) {
    await this.install(world);
    await this.press(/^(Skip|Continue|Omitir|Continuar)/);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async restart() {
    await this.page.reload();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  set(world: Partial<World>) {
    return this.page.evaluate((changes) => globalThis.simulator.world.setState(changes), world);
  }

  output(name: string) {
    return this.page.evaluate((key) => globalThis.simulator.outputs.getState()[key], name);
  }

  /** Lets the phone's sensors run for a while, at once. */
  skip(ms: number) {
    return this.page.evaluate((duration) => globalThis.simulator.skip(duration), ms);
  }

  /** A button by its name, or by the first words of it. */
  button(name: string | RegExp) {
    const pattern = typeof name === 'string' ? new RegExp(`^${name}(?![\\w,])`) : name;
    return this.page.getByRole('button', { name: pattern }).first();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async open(tab: string, ...names: (string | RegExp)[]) {
    await this.page.getByRole('tab', { name: tab }).click();
    await this.press(...names);
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async changeSetting(setting: string, option: string | RegExp) {
    await this.press('Settings', setting);
    await this.choose(option);
    await this.press(/^(Back|Atrás)$/);
  }

  search(query: string) {
    return this.page.getByRole('searchbox').fill(query);
  }

  text(text: string | RegExp) {
    return this.page.locator('main').getByText(text).filter({ visible: true }).first();
  }

  part(id: string | RegExp) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  fact(label: string) {
    return this.part(`fact:${label}`);
  }

  async number(id: string) {
    const text = await this.part(id).innerText();
    return Number(text.replaceAll(',', '').match(/-?\d+(\.\d+)?/)?.[0]);
  }

  /** Presses a share button, and returns what reached the share sheet. */
  async share(button: string): Promise<{ fileName: string; text: string }> {
    await this.press(button);
    await expect(this.page.getByLabel('Simulated share sheet')).toBeVisible();
    const shared = await this.output('shared');
    await this.press(/^Close$/);
    return shared;
  }
}

/** Any error in the console fails the test. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    await run(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
