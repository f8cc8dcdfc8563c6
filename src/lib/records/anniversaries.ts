import { DateTime } from 'luxon';
import { z } from 'zod';

import { MAX_LEAD_DAYS } from '@/lib/limits';

import { id, shortText, wholeNumber } from './fields';

const ANY_LEAP_YEAR = 2000;

export const anniversarySchema = z
  .object({
    id,
    name: shortText('name', 80),
    kind: z.enum(['birthday', 'anniversary', 'other']),
    month: wholeNumber('The month', 1, 12),
    day: wholeNumber('The day', 1, 31),
    year: wholeNumber('The year', 1600, 2999).nullable(),
    leadDays: wholeNumber('The number of days', 0, MAX_LEAD_DAYS),
    notificationIds: z.array(z.string())
  })
  .superRefine(({ month, day, year }, context) => {
    const first = DateTime.utc(year ?? ANY_LEAP_YEAR, month).setLocale('en');
    if (!first.isValid || day <= first.daysInMonth) return;
    const name = month === 2 && year ? `February ${year}` : first.monthLong;
    const message = `${name} has only ${first.daysInMonth} days.`;
    context.addIssue({ code: 'custom', path: ['day'], message });
  });

export type Anniversary = z.infer<typeof anniversarySchema>;
