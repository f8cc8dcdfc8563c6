import { backup } from './backup';
import { calendar } from './calendar';
import { journal } from './journal';
import { planner } from './planner';
import { reviews } from './reviews';

const subjects = [planner, journal, calendar, reviews, backup];

export const ALWAYS = Object.assign(
  { settings: ['/settings'], notFound: ['/nowhere'] },
  ...subjects.map(({ always }) => always)
);

export const CROWDED_ONLY = Object.assign({}, ...subjects.map(({ crowded }) => crowded));
