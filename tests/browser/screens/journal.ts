import { first } from './taps';

export const journal = {
  always: {
    morning: ['/journal/2027-04-06/morning'],
    evening: ['/journal/2027-04-06/evening'],
    history: ['/history', first('By dates', 'checkbox'), first('By label', 'checkbox')],
    prompts: ['/settings/prompts'],
    prompt: [first('Add prompt')],
    pastDay: ['/history/2027-04-05?q=the'],
    freeWrite: ['/free-write'],
    pausedFreeWrite: [(page) => page.getByRole('textbox').fill('A few words'), first('Pause')]
  },
  crowded: {
    olderEntry: ['/journal/2027-04-05/evening', first(/ of \d+ habits/)],
    search: ['/history?q=the%20walk']
  }
};
