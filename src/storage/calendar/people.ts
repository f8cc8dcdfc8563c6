import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import { type Person, personSchema } from '@/lib/records/calendar';
import type { Household } from '@/rules/calendar/shownEvents';
import { foldText } from '@/rules/history/searchText';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';

import { getCalendars } from './calendars';

/** Names are unique, because a name in an event's notes is all that another phone has to go by. */
export async function savePerson(
  db: Db,
  fields: Omit<Person, 'id'>,
  id: string = generateId()
): Promise<void> {
  const person = personSchema.parse({ ...fields, id });
  const namesake = (await getPeople(db)).find(
    (other) => other.id !== id && foldText(other.name) === foldText(person.name)
  );
  if (namesake) throw new Refusal(`There is already a ${namesake.name}. Choose another name.`);
  await saveById(db, 'people', person);
}

export function getPeople(db: Db): Promise<Person[]> {
  return db.selectFrom('people').selectAll().orderBy(rowid).execute();
}

export async function getHousehold(db: Db): Promise<Household> {
  return { people: await getPeople(db), calendars: await getCalendars(db) };
}

/** Their events stay. The statements are spelled out so that screens hear of each table. */
export async function deletePerson(db: Db, id: string): Promise<void> {
  await db.updateTable('events').set({ personId: null }).where('personId', '=', id).execute();
  await db.deleteFrom('eventPeople').where('personId', '=', id).execute();
  await db.deleteFrom('people').where('id', '=', id).execute();
}
