// The Calendar's layout and gestures, on a phone's screen. All names and events are made up.
import { expect } from '@playwright/test';

import { connectFamily } from '../journeys/steps/calendar';
import { test } from '../support/browserUser';

test.use({ platform: 'ios', hasTouch: true, viewport: { width: 390, height: 844 } });

async function openCalendar(user, peopleCount) {
  const session = await user.page.context().newCDPSession(user.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  const family = await connectFamily(user);
  for (let index = 0; index < 14; index++) {
    const date = `2027-03-${10 + Math.floor(index / 2)}`;
    await user.phone('addEvent', family, {
      title: `Lesson ${index}`,
      allDay: false,
      start: `${date}T15:00:00Z`,
      end: `${date}T16:00:00Z`,
      location: 'Village hall'
    });
  }
  await user.launch('/settings/backup');
  const backup = JSON.parse(await user.exportBackup());
  backup.tables.people = Array.from({ length: peopleCount }, (_, index) => ({
    id: `person-${index}`,
    name: `Child ${index}`,
    color: '#005FD1',
    deviceCalendarId: null
  }));
  await user.importBackup(JSON.stringify(backup));
  await user.tap('Replace all data');
  await user.sees('Backup restored');
  await user.launch('/calendar');
  await user.sees('Lesson 0');

  return async function drag(from, by) {
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', from);
    for (let step = 1; step <= 12; step++)
      await touch('touchMove', { x: from.x + (by.x * step) / 12, y: from.y + (by.y * step) / 12 });
    await touch('touchEnd');
  };
}

const getBoxes = (locator) =>
  locator.evaluateAll((elements) => elements.map((each) => each.getBoundingClientRect().toJSON()));

test('a drag folds the month, which leaves ten agenda rows in view', async ({ user, page }) => {
  const drag = await openCalendar(user, 5);
  await drag({ x: 120, y: 480 }, { x: 0, y: -200 });
  await user.counts('radio', /March/, 7);
  await user.seesChecked(/^Wednesday,? 10 March/, true, 'radio');
  const [tabs] = await getBoxes(page.getByRole('tablist'));
  await user.eventually(async () => {
    const rows = await getBoxes(page.getByRole('button', { name: /^Lesson/ }));
    expect(rows.filter(({ bottom }) => bottom <= tabs.top - 4).length).toBeGreaterThanOrEqual(10);
  });

  await drag({ x: 120, y: 215 }, { x: 0, y: 200 });
  await user.counts('radio', /March/, 31);
  await user.counts('button', 'Show one week', 1);
});

test('with 30 people the filter is one line, and reaches the last', async ({ user, page }) => {
  await openCalendar(user, 30);
  const chips = await getBoxes(page.getByRole('checkbox', { name: /^Show / }));
  expect([chips.length, new Set(chips.map(({ top }) => top)).size]).toEqual([31, 1]);
  await user.tap('Show Child 29', 'checkbox');
  await user.sees('Showing only Child 29');
});

test('scrolled past the last event, the agenda stops and offers the next month', async ({
  user,
  page
}) => {
  await openCalendar(user, 5);
  await page.mouse.move(200, 650);
  await page.mouse.wheel(0, 3000);
  await page.waitForTimeout(1000);
  await user.tap('Go on to May');
  await page.waitForTimeout(1000);
  await user.counts('button', 'Go on to June', 1);
});
