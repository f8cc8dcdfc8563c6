import { z } from 'zod';

import { MAX_HABITS, MAX_INTERVAL } from '@/lib/limits';

import { added, clockTime, id, instant, isoDate, shortText, wholeNumber } from './fields';
import { byId, type TableRules } from './tableRules';

export const tagSchema = z.enum(['work', 'hybrid', 'home']);
export const dayKindSchema = z.enum([...tagSchema.options, 'off']);
const unitSchema = z.enum(['day', 'week', 'month']);

const weekdaysSchema = z.array(wholeNumber('A weekday', 0, 6));
const detailSchema = z.enum(['title', 'tag', 'time']);

export const END_BEFORE_START = 'The end can’t be before the start.';

export const habitSchema = z.object({
  id,
  name: shortText('name', 40),
  order: wholeNumber('The order', 0, MAX_HABITS - 1),
  archived: z.boolean(),
  createdAt: instant
});

const habitCheckSchema = z.object({ habitId: id, date: isoDate, done: z.boolean() });

export const taskSchema = z.object({
  id,
  title: shortText('title', 120),
  date: isoDate,
  tag: tagSchema.nullable(),
  done: z.boolean(),
  seriesId: id.nullable(),
  reviewId: id.nullable(),
  time: added(clockTime),
  /** Lower comes first among the day's tasks without a time. */
  order: z.number().default(0),
  /** The date in its series that this row stands for, wherever it has been moved. */
  occurrenceDate: added(isoDate),
  /** What was changed for this occurrence alone, and so no longer follows the series. */
  ownDetails: z.array(detailSchema).default([])
});

/** A series has one row until a "this and future" edit splits it. Each row is then a part. */
export const taskSeriesSchema = z
  .object({
    id,
    title: taskSchema.shape.title,
    tag: tagSchema.nullable(),
    startDate: isoDate,
    unit: unitSchema,
    interval: wholeNumber('The interval', 1, MAX_INTERVAL),
    endDate: isoDate.nullable(),
    exceptions: z.array(isoDate),
    time: taskSchema.shape.time,
    order: taskSchema.shape.order,
    weekdays: weekdaysSchema.default([]),
    /** The first part's id, which is the id of the whole series. Null in the first part. */
    partOf: added(id),
    /** Where the rhythm is counted from, when that is not startDate. */
    anchorDate: added(isoDate),
    /** The day of the month, when the rhythm is counted from a month too short for it. */
    anchorDay: added(wholeNumber('The day', 1, 31)),
    /** No occurrence before this date is offered as unfinished. */
    missedFrom: added(isoDate)
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: END_BEFORE_START
  });

/** What the task editor fills in. A null unit means that the task does not repeat. */
export const taskFormSchema = taskSchema.pick({ title: true, date: true, tag: true }).extend({
  time: clockTime.nullable(),
  unit: unitSchema.nullable(),
  interval: taskSeriesSchema.shape.interval,
  weekdays: weekdaysSchema,
  endDate: taskSeriesSchema.shape.endDate
});

const dayTypeSchema = z.object({
  weekdayDefaults: z.record(z.enum(['0', '1', '2', '3', '4', '5', '6']), dayKindSchema)
});

export const dayOverrideSchema = z.object({ date: isoDate, type: dayKindSchema });

export const dayLabelSchema = z.object({ date: isoDate, text: shortText('label', 40) });

export const habitTables = {
  habits: { schema: habitSchema, unique: [byId] },
  habitChecks: {
    schema: habitCheckSchema,
    unique: [['habitId', 'date']],
    references: { habitId: 'habits' }
  }
} satisfies Record<string, TableRules>;

export const plannerTables = {
  taskSeries: { schema: taskSeriesSchema, unique: [byId] },
  tasks: {
    schema: taskSchema,
    unique: [byId, ['seriesId', 'occurrenceDate']],
    references: { seriesId: 'taskSeries', reviewId: 'reviews' }
  },
  dayTypes: { schema: dayTypeSchema, unique: [], singleRow: true },
  dayOverrides: { schema: dayOverrideSchema, unique: [['date']] },
  dayLabels: { schema: dayLabelSchema, unique: [['date']] }
} satisfies Record<string, TableRules>;

export type Tag = z.infer<typeof tagSchema>;
export type DayKind = z.infer<typeof dayKindSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type TaskDetail = z.infer<typeof detailSchema>;
export type Habit = z.infer<typeof habitSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskSeries = z.infer<typeof taskSeriesSchema>;
export type TaskForm = z.infer<typeof taskFormSchema>;
export type DayType = z.infer<typeof dayTypeSchema>;
export type Weekday = keyof DayType['weekdayDefaults'];
export type DayOverride = z.infer<typeof dayOverrideSchema>;
export type DayLabel = z.infer<typeof dayLabelSchema>;
export type DayPattern = DayType & { overrides: DayOverride[] };
export type SeriesScope = 'this' | 'future';
