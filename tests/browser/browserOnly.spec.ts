import { expect } from '@playwright/test';

import { addEvent } from '../journeys/steps/calendar';
import { addQuickTask } from '../journeys/steps/planner';
import { test } from '../support/browserUser';

test('a plain browser keeps events locally, and apart from the simulated phone’s', async ({
  user,
  page
}) => {
  await user.launch('/calendar/2027-03');
  await user.sees('needs the phone app');
  await addEvent(user, 'Picnic');
  await user.counts('button', /^Picnic/, 1);
  expect(await page.evaluate(() => typeof window.phone)).toBe('undefined');

  await user.launch('/calendar/2027-03?phone=android');
  await user.sees('Simulated phone');
  await user.sees('Nothing planned');
  await user.phone('addCalendar', { title: 'Family' });
  await user.launch('/settings/calendars');
  await user.tap('Allow calendar access');
  await user.counts('switch', 'Family', 1);
});

test('the demo opens on a made-up family, once', async ({ user }) => {
  for (const address of ['/?phone=demo', '/']) {
    await user.launch(address);
    await user.sees('made-up sample data');
    await user.counts('button', /^Dentist · Mia, Leo/, 1);
    await user.eventually(async () =>
      expect((await user.phone('events')).filter(({ title }) => title === 'Dentist')).toHaveLength(
        1
      )
    );
  }
});

test('a second tab is told so, and the first is left alone', async ({ user, context }) => {
  await user.launch();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
  await addQuickTask(user, 'Still works');
  await user.counts('checkbox', 'Still works', 1);
});

test('closing the tab asks first only while a tick is on its way to disk', async ({
  user,
  page
}) => {
  await user.launch();
  await addQuickTask(user, 'Post the letter');
  const task = page.getByRole('checkbox', { name: 'Post the letter' });
  const wouldAsk = (ticksFirst) =>
    task.evaluate((box, ticks) => {
      if (ticks) box.click();
      const close = () => !dispatchEvent(new Event('beforeunload', { cancelable: true }));
      return scheduler.postTask(close, { priority: 'user-blocking' });
    }, ticksFirst);
  await expect.poll(() => wouldAsk(false)).toBe(false);
  expect(await wouldAsk(true)).toBe(true);
  await expect.poll(() => wouldAsk(false)).toBe(false);
  await page.reload();
  await user.seesChecked('Post the letter');
});

test('Next month stays under the finger, through months of five and six weeks', async ({
  user,
  page
}) => {
  await user.launch('/calendar/2027-04');
  const { x, y } = await page.getByRole('button', { name: 'Next month' }).boundingBox();
  for (const month of ['May', 'June', 'July', 'August', 'September']) {
    await page.mouse.click(x + 22, y + 22);
    await user.counts('heading', month, 1);
  }
});
