export type PlannedReminder = {
  /** Its parts are joined by colons. The first is the kind, and the next say what a tap opens. */
  id: string;
  fireAt: Date;
  /** Words are made only for those that are armed: formatting hundreds of dates would stall a phone. */
  describe: () => { title: string; body: string };
};

export type ReminderKind = 'anniversary' | 'review' | 'journal' | 'task' | 'event';

export function toReminderId(kind: ReminderKind, ...parts: (string | number)[]): string {
  return [kind, ...parts].join(':');
}

export function parseReminderId(id: string): { kind: ReminderKind; parts: string[] } {
  const [kind, ...parts] = id.split(':');
  return { kind: kind as ReminderKind, parts };
}

/**
 * The soonest that the phone can hold. Anniversaries and reviews can always claim half of its
 * places, so that a busy fortnight never crowds out a birthday.
 */
export function chooseReminders(
  planned: PlannedReminder[],
  now: Date,
  capacity: number
): PlannedReminder[] {
  const coming = planned
    .filter(({ fireAt }) => +fireAt > +now)
    .sort((a, b) => +a.fireAt - +b.fireAt);
  const chosen = new Set(
    coming.filter(({ id }) => /^(anniversary|review):/.test(id)).slice(0, capacity / 2)
  );
  for (const reminder of coming) if (chosen.size < capacity) chosen.add(reminder);
  return coming.filter((reminder) => chosen.has(reminder));
}
