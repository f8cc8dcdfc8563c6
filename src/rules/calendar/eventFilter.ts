import { anniversaryColor } from '@/lib/theme';

import type { Household } from './shownEvents';

/** A calendar has no colour, because colour means a person. */
export type Filter = { id: string; name: string; color: string | null };

type Owners = { people: { id: string }[]; calendars: { id: string }[] };

const ANNIVERSARIES: Filter = { id: 'anniversaries', name: 'Birthdays', color: anniversaryColor };

/** People, then calendars. One alone would filter nothing. */
export function listFilters({ people, calendars }: Household, hasAnniversaries: boolean): Filter[] {
  const filters = [
    ...people.map(({ id, name, color }) => ({ id, name, color })),
    ...calendars.flatMap(({ id, title, shown }) => (shown ? { id, name: title, color: null } : [])),
    ...(hasAnniversaries ? [ANNIVERSARIES] : [])
  ];
  return people.length || filters.length > 1 ? filters : [];
}

export function toggleId(chosen: string[], id: string): string[] {
  return chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id];
}

/** With nothing chosen, everything shows. So the first tap shows one alone, and later ones add to it. */
export function showsEvent(chosen: string[], { people, calendars }: Owners): boolean {
  const isChosen = ({ id }: { id: string }): boolean => chosen.includes(id);
  return !chosen.length || people.some(isChosen) || calendars.some(isChosen);
}

export function showsAnniversaries(chosen: string[]): boolean {
  return !chosen.length || chosen.includes(ANNIVERSARIES.id);
}
