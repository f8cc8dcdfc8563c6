import { first } from './taps';

export const journal = {
  always: {
    entry: ['/journal/2027-04-05/evening'],
    history: ['/history', first('By dates', 'checkbox'), first('By label', 'checkbox')],
    prompts: ['/settings/prompts'],
    prompt: [first('Add prompt')],
    pastDay: ['/history/2027-04-05'],
    freeWrite: ['/free-write']
  },
  crowded: {}
};
