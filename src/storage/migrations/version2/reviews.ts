import type { SQLiteDatabase } from 'expo-sqlite';

import { foldReview } from '@/rules/reviews/answers';

type Written = { id: string; wentWell: string; improve: string };

const CHANGES = `
alter table settings add column journalRemindersOffered integer not null default 0;
alter table settings add column morningReminder integer not null default 0;
alter table settings add column morningTime text not null default '07:30';
alter table settings add column eveningReminder integer not null default 0;
alter table settings add column eveningTime text not null default '21:00';

alter table reviews add column goalsAsLeft text;
alter table reviews add column date text not null default '';
alter table reviews add column folded text not null default '';
update reviews set date = case period
  when 'year' then periodKey || '-01-01'
  when 'month' then periodKey || '-01'
  else printf('%.4s-%02d-01', periodKey, substr(periodKey, 7) * 3 - 2) end;
create index reviewsByDate on reviews (date);

alter table goals add column closedOn text;
create index goalsByStatus on goals (status);
create index goalsByReview on goals (reviewId);
create index goalsByClosing on goals (closedOn);

drop index anniversariesByMonth;
`;

export async function upgradeReviews(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(CHANGES);
  const written = await sqlite.getAllAsync<Written>(
    `select id, wentWell, improve from reviews where wentWell || improve <> ''`
  );
  // Folded by the live rule, because it has to match the way that queries are folded.
  for (const review of written)
    await sqlite.runAsync(
      'update reviews set folded = ? where id = ?',
      foldReview(review),
      review.id
    );
}
