import { first } from './taps';

export const calendar = {
  always: {
    calendar: ['/calendar/2027-04'],
    event: [first('Add event'), first('All day', 'switch')],
    question: [first('Close')],
    people: ['/settings/people'],
    person: [first('Add person')],
    calendars: ['/settings/calendars']
  },
  crowded: {
    repeating: ['/calendar/2027-04', first(/^Lesson/)],
    editEvent: [first('Close'), first(/^Festival/)]
  }
};
