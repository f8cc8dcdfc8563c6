import type { SQLiteDatabase } from 'expo-sqlite';

export async function upgradePlanner(_sqlite: SQLiteDatabase): Promise<void> {}
