import { z } from 'zod';

import { Refusal } from '@/lib/errors';
import { MAX_BACKUP_MB, MAX_HABITS, MAX_PROMPTS } from '@/lib/limits';
import { instant } from '@/lib/records/fields';
import { sessionSchema } from '@/lib/records/journal';
import { type Backup, BACKUP_VERSION, tableList } from '@/lib/records/tables';

import { createRowChecker, type Row } from './rowChecker';
import { splitJson } from './splitJson';
import { upgradeToVersion2, VERSION_1_TABLES } from './version2';
import type { UncheckedTables } from './version2/upgrade';

/** Awaited between batches, so that a screen can draw its progress. */
export type OnProgress = (fraction: number) => Promise<void> | void;

const BYTES_PER_MB = 1_000_000;
const FEW_ROWS = 100;
const OPENING_BYTES = 1000;

const envelopeSchema = z.object({ exportedAt: instant, tables: z.record(z.string(), z.unknown()) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });

export function checkBackupSize(bytes: number): void {
  if (bytes <= MAX_BACKUP_MB * BYTES_PER_MB) return;
  throw new Refusal(
    `The file is ${Math.ceil(bytes / BYTES_PER_MB)} MB, and a backup holds up to ${MAX_BACKUP_MB} MB.`
  );
}

/** Runs a step of reading JSON, and words its failure for the user. */
function readJson<Result>(bytes: Uint8Array, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    const opening = new TextDecoder().decode(bytes.subarray(0, OPENING_BYTES)).trim();
    if (!opening) throw new Refusal('The file is empty.');
    if (!opening.startsWith('{'))
      throw new Refusal('The file is not JSON in UTF-8, so it is not a backup.');
    if ((error as Error).name === 'SyntaxError')
      throw new Refusal('The file is not valid JSON: it is cut short or damaged.');
    throw new Refusal('The file is not in UTF-8. Save it as UTF-8, or use the original export.');
  }
}

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> & { version: number } {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version && version > BACKUP_VERSION) {
    throw new Refusal(
      'The backup is from a newer version of this app. Update the app, then import it.'
    );
  }
  const envelope = envelopeSchema.safeParse(json);
  if (version && envelope.success) return { ...envelope.data, version };
  const fault = version ? envelope.error?.issues[0]?.path[0] : 'schemaVersion';
  throw new Refusal(
    `The file is JSON, but not a backup from this app: it has no valid “${String(fault)}”.`
  );
}

function checkCaps({ habits, prompts }: Backup['tables']): void {
  const habitCount = habits.batches
    .flatMap((read) => read())
    .filter(({ archived }) => !archived).length;
  if (habitCount > MAX_HABITS)
    throw new Refusal(`The backup has ${habitCount} active habits, and the app allows five.`);
  const inUse = prompts.batches.flatMap((read) => read()).filter(({ active }) => active);
  for (const session of sessionSchema.options) {
    const count = inUse.filter((prompt) => prompt.session === session).length;
    if (count < 1 || count > MAX_PROMPTS)
      throw new Refusal(
        `The backup has ${count} ${session} prompts, and the app needs 1 to ${MAX_PROMPTS}.`
      );
  }
}

/** Checks everything that an import relies on. A refusal names its cause. */
export async function parseBackup(
  bytes: Uint8Array,
  today: string,
  onProgress?: OnProgress
): Promise<Backup> {
  const { outline, readBatch } = readJson(bytes, () => splitJson(bytes));
  const { version, exportedAt, tables: outlined } = parseEnvelope(outline);
  const names = version === 1 ? VERSION_1_TABLES : tableList.map(([name]) => name);
  const missing = names.find((name) => !Array.isArray(outlined[name]));
  if (missing) throw new Refusal(`The backup is missing its “${missing}” table.`);
  const inFile: UncheckedTables = Object.fromEntries(
    names.map((name) => [
      name,
      (outlined[name] as number[]).map((batch) => () => readJson(bytes, () => readBatch(batch)))
    ])
  );
  const unchecked = version === 1 ? upgradeToVersion2(inFile, { exportedAt, today }) : inFile;
  const total = Object.values(unchecked).flat().length;

  const tables: Record<string, { count: number; batches: (() => Row[])[] }> = {};
  const ids = new Map<string, Set<unknown>>();
  let checked = 0;
  for (const [name, rules] of tableList) {
    // Without a JIT, uncompiled checks cost about as much as storing the rows.
    const schema = z.compile(rules.schema);
    const checkRow = createRowChecker(name, { ...rules, schema }, ids);
    const table: (typeof tables)[string] = (tables[name] = { count: 0, batches: [] });
    for (const read of unchecked[name] ?? []) {
      const rows = read().map((row) => checkRow(row, table.count++));
      // Long rows are costly to hold and cheap to read again; short ones are the reverse.
      table.batches.push(rows.length > FEW_ROWS ? hold(rows) : rereadLater(schema, read));
      await onProgress?.(++checked / total);
    }
    if (rules.singleRow && table.count !== 1)
      throw new Refusal(`“${name}” must have exactly one row, and has ${table.count}.`);
  }
  checkCaps(tables as Backup['tables']);
  return { exportedAt, tables: tables as Backup['tables'] };
}

// Made out here, because a closure in the loop would keep its batch's rows alive either way.
function hold(rows: Row[]): () => Row[] {
  return () => rows;
}

function rereadLater(schema: z.ZodObject, read: () => unknown[]): () => Row[] {
  return () => read().map((row) => schema.parse(row));
}
