// Opens every screen and sheet, empty and crowded, at the edges of size, theme and text.
// SHOTS=folder also saves a picture of each. All names and text are made up.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '../support/browserUser';
import { ALWAYS, CROWDED_ONLY, LASTING, visit } from './screens';
import { crowd } from './screens/crowd';

/** Runs in the page. */
function findLayoutFaults() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], svg');
  const scrollsSideways = (element) =>
    !!element &&
    (getComputedStyle(element).overflow === 'auto hidden' ||
      scrollsSideways(element.parentElement));
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const controls = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]'
    )
  ].filter(isShown);
  const texts = [...document.querySelectorAll('[dir=auto]')]
    .filter(isShown)
    .filter(({ textContent }) => textContent.trim());
  const small = controls.filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44);
  const outside = [...controls, ...texts].filter((each) => {
    const { left, right } = each.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(each);
  });
  const cut = texts.filter(
    (each) =>
      each.scrollWidth > each.clientWidth + 1 &&
      each.clientWidth &&
      getComputedStyle(each).textOverflow !== 'ellipsis'
  );
  return Object.entries({ small, outside, cut }).flatMap(([fault, elements]) =>
    elements.map((each) => `${fault}: ${nameOf(each)}`)
  );
}

/** axe reads only the words in view, so a row cut by the edge of its list seems to be misnamed. */
function isCutOff(page, id, { target }) {
  const observe = (element) =>
    new Promise((resolve) =>
      new IntersectionObserver(([{ intersectionRatio }]) => resolve(intersectionRatio < 1)).observe(
        element
      )
    );
  return id === 'label-content-name-mismatch' && page.locator(target[0]).evaluate(observe);
}

async function inspect(page, name) {
  await page.waitForTimeout(400);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...document.getAnimations().map(({ finished }) => finished)
    ])
  );
  if (process.env.SHOTS)
    await page.screenshot({
      path: `${process.env.SHOTS}/${test.info().titlePath.slice(1).join(' ')}/${name}.png`
    });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const faults = await page.evaluate(findLayoutFaults);
  for (const { id, nodes } of grave)
    for (const node of nodes)
      if (!(await isCutOff(page, id, node))) faults.push(`${id}: ${node.html.slice(0, 120)}`);
  expect.soft([...new Set(faults)], name).toEqual([]);
}

for (const [width, colorScheme, textSize, content] of [
  [320, 'light', 200, 'crowded'],
  [430, 'dark', 100, 'crowded'],
  [320, 'light', 100, 'crowded'],
  [320, 'dark', 100, 'empty'],
  [430, 'light', 200, 'empty']
]) {
  test.describe(`${width} ${colorScheme} ${textSize}`, () => {
    test.use({
      platform: 'android',
      colorScheme,
      viewport: { width, height: width === 320 ? 640 : 932 }
    });
    test(content, async ({ user, page }) => {
      test.slow();
      const session = await page.context().newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
      await user.setClock('2027-04-06T09:00');
      if (content === 'crowded') await crowd(user);
      const screens = { ...ALWAYS, ...(content === 'crowded' && { ...CROWDED_ONLY, ...LASTING }) };
      for (const [name, route] of Object.entries(screens)) {
        await visit(user, route);
        await inspect(page, name);
      }
    });
  });
}
