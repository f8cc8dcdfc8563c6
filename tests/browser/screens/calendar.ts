import { first } from './taps';

const setWrites = (mode) => (page) => page.evaluate((each) => window.phone.setWrites(each), mode);
const title = (text) => (page) => page.getByRole('textbox', { name: 'Title' }).fill(text);

/** The agenda mounts only the rows in view. */
const inAgenda = (name) => async (page) => {
  const row = page.getByRole('button', { name }).first();
  await page
    .getByRole('radio', { name: /events?$/ })
    .first()
    .waitFor();
  await page.mouse.move(200, page.viewportSize().height - 100);
  for (let turns = 0; turns < 40 && !(await row.count()); turns++) {
    await page.mouse.wheel(0, 150);
    await page.waitForTimeout(100);
  }
  await row.click();
};

export const calendar = {
  always: {
    calendar: ['/calendar/2027-04'],
    foldedCalendar: [first('Show one week')],
    event: [
      first('Show the month'),
      first('Add event'),
      first('All day', 'switch'),
      first(/^Repeat/),
      first('Weekly', 'menuitem'),
      first('Last date, None')
    ],
    question: [first('Close')],
    people: ['/settings/people'],
    person: [first('Add person')],
    calendars: ['/settings/calendars']
  },
  crowded: {
    repeating: ['/calendar', inAgenda(/^Lesson/)],
    editEvent: ['/calendar', inAgenda(/^Festival/)],
    waitingChanges: [
      setWrites('fail'),
      title('Spring festival'),
      first('Save'),
      first(/^See what is waiting/)
    ]
  }
};
