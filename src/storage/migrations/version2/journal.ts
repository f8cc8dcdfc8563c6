import type { SQLiteDatabase } from 'expo-sqlite';

export async function upgradeJournal(_sqlite: SQLiteDatabase): Promise<void> {}
