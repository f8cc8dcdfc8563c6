import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { getDefaultPrompts } from '@/lib/defaultPrompts';
import { Refusal } from '@/lib/errors';
import { promptLimitMessage } from '@/lib/labels/journal';
import { MAX_PROMPTS } from '@/lib/limits';
import { type Prompt, promptSchema, type Session } from '@/lib/records/journal';
import { isSameWording } from '@/rules/journal/entryText';
import { saveOrder } from '@/storage/ordering';
import type { Db } from '@/storage/schema';

function refuseRepeat(others: Prompt[], text: string): void {
  if (others.some((other) => isSameWording(other.text, text)))
    throw new Refusal(
      'You already have this prompt. Word it differently, or keep the one you have.'
    );
}

function refuseUnlessItFits(others: Prompt[], text: string): void {
  if (others.length >= MAX_PROMPTS) throw new Refusal(promptLimitMessage);
  refuseRepeat(others, text);
}

export async function createPrompt(db: Db, session: Session, text: string): Promise<void> {
  const prompts = await getPrompts(db, session);
  refuseUnlessItFits(prompts, text);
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

export async function rewordPrompt(
  db: Db,
  { id, session }: Prompt,
  wording: string
): Promise<void> {
  const text = promptSchema.shape.text.parse(wording);
  const others = (await getPrompts(db, session)).filter((other) => other.id !== id);
  refuseRepeat(others, text);
  await db.updateTable('prompts').set({ text }).where('id', '=', id).execute();
}

export async function restoreDefaultPrompts(db: Db, session: Session): Promise<void> {
  await db.updateTable('prompts').set({ active: false }).where('session', '=', session).execute();
  await db.insertInto('prompts').orReplace().values(getDefaultPrompts(session)).execute();
}

async function bringBackPrompt(
  db: Db,
  { id, session, text }: Prompt,
  place: number
): Promise<void> {
  const others = (await getPrompts(db, session)).filter((other) => other.id !== id);
  refuseUnlessItFits(others, text);
  const ids = others.map((other) => other.id);
  await db.updateTable('prompts').set({ active: true }).where('id', '=', id).execute();
  await saveOrder(db, 'prompts', [...ids.slice(0, place), id, ...ids.slice(place)]);
}

/** Answers with the way to undo it. */
export async function deletePrompt(db: Db, prompt: Prompt): Promise<(db: Db) => Promise<void>> {
  const prompts = await getPrompts(db, prompt.session);
  if (prompts.length <= 1)
    throw new Refusal('An entry needs at least one prompt. Add another first.');
  await db.updateTable('prompts').set({ active: false }).where('id', '=', prompt.id).execute();
  const place = prompts.findIndex(({ id }) => id === prompt.id);
  return (later) => bringBackPrompt(later, prompt, place);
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
