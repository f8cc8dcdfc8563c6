import type { SQLiteDatabase } from 'expo-sqlite';

import { upgradeBackup } from './backup';
import { upgradeCalendar } from './calendar';
import { upgradeJournal } from './journal';
import { upgradePlanner } from './planner';
import { upgradeReviews } from './reviews';

export async function upgradeToVersion2(sqlite: SQLiteDatabase): Promise<void> {
  await upgradePlanner(sqlite);
  await upgradeJournal(sqlite);
  await upgradeCalendar(sqlite);
  await upgradeReviews(sqlite);
  await upgradeBackup(sqlite);
}
