import type { SQLiteDatabase } from 'expo-sqlite';

export async function upgradeReviews(_sqlite: SQLiteDatabase): Promise<void> {}
