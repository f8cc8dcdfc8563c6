import { z } from 'zod';

import { added, clockTime, instant, isoDate } from './fields';

export const settingsSchema = z.object({
  dictationTipDismissed: z.boolean(),
  reminderTime: clockTime,
  backupLastAt: instant.nullable(),
  firstUsedAt: added(instant),
  reviewsCheckedFor: added(isoDate),
  journalRemindersOffered: z.boolean().default(false),
  morningReminder: z.boolean().default(false),
  morningTime: clockTime.default('07:30'),
  eveningReminder: z.boolean().default(false),
  eveningTime: clockTime.default('21:00')
});

export type Settings = z.infer<typeof settingsSchema>;
