import { ZodError } from 'zod';

/** The app declined on purpose. The message is written for the user. */
export class Refusal extends Error {}

export function isRefusal(error: unknown): boolean {
  return error instanceof Refusal || error instanceof ZodError;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ZodError) return error.issues[0]?.message ?? error.message;
  return error instanceof Error ? error.message : String(error);
}

/** A refusal speaks for itself; any other failure is reported as a write that did not happen. */
export function getSaveMessage(error: unknown): string {
  const cause = getErrorMessage(error);
  return isRefusal(error) ? cause : `Couldn’t save (${cause}). Try again.`;
}
