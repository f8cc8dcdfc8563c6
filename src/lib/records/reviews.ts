import { z } from 'zod';

import { MAX_SCORE } from '@/lib/limits';

import { added, id, isoDate, longText, shortText, wholeNumber } from './fields';
import { byId, type TableRules } from './tableRules';

const PERIOD_KEYS = {
  month: /^\d{4}-(0[1-9]|1[0-2])$/,
  quarter: /^\d{4}-Q[1-4]$/,
  year: /^\d{4}$/
};

export const WRITING_STEPS = ['wentWell', 'improve'] as const;

export const stepKeySchema = z.enum([...WRITING_STEPS, 'goals', 'wheel', 'habits']);

export const wheelAreaSchema = z.enum([
  'Health',
  'Work',
  'Money',
  'Family',
  'Partner',
  'Friends',
  'Growth',
  'Fun'
]);

export const goalSchema = z.object({
  id,
  reviewId: id,
  title: shortText('title', 120),
  plan: shortText('plan', 2000),
  system: shortText('system', 2000),
  linkedHabitId: id.nullable(),
  status: z.enum(['active', 'achieved', 'dropped']),
  /** The day on which it was achieved or dropped. */
  closedOn: added(isoDate)
});

const habitChoiceSchema = z.object({
  habitId: id,
  choice: z.enum(['keep', 'replace', 'remove', 'new']),
  /** The habit's name when the step was finished. */
  name: z.string().optional()
});

export const reviewSchema = z
  .object({
    id,
    period: z.enum(['month', 'quarter', 'year']),
    periodKey: z.string(),
    status: z.enum(['scheduled', 'in_progress', 'done']),
    steps: z.array(z.object({ key: stepKeySchema, dueDate: isoDate, done: z.boolean() })),
    wentWell: longText,
    improve: longText,
    setAside: z.boolean().default(false),
    habitChoices: z.array(habitChoiceSchema).default([]),
    /** The goals that the goals step listed when it was finished. */
    goalsAsLeft: added(z.array(goalSchema))
  })
  .refine(({ period, periodKey }) => PERIOD_KEYS[period].test(periodKey), {
    path: ['periodKey'],
    message: 'Expected a key such as 2027-04, 2027-Q2 or 2027 that fits the period.'
  });

export const wheelScoreSchema = z.object({
  reviewId: id,
  area: wheelAreaSchema,
  score: wholeNumber('A score', 1, MAX_SCORE)
});

export const reviewTables = {
  reviews: { schema: reviewSchema, unique: [byId, ['periodKey']] },
  goals: {
    schema: goalSchema,
    unique: [byId],
    references: { reviewId: 'reviews', linkedHabitId: 'habits' }
  },
  wheelScores: {
    schema: wheelScoreSchema,
    unique: [['reviewId', 'area']],
    references: { reviewId: 'reviews' }
  }
} satisfies Record<string, TableRules>;

export type Review = z.infer<typeof reviewSchema>;
/** A review without its long texts. */
export type ReviewOutline = Pick<
  Review,
  'id' | 'period' | 'periodKey' | 'status' | 'setAside' | 'steps'
>;
export type Period = Review['period'];
export type ReviewStep = Review['steps'][number];
export type StepKey = z.infer<typeof stepKeySchema>;
export type WritingStepKey = (typeof WRITING_STEPS)[number];
export type HabitChoice = Review['habitChoices'][number]['choice'];
export type Goal = z.infer<typeof goalSchema>;
export type WheelArea = z.infer<typeof wheelAreaSchema>;
export type Wheel = Partial<Record<WheelArea, number>>;
