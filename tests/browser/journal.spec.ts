// What only a real layout can show. All names and text are made up.
import { expect } from '@playwright/test';

import { addDays, listDates } from '@/utils/dates';

import { remindedLoop } from '../journeys/dailyLoop';
import { writeEntry } from '../journeys/steps/journal';
import { test } from '../support/browserUser';
import { makeUpBackup } from '../support/madeUpYears';

test.describe('on a phone', () => {
  test.use({ platform: 'ios' });
  for (const [name, journey] of Object.entries(remindedLoop))
    test(name, ({ user }) => journey(user));
});

test('Paused, a failed save and Time’s up stay in view in a long free write', async ({
  user,
  page
}) => {
  const lines = 'And another line\n'.repeat(120);
  async function seesFromTheEnd(text) {
    await user.sees(text);
    await page.getByRole('textbox').evaluate((field) => field.scrollIntoView({ block: 'end' }));
    await expect(page.getByText(text)).toBeInViewport();
  }
  await user.launch('/free-write');
  await user.type(/./, lines);
  await user.tap('Pause');
  await seesFromTheEnd(/^Paused/);
  await user.tap('Resume');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('The end');
  await user.seesValue(/./, `${lines}The end`);
  await user.type(/./, lines + 'more '.repeat(20_000));
  await seesFromTheEnd(/over the limit/);
  await user.type(/./, lines);
  await user.wait(1_200_000);
  await seesFromTheEnd(/^Time’s up/);
});

test('the evening’s first prompt is in view after a long morning, on a small phone', async ({
  user,
  page
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await writeEntry(user, '2027-03-10/morning', {
    'How are you arriving this morning?': 'At length. '.repeat(200)
  });
  await user.launch('/journal/2027-03-10/evening');
  await user.sees('This morning');
  await expect(page.getByRole('textbox').first()).toBeInViewport({ ratio: 1 });
});

test('ten years of History scroll to their end with a flat number of rows', async ({
  user,
  page
}) => {
  const backup = makeUpBackup({ today: '2027-03-10', days: 2 });
  const [sample] = backup.tables.journalEntries;
  backup.tables.journalEntries = listDates(addDays('2027-03-10', -3652), 3652).map((date) => ({
    ...sample,
    id: date,
    date,
    answers: [],
    notes: `Written on ${date}`
  }));
  await user.launch('/settings/backup');
  await user.importBackup(JSON.stringify(backup));
  await user.tap('Replace all data');
  await user.sees('Backup restored');

  await user.launch('/history?q=written');
  await user.sees('3652 days');
  const rows = page.getByRole('button', { name: /^\d+ \w+ 20\d\d/ });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    // In mid-fling the list goes by estimated heights, and briefly draws more.
    expect.soft(await rows.count()).toBeLessThan(120);
    await expect(page.getByText('on 2017-03-10')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(50);

  // Also while it is covered, and back on the same row afterwards.
  await page.waitForTimeout(500);
  await user.tap('Settings', 'tab');
  await page.waitForTimeout(500);
  expect(await page.getByText(/on 20\d\d-/).count()).toBeLessThan(50);
  await user.tap('History', 'tab');
  await expect(page.getByText('on 2017-03-10')).toBeInViewport();

  await user.type('Search', 'written 2026');
  await expect(rows.filter({ hasText: '2026-12-31' })).toBeInViewport();
});
