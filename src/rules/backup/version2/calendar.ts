import type { Upgrades } from './upgrade';

export const calendarUpgrades: Upgrades = {
  // In format 1, a calendar's only person owned it.
  people: (rows, { readTable }) =>
    rows.map((person) => {
      const { deviceCalendarId } = person;
      const sharers = readTable('people').filter(
        (each) => each.deviceCalendarId === deviceCalendarId
      );
      return { ...person, ownsCalendar: !!deviceCalendarId && sharers.length === 1 };
    })
};
