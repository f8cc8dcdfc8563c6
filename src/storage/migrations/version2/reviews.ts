import type { SQLiteDatabase } from 'expo-sqlite';

const CHANGES = `
alter table settings add column journalRemindersOffered integer not null default 0;
alter table settings add column morningReminder integer not null default 0;
alter table settings add column morningTime text not null default '07:30';
alter table settings add column eveningReminder integer not null default 0;
alter table settings add column eveningTime text not null default '21:00';
`;

export async function upgradeReviews(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(CHANGES);
}
