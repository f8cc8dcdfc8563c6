// Double-taps every control of every screen, 150 to 400 ms apart. SEED changes the gaps.
import { expect } from '@playwright/test';

import { chunk } from '@/utils/lists';

import { test } from '../support/browserUser';
import { createRandom } from '../support/madeUpYears';
import { ALWAYS, CROWDED_ONLY, LASTING, visit } from './screens';
import { crowd } from './screens/crowd';
import { copyStorage, watchTaps } from './screens/tapWatch';

const SCREENS_PER_TEST = 7;

/** Each tap on one of these counts, and changes the same thing as the first. */
function takesRepeatedTaps({ name, role }) {
  return (
    ['checkbox', 'radio', 'switch'].includes(role) ||
    /^(Raise|Lower|New prompt|Try again)/.test(name)
  );
}

/** Answers with the name of the control that the second tap wrongly wrote through, if any. */
async function doubleTap(page, spot, gapMs) {
  await page.mouse.click(spot.x, spot.y);
  await page.waitForTimeout(gapMs);
  const second = await page.evaluate((args) => window.watch.beforeSecond(...args), [spot, gapMs]);
  await page.mouse.click(spot.x, spot.y);
  const hasWritten = await page.evaluate(() => window.watch.afterSecond());
  return hasWritten && !(second.isSame && takesRepeatedTaps(second)) ? String(second.name) : null;
}

async function sweep(page, screen, open, random) {
  const listNames = () => page.evaluate(() => window.watch.listNames());
  await open();
  const names = await listNames();
  expect(names.length).toBeGreaterThan(0);
  const isOnScreen = async () => {
    const shown = await listNames();
    return names.filter((name) => shown.includes(name)).length > names.length / 2;
  };

  for (const [index, name] of names.entries()) {
    const nth = names.slice(0, index).filter((each) => each === name).length;
    const aim = async () =>
      (await isOnScreen()) && page.evaluate((args) => window.watch.aim(...args), [name, nth]);
    const leave = () =>
      page.evaluate(() => window.watch.leave()).then(() => page.waitForTimeout(50));
    const spot = (await aim()) || (await leave().then(aim)) || (await open().then(aim));
    const gapMs = 150 + random(251);
    expect
      .soft(
        spot ? await doubleTap(page, spot, gapMs) : 'out of reach',
        `${screen}: ${name}, ${gapMs} ms`
      )
      .toBeNull();
  }
}

async function sweepAll({ user, page }, screens, fill) {
  test.slow();
  const random = createRandom(Number(process.env.SEED ?? 2027));
  async function copy(isBack) {
    await page.goto('/metadata.json');
    // The closed app takes a moment to let go of its files.
    await user.eventually(() => page.evaluate(copyStorage, isBack));
  }
  await page.addInitScript(watchTaps);
  await fill();
  page.on('filechooser', (chooser) => chooser.setFiles([]));
  await copy(false);
  for (const [screen, route] of screens) {
    async function open() {
      await copy(true);
      await visit(user, route);
      await page.waitForTimeout(300);
      await page.evaluate(() => window.watch.untilDatabaseRests());
    }
    await sweep(page, screen, open, random);
  }
}

test.use({ platform: 'ios' });

for (const screens of chunk(
  Object.entries({ ...ALWAYS, ...CROWDED_ONLY, ...LASTING }),
  SCREENS_PER_TEST
)) {
  test(`a second tap writes nothing: ${screens.map(([name]) => name).join(', ')}`, ({
    user,
    page
  }) =>
    sweepAll({ user, page }, screens, async () => {
      await user.setClock('2027-04-06T09:00');
      await crowd(user);
    }));
}

// With nothing written, the next step's buttons come up on the same spot.
test('a second tap writes nothing in a new user’s first review', ({ user, page }) =>
  sweepAll(
    { user, page },
    ['wentWell', 'improve', 'goals'].map((step) => [step, [`/reviews/2027-03?step=${step}`]]),
    () => user.launch().then(() => user.sees('March review'))
  ));
