// Today under a finger: swipes, drags and scrolling, and what fits on a phone. All text is made up.
import { expect } from '@playwright/test';

import { addHabit, addQuickTask, seesTasksOn } from '../journeys/steps/planner';
import { today } from '../journeys/today';
import { test } from '../support/browserUser';
import { BUSY_DAY, listTasks, startWith } from '../support/madeUpDay';

const DROP_MS = 700;
const ROW = 49;

for (const [name, journey] of Object.entries(today)) test(name, ({ user }) => journey(user));

async function slide(page, control, { right = 0, down = 0, isHeld = false, restMs = 150 }) {
  await control.waitFor();
  const box = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, part, timestamp?) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: [
        { x: box.x + box.width / 2 + right * part, y: box.y + box.height / 2 + down * part }
      ]
    });
  const touching = touch('touchStart', 0);
  // On a busy machine, waiting for the touch to be handled would turn a swipe into a hold.
  if (isHeld) {
    await touching;
    // A lifted row grows a little.
    await expect
      .poll(async () => (await control.boundingBox()).width)
      .toBeGreaterThan(box.width + 1);
  }
  const start = Date.now() / 1000;
  const steps = Math.max(8, Math.round(Math.abs(down) / 15));
  for (let step = 1; step <= steps; step++)
    await touch('touchMove', step / steps, start + step / 60);
  await page.waitForTimeout(restMs);
  await touch('touchEnd', 1);
}

async function drag(page, control, down, restMs = 150) {
  await slide(page, control, { down, isHeld: true, restMs });
  // No row can be lifted until this one has landed.
  await page.waitForTimeout(DROP_MS);
}

const task = (page, title) => page.getByRole('checkbox', { name: new RegExp(`^${title}(,|$)`) });

/** By where the rows are drawn, so that one left lying over another is noticed. */
function seesOrder(page, titles) {
  const read = () =>
    page.getByRole('checkbox').evaluateAll((rows) =>
      rows
        .map((row) => ({
          title: row.ariaLabel.split(',')[0],
          ...row.getBoundingClientRect().toJSON()
        }))
        .sort((a, b) => a.top - b.top)
        .map((row, at, all) =>
          at && Math.abs(row.top - all[at - 1].bottom) > 2 ? 'out of line' : row.title
        )
    );
  return expect.poll(async () => (await read()).slice(0, titles.length)).toEqual(titles);
}

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('a held task is dragged into order, but not among those with a time', async ({
    user,
    page
  }) => {
    const [timed, ...others] = listTasks(5);
    await startWith(user, { tasks: [{ ...timed, time: '08:00' }, ...others] });
    await drag(page, task(page, 'Task 2'), 2 * ROW + 10);
    await seesOrder(page, ['Task 1', 'Task 3', 'Task 4', 'Task 2', 'Task 5']);
    await drag(page, task(page, 'Task 5'), -4 * ROW - 20);
    const order = ['Task 1', 'Task 5', 'Task 3', 'Task 4', 'Task 2'];
    await seesOrder(page, order);
    await drag(page, task(page, 'Task 5'), -ROW - 10);
    await seesOrder(page, order);
    await user.launch();
    await seesOrder(page, order);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  });

  test('a finger that isn’t held scrolls, and a drag to the edge scrolls too', async ({
    user,
    page
  }) => {
    await startWith(user, { tasks: listTasks(50) });
    await slide(page, task(page, 'Task 7'), { down: -300, right: -30, restMs: 200 });
    await expect(task(page, 'Task 13')).toBeInViewport();
    await user.counts('button', 'Tomorrow', 0);
    await seesOrder(
      page,
      listTasks(9).map(({ title }) => title)
    );

    const { y } = await task(page, 'Task 9').boundingBox();
    await drag(page, task(page, 'Task 9'), 740 - y, 2000);
    await expect(task(page, 'Task 3')).not.toBeInViewport();
    await expect(task(page, 'Task 9')).toBeInViewport();
  });

  test('a swipe and a tap postpone or delete a task', async ({ user, page }) => {
    await user.launch();
    for (const title of ['Bake', 'Call', 'Dust']) await addQuickTask(user, title);
    await seesOrder(page, ['Bake', 'Call', 'Dust']);
    await slide(page, task(page, 'Dust'), { right: -150 });
    await slide(page, task(page, 'Bake'), { right: -150, down: 12 });
    await page.getByRole('button', { name: 'Tomorrow' }).tap();
    await seesOrder(page, ['Call', 'Dust']);
    await slide(page, task(page, 'Call'), { right: -150 });
    await page.getByRole('button', { name: 'Delete' }).tap();
    await seesOrder(page, ['Dust']);
    await user.tap('Undo');
    await seesOrder(page, ['Call', 'Dust']);
    await task(page, 'Call').tap();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Call');
    await seesTasksOn(user, '2027-03-11', 'Bake', 1);
  });

  test('text in the quick row keeps its day when the strip is swiped', async ({ user, page }) => {
    await user.launch();
    await user.type('New task', 'Buy stamps');
    await slide(page, page.getByRole('radio', { name: /^Sunday/ }), { right: -280 });
    await user.sees('17 March');
    await user.pressReturn('New task');
    await seesTasksOn(user, '2027-03-17', 'Buy stamps', 0);
    await seesTasksOn(user, '2027-03-10', 'Buy stamps', 1);
  });

  test('a double tap among unfinished tasks changes only the first', async ({ user, page }) => {
    await startWith(user, { tasks: listTasks(5, '2027-03-09') });
    await user.tap('Unfinished earlier · 5');
    for (const [control, left] of [
      [page.getByRole('checkbox'), 4],
      [page.getByRole('button', { name: /^Move to today/ }), 3]
    ]) {
      await page.waitForTimeout(1000);
      const { x, y } = await control.first().boundingBox();
      await page.touchscreen.tap(x + 20, y + 20);
      await page.waitForTimeout(250);
      await page.touchscreen.tap(x + 20, y + 20);
      await page.waitForTimeout(500);
      await user.sees(`Unfinished earlier · ${left}`);
    }
  });

  test('habits are dragged into order, or moved from their handles', async ({ user, page }) => {
    await user.launch('/settings/habits');
    for (const name of ['Walk', 'Read', 'Swim']) await addHabit(user, name);
    await user.counts('button', 'Save', 0);
    await user.sees('3 of 5');
    await drag(page, page.getByRole('button', { name: 'Walk', exact: true }), 2 * ROW + 10);
    await expect(page.getByRole('button', { name: /^Reorder/ }).last()).toHaveAccessibleName(
      /Walk/
    );
    await user.tap('Reorder Swim');
    await user.tap('Move up');
    await user.launch();
    await expect(page.getByRole('checkbox')).toHaveText(['Swim', 'Read', 'Walk']);
  });
});

test('a busy day shows five rows inside a phone’s safe areas', async ({ user, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await startWith(user, BUSY_DAY);
  await expect(task(page, 'Task 5')).toBeInViewport({ ratio: 1 });
  const { height } = await page.getByText('Physiotherapy').boundingBox();
  expect(height).toBe((await page.getByText('Walk').boundingBox()).height);
  await user.tap(/^\+\d more/);
  await user.counts('button', /^(Half-term|Sam away|Non-uniform day|Mum|Grandad)/, 5);
});

test('with 2,000 tasks moved to today, only those near the screen are mounted', async ({
  user,
  page
}) => {
  const countRows = () => page.locator('[role=checkbox]').count();
  await startWith(user, { tasks: listTasks(2000, '2027-03-01') });
  await user.tap('Unfinished earlier · 2000');
  await page.getByRole('checkbox').first().waitFor();
  expect(await countRows()).toBeLessThan(120);
  await user.tap('Move all to today');
  await user.seesNo('Unfinished earlier');
  await page.getByRole('checkbox').first().hover();
  for (let turn = 0; turn < 5; turn++) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(400);
    expect(await countRows()).toBeLessThan(120);
  }
});
