import type { SQLiteDatabase } from 'expo-sqlite';

export async function upgradeBackup(_sqlite: SQLiteDatabase): Promise<void> {}
