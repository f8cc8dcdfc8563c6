import type { Comparison, Writing, WrittenTable } from '@/lib/records/backup';
import type { Records } from '@/lib/records/tables';

type WrittenRows = {
  journalEntries?: Pick<Records['journalEntries'], 'date' | 'session' | 'updatedAt'>[];
  freeWrites?: Pick<Records['freeWrites'], 'id' | 'durationSec'>[];
  reviews?: Pick<Records['reviews'], 'periodKey' | 'wentWell' | 'improve'>[];
};

export function createWriting(): Writing {
  return { journalEntries: new Map(), freeWrites: new Map(), reviews: new Map() };
}

export function addWriting(writing: Writing, rows: WrittenRows): void {
  for (const { date, session, updatedAt } of rows.journalEntries ?? [])
    writing.journalEntries.set(date + session, Date.parse(updatedAt));
  for (const { id, durationSec } of rows.freeWrites ?? []) writing.freeWrites.set(id, durationSec);
  for (const { periodKey, wentWell, improve } of rows.reviews ?? [])
    if (wentWell || improve) writing.reviews.set(periodKey, wentWell.length + improve.length);
}

/** Goes piece by piece, because a backup made later on another phone can still lack what is here. */
export function countNewerWriting(here: Writing, inBackup: Writing): Comparison['newerWriting'] {
  const count = (table: WrittenTable): number =>
    [...here[table]].filter(([key, extent]) => extent > (inBackup[table].get(key) ?? -1)).length;
  return {
    journalEntries: count('journalEntries'),
    freeWrites: count('freeWrites'),
    reviews: count('reviews')
  };
}
