import { z } from 'zod';

import { added, clockTime, instant, isoDate } from './fields';

export const settingsSchema = z.object({
  dictationTipDismissed: z.boolean(),
  reminderTime: clockTime,
  backupLastAt: instant.nullable(),
  firstUsedAt: added(instant),
  reviewsCheckedFor: added(isoDate)
});

export type Settings = z.infer<typeof settingsSchema>;
