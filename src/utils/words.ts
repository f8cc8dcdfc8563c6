import { getDaysBetween } from './dates';

export function countOf(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

export function getRelativeLabel(date: string, today: string): string {
  const days = getDaysBetween(today, date);
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  if (days === -1) return 'Yesterday';
  return days > 0 ? `In ${days} days` : `${-days} days ago`;
}

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The short form for lists of what is coming. Past dates have none. */
export function getCountdown(date: string, today: string): string {
  return date < today ? '' : getRelativeLabel(date, today).replace('In ', '');
}
