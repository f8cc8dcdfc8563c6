// Drives the browser build as a user would, with the same methods as the jest twin.
import { readFile } from 'node:fs/promises';

import { expect, type Page, test as base } from '@playwright/test';

function createUser(page: Page) {
  let lastSpot = { x: -100, y: -100 };
  const byRole = (role, name, group?: string) =>
    (group ? page.getByRole('radiogroup', { name: group, exact: true }) : page).getByRole(role, {
      name,
      exact: true
    });
  const field = (name: string) => byRole('textbox', name);
  const shown = (text) =>
    page.locator('body').getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)'));

  async function setVisibility(state: string) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  async function press(control) {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    // A person looks before tapping something new on the same spot; sooner is a double tap.
    if (Math.hypot(spot.x - lastSpot.x, spot.y - lastSpot.y) < 44) await page.waitForTimeout(420);
    lastSpot = spot;
    await control.click();
  }

  return {
    page,
    wait: (ms: number) => page.clock.fastForward(ms),
    eventually: (check) => expect(check).toPass({ timeout: 10_000 }),
    phone: (method: string, ...args) =>
      page.evaluate(([name, values]) => window.phone[name](...values), [method, args]),
    async setClock(localTime: string) {
      await page.clock.setSystemTime(await page.evaluate((time) => +new Date(time), localTime));
    },
    async launch(path = '/') {
      // Nobody reloads within milliseconds of a tap.
      if (page.url() !== 'about:blank') await page.waitForTimeout(250);
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
    },
    async reinstall() {
      const { origin } = new URL(page.url());
      await page.goto('about:blank');
      const session = await page.context().newCDPSession(page);
      await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    },
    async exportBackup() {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        press(byRole('button', 'Export backup'))
      ]);
      await expect(shown('Your backup was made')).toBeVisible();
      return readFile(await download.path(), 'utf8');
    },
    async importBackup(text: string) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(byRole('button', 'Import backup'))
      ]);
      await chooser.setFiles({
        name: 'renamed (1).txt',
        mimeType: 'text/plain',
        buffer: Buffer.from(text)
      });
    },
    seesLocked: () => expect(page.locator('textarea:visible:not([readonly])')).toHaveCount(0),
    background: () => setVisibility('hidden'),
    foreground: () => setVisibility('visible'),
    press,
    tap: (name, role = 'button', group?: string) => press(byRole(role, name, group)),
    type: (name: string, text: string) => field(name).fill(text),
    pressReturn: (name: string) => field(name).press('Enter'),
    pick: (name: string, value: string) => page.locator(`input[aria-label="${name}"]`).fill(value),
    sees: (text) => expect(shown(text).first()).toBeVisible(),
    seesNo: (text) => expect(shown(text)).toHaveCount(0),
    counts: (role, name, count: number) => expect(byRole(role, name)).toHaveCount(count),
    seesChecked: (name, checked = true, role = 'checkbox') =>
      expect(byRole(role, name)).toBeChecked({ checked }),
    seesDisabled: (name: string, isDisabled = true) =>
      expect(byRole('button', name)).toBeEnabled({ enabled: !isDisabled }),
    seesValue: (name: string, text: string) => expect(field(name)).toHaveValue(text)
  };
}

/** Every test also fails if the page throws, or asks anything of another host. */
export const test = base.extend({
  /** `ios` or `android` opens the app on the simulated phone. */
  platform: [null, { option: true }],
  async user({ page, context, baseURL, hasTouch, platform }, provide) {
    // The test clock replaces the times of events, by which gestures measure a finger's speed.
    if (hasTouch)
      await context.addInitScript(() => {
        const real = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
        Object.defineProperty(PointerEvent.prototype, 'timeStamp', real);
      });
    if (platform)
      await page.addInitScript(
        (name) => location.host && sessionStorage.setItem('simulatedPhone', name),
        platform
      );
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.replace(/^blob:/, '').startsWith(baseURL) && !url.startsWith('data:'))
        faults.push(`Requested ${url}`);
    });
    await page.clock.install({ time: new Date('2027-03-10T09:00+01:00') });
    await provide(createUser(page));
    expect(faults).toEqual([]);
  }
});
