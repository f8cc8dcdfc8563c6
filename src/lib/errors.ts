import { ZodError } from 'zod';

/** The app declined on purpose. The message is written for the user. */
export class Refusal extends Error {}

const DAMAGE = /malformed|not a database|corrupt|unsupported file format/i;

const CAUSES: [RegExp, string][] = [
  [
    /disk is full|no space|ENOSPC|out of space|quota/i,
    'The phone’s storage is full. Free some space, then try again.'
  ],
  [DAMAGE, 'The journal’s file is damaged. Close the app and open it again to recover.'],
  [/I\/O error|is locked|is busy/i, 'The phone’s storage didn’t answer. Try again.']
];

export function isRefusal(error: unknown): boolean {
  return error instanceof Refusal || error instanceof ZodError;
}

export function isDamage(error: unknown): boolean {
  return DAMAGE.test(String(error));
}

/** The cause and what to do, in whole sentences. An engine's own text never reaches the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  const known = CAUSES.find(([pattern]) => pattern.test(String(error)));
  return known?.[1] ?? 'Something unexpected went wrong. Try again.';
}

/** A refusal speaks for itself; any other failure is reported as a write that did not happen. */
export function getSaveMessage(error: unknown): string {
  return `${isRefusal(error) ? '' : 'Couldn’t save. '}${getErrorMessage(error)}`;
}
