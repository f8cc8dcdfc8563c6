import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { getDefaultPrompts } from '@/lib/defaultPrompts';
import { Refusal } from '@/lib/errors';
import { MAX_PROMPTS } from '@/lib/limits';
import { type Prompt, promptSchema, type Session } from '@/lib/records/journal';
import { shiftRow } from '@/storage/ordering';
import type { Db } from '@/storage/schema';

export async function createPrompt(db: Db, session: Session, text: string): Promise<void> {
  const prompts = await getPrompts(db, session);
  if (prompts.length >= MAX_PROMPTS) {
    throw new Refusal(`A session holds up to ${MAX_PROMPTS} prompts. Delete one first.`);
  }
  const order = (prompts.at(-1)?.order ?? -1) + 1;
  const prompt = promptSchema.parse({ id: generateId(), session, text, order, active: true });
  await db.insertInto('prompts').values(prompt).execute();
}

export function getPrompts(db: Db, ...sessions: Prompt['session'][]): Promise<Prompt[]> {
  return db
    .selectFrom('prompts')
    .selectAll()
    .where('session', 'in', sessions)
    .where('active', '=', true)
    .orderBy('order')
    .execute();
}

export async function getEntryPrompts(db: Db): Promise<Record<Session, Prompt[]>> {
  const prompts = await getPrompts(db, 'morning', 'evening');
  return {
    morning: prompts.filter(({ session }) => session === 'morning'),
    evening: prompts.filter(({ session }) => session === 'evening')
  };
}

export async function rewordPrompt(db: Db, id: string, wording: string): Promise<void> {
  const text = promptSchema.shape.text.parse(wording);
  await db.updateTable('prompts').set({ text }).where('id', '=', id).execute();
}

export async function shiftPrompt(db: Db, { id, session }: Prompt, by: -1 | 1): Promise<void> {
  await shiftRow(db, 'prompts', await getPrompts(db, session), id, by);
}

export async function restoreDefaultPrompts(db: Db, session: Session): Promise<void> {
  await db.updateTable('prompts').set({ active: false }).where('session', '=', session).execute();
  await db.insertInto('prompts').orReplace().values(getDefaultPrompts(session)).execute();
}

export async function deletePrompt(db: Db, { id, session }: Prompt): Promise<void> {
  if ((await getPrompts(db, session)).length <= 1) {
    throw new Refusal('A session needs at least one prompt. Add another first.');
  }
  await db.updateTable('prompts').set({ active: false }).where('id', '=', id).execute();
}

/** A random free-write prompt. None comes twice until all have been used. */
export async function getUnusedPrompt(db: Db): Promise<string> {
  const prompt = await db
    .selectFrom('prompts')
    .select('text')
    .where('session', '=', 'free')
    .where('active', '=', true)
    .orderBy('used')
    .orderBy(sql`random()`)
    .executeTakeFirst();
  return prompt?.text ?? 'Write whatever comes.';
}

/** Using the last one starts a new round, which that one sits out. */
export async function markPromptUsed(db: Db, text: string): Promise<void> {
  const free = db.updateTable('prompts').where('session', '=', 'free');
  const isLast = (await getPrompts(db, 'free')).every(
    (prompt) => prompt.used || prompt.text === text
  );
  if (isLast) await free.set({ used: false }).execute();
  await free.set({ used: true }).where('text', '=', text).execute();
}
