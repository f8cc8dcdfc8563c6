import { expect } from '@playwright/test';

import { addQuickTask } from '../journeys/steps/planner';
import { test } from '../support/browserUser';

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 6 });
  await page.mouse.up();
}

/** The page's clock stands still, so that the swipes are 150 ms apart on a machine of any speed. */
async function swipeTwice(page, dayName) {
  const { y } = await page.getByRole('radio', { name: dayName }).boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (let count = 0; count < 2; count++) {
    await drag(page, [340, y + 10], [40, y + 10]);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}

test('two quick swipes on the week strip go two weeks on', async ({ user, page }) => {
  await user.launch();
  await swipeTwice(page, /10 March/);
  await expect(page).toHaveURL(/day\/2027-03-24$/);
  await user.seesChecked(/^Wednesday,? 24 March/, true, 'radio');
});

test('two quick swipes on the grid go two months on, and one more goes back', async ({
  user,
  page
}) => {
  await user.launch('/calendar/2027-03');
  await swipeTwice(page, /17 March/);
  await expect(page).toHaveURL(/calendar\/2027-05$/);
  await user.tap(/^Friday,? 14 May/, 'radio');
  const { y } = await page.getByRole('radio', { name: /14 May/ }).boundingBox();
  await drag(page, [40, y + 10], [340, y + 10]);
  await expect(page).toHaveURL(/calendar\/2027-04$/);
  await user.counts('radio', /^Friday,? 16 April/, 1);
});

test('a sheet drags down to close, and asks first when it was edited', async ({ user, page }) => {
  async function dragSheetDown() {
    const { y } = await page.getByRole('dialog').boundingBox();
    await drag(page, [195, y + 10], [195, y + 200]);
  }
  await user.launch();
  await user.tap('Add task');
  await dragSheetDown();
  await user.counts('button', 'Save', 0);

  await user.tap('Add task');
  await user.type('Title', 'Half typed');
  await dragSheetDown();
  await user.tap('Keep editing');
  await user.seesValue('Title', 'Half typed');
});

test('the Undo bar stays out of the next sheet, and is back afterwards', async ({ user }) => {
  await user.launch();
  await addQuickTask(user, 'Post the letter');
  await user.tap('Edit Post the letter');
  await user.tap('Delete');
  await user.counts('button', 'Undo', 1);
  await user.tap('Add task');
  await user.seesValue('Title', '');
  expect(await user.page.getByRole('button', { name: 'Undo' }).count()).toBe(0);
  await user.tap('Close');
  await user.tap('Undo');
  await user.counts('checkbox', /^Post the letter/, 1);
});
