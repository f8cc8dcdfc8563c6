import { first, radio } from './taps';

export const planner = {
  always: {
    today: ['/'],
    task: [first('Add task'), radio('Weeks')],
    label: [first('Close'), first('Discard'), first(/day label/i)],
    dayType: [first('Close'), first('Day type')],
    jump: [first('Close'), first('Jump to a day')],
    habits: ['/settings/habits'],
    habit: [first('Add habit')],
    dayTypes: ['/settings/day-types'],
    exception: [first('Add exception')]
  },
  crowded: {}
};
