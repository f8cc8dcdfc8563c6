export const MAX_HABITS = 5;
export const MAX_PROMPTS = 10;
export const MAX_INTERVAL = 52;
export const MAX_LEAD_DAYS = 60;
export const MAX_LONG_TEXT = 100_000;
export const MAX_BACKUP_MB = 200;
export const FREE_WRITE_SECONDS = 1200;
export const FIRST_DATE = '1600-01-01';
export const LAST_DATE = '2999-12-31';
/** Until then, the evening of the day before is not over. */
export const NIGHT_ENDS_AT = '04:00';
export const MAX_SCORE = 10;
/** iOS keeps 64 waiting notifications, and Android 500. */
export const REMINDER_CAPACITY = { ios: 60, android: 400 };
