import type { SQLiteDatabase } from 'expo-sqlite';

export async function upgradeCalendar(_sqlite: SQLiteDatabase): Promise<void> {}
