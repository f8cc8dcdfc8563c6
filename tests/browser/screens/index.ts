// Every screen and sheet, as an address and the steps that lead on from it.
import { first, inList, phone, radio, type } from './steps';

const CALENDAR = '/calendar';
const REVIEW = '/reviews/2027-Q2';

export const ALWAYS = {
  today: ['/'],
  task: ['/', first('Add task'), type('Title', 'Gym'), radio('Weeks')],
  question: ['/', first('Add task'), type('Title', 'Gym'), first('Close')],
  label: ['/', first(/day label/i), type('Day label', 'Sports day')],
  dayType: ['/', first('Day type')],
  jump: ['/', first('Jump to a day')],
  habits: ['/settings/habits'],
  habit: ['/settings/habits', first('Add habit')],
  dayTypes: ['/settings/day-types'],
  exception: ['/settings/day-types', first('Add exception')],

  morning: ['/journal/2027-04-06/morning'],
  evening: ['/journal/2027-04-06/evening'],
  history: ['/history', first('By dates', 'checkbox'), first('By label', 'checkbox')],
  pastDay: ['/history/2027-04-05?q=the'],
  prompts: ['/settings/prompts'],
  prompt: ['/settings/prompts', first(/\?$/)],

  calendar: [CALENDAR],
  menu: ['/event/new', first(/^Alert/)],
  event: [
    '/event/new',
    type('Title', 'Swim'),
    first('All day', 'switch'),
    first(/^Repeat/),
    first('Weekly', 'menuitem'),
    first('Last date, None')
  ],
  people: ['/settings/people'],
  person: ['/settings/people', first('Add person'), type('Name', 'Leo')],
  calendars: ['/settings/calendars'],

  reviews: ['/reviews'],
  goal: ['/reviews', inList('Add goal')],
  pastGoals: ['/past-goals'],
  wentWell: [`${REVIEW}?step=wentWell`],
  improve: [`${REVIEW}?step=improve`],
  goals: [`${REVIEW}?step=goals`],
  wheel: [`${REVIEW}?step=wheel`],
  habitReview: [`${REVIEW}?step=habits`],

  anniversaries: ['/anniversaries'],
  anniversary: ['/anniversaries', first('Add anniversary'), type('Name', 'Mum')],
  notifications: ['/settings/notifications'],
  backup: ['/settings/backup'],
  settings: ['/settings'],
  notFound: ['/nowhere']
};

export const CROWDED_ONLY = {
  unfinished: ['/', first('Unfinished earlier')],
  editTask: ['/', inList('Edit Bins')],
  olderEntry: ['/journal/2027-04-05/evening', first(/ of \d+ habits/)],
  plannerDay: ['/history/2027-04-05', first(/^Edit$/)],
  search: ['/history?q=the%20walk'],
  summary: ['/reviews/2027-03'],
  repeating: [CALENDAR, inList(/^Lesson/)],
  editEvent: [CALENDAR, inList(/^Festival/)],
  readOnlyEvent: [CALENDAR, inList(/^Term starts/)],
  heldEvents: [CALENDAR, inList('Add to calendar')],
  safetyCopy: ['/settings/backup', first(/^Restore/), (user) => user.sees('Replace all data')]
};

/** Reaching these leaves something behind that would show on the others. */
export const LASTING = {
  waitingChanges: [
    CALENDAR,
    phone('setWrites', 'fail'),
    inList(/^Festival/),
    type('Title', 'Festival of spring'),
    first('Save'),
    first(/^See what is waiting/)
  ],
  foldedCalendar: [CALENDAR, first('Show one week')],
  undo: ['/', inList('Edit Bins'), first('Delete'), first('This occurrence')],
  exported: ['/settings/backup', (user) => user.exportBackup()],
  freeWrite: ['/free-write'],
  pausedFreeWrite: ['/free-write', type(/./, 'A few words'), first('Pause')]
};

export async function visit(user, [address, ...steps]) {
  await user.launch(address);
  for (const step of steps) await step(user);
}
