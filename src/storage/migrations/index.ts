import type { SQLiteDatabase } from 'expo-sqlite';

import { createVersion1 } from './version1';
import { upgradeToVersion2 } from './version2';

/** Step N takes a database from version N to N + 1. A released step is never edited. */
export const migrations: ((sqlite: SQLiteDatabase) => Promise<void>)[] = [
  createVersion1,
  upgradeToVersion2
];
