import { z } from 'zod';

import { FIRST_DATE, LAST_DATE, MAX_LONG_TEXT } from '@/lib/limits';

export const id = z.string().min(1);

export const isoDate = z.iso
  .date('Choose a real date.')
  .refine((date) => date >= FIRST_DATE && date <= LAST_DATE, 'Choose a year from 1600 to 2999.');

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const instant = z.iso.datetime({ offset: true, error: 'Expected an ISO date and time.' });

export const longText = z
  .string()
  .max(MAX_LONG_TEXT, 'This is over the limit of 100,000 characters. Shorten it to save.');

export function shortText(noun: string, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, `Enter a ${noun}.`)
    .max(max, `Keep the ${noun} to ${max} characters or fewer.`);
}

export function wholeNumber(noun: string, min: number, max: number): z.ZodInt {
  const message = `${noun} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** A field beyond the core record: a backup may leave it out. */
export function added<T extends z.ZodType>(field: T): z.ZodDefault<z.ZodNullable<T>> {
  return field.nullable().default(null);
}

export type DateRange = { from: string; to: string };
