import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import { type Person, type PersonForm, personFormSchema } from '@/lib/records/calendar';
import type { Household } from '@/rules/calendar/shownEvents';
import { foldText } from '@/rules/history/searchText';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';

import { getCalendars } from './calendars';

/** Answers with the person who no longer owns their calendar, now that a second shares it. */
export async function savePerson(
  db: Db,
  values: PersonForm,
  id: string = generateId()
): Promise<Person | null> {
  const form = personFormSchema.parse(values);
  const people = await getPeople(db);
  const others = people.filter((other) => other.id !== id);
  // A name in an event's notes is all that another phone has to go by.
  const namesake = others.find(({ name }) => foldText(name) === foldText(form.name));
  if (namesake) throw new Refusal(`There is already a ${namesake.name}. Choose another name.`);

  const before = people.find((person) => person.id === id);
  const names = new Set(before && [...before.formerNames, before.name]);
  names.delete(form.name);
  const { deviceCalendarId } = form;
  const sharers = others.filter(
    (other) => deviceCalendarId && other.deviceCalendarId === deviceCalendarId
  );
  const ownsCalendar = form.ownsCalendar && !!deviceCalendarId && !sharers.length;
  await saveById(db, 'people', { id, ...form, ownsCalendar, formerNames: [...names] });

  const formerOwner = sharers.find((other) => other.ownsCalendar);
  if (formerOwner) await saveById(db, 'people', { ...formerOwner, ownsCalendar: false });
  return formerOwner ?? null;
}

export function getPeople(db: Db): Promise<Person[]> {
  return db.selectFrom('people').selectAll().orderBy(rowid).execute();
}

export async function getHousehold(db: Db): Promise<Household> {
  return { people: await getPeople(db), calendars: await getCalendars(db) };
}

/** Their events stay, and go to no one else: a choice that named only them becomes nobody. */
export async function deletePerson(db: Db, id: string): Promise<void> {
  const chosen = sql`json_each(coalesce(personIds, json_array(personId)))`;
  for (const table of ['events', 'eventPeople'] as const) {
    await db
      .updateTable(table)
      .set({
        personId: sql`(select value from ${chosen} where value != ${id})`,
        personIds: sql`(select json_group_array(value) from ${chosen} where value != ${id})`
      })
      .where(sql<boolean>`${id} in (select value from ${chosen})`)
      .execute();
  }
  await db.deleteFrom('people').where('id', '=', id).execute();
}
