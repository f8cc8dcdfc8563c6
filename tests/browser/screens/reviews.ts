import { first, radio } from './taps';

export const reviews = {
  always: {
    reviews: ['/reviews'],
    goal: [first('Add goal')],
    pastGoals: ['/past-goals'],
    anniversaries: ['/anniversaries'],
    anniversary: [first('Add anniversary')],
    notifications: ['/settings/notifications'],
    wentWell: ['/reviews/2027-Q2'],
    goals: [radio('Goals')],
    wheel: [radio('Wheel of Life')],
    habitReview: [radio('Habit review')]
  },
  crowded: {}
};
