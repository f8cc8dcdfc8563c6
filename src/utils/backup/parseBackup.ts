import { z } from 'zod';

import { Refusal } from '@/lib/errors';
import { MAX_BACKUP_MB, MAX_HABITS, MAX_PROMPTS } from '@/lib/limits';
import { instant } from '@/lib/records/fields';
import { sessionSchema } from '@/lib/records/journal';
import { type Backup, BACKUP_VERSION, type BackupTables, tableList } from '@/lib/records/tables';

type Row = Record<string, unknown>;
type UncheckedTables = Record<string, unknown>;

/** Awaited between batches, so that a screen can draw its progress. */
export type OnProgress = (fraction: number) => Promise<void> | void;

const BYTES_PER_MB = 1_000_000;
const ROWS_PER_BATCH = 5000;

const envelopeSchema = z.object({ exportedAt: instant, tables: z.record(z.string(), z.unknown()) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });

export function checkBackupSize(bytes: number): void {
  if (bytes <= MAX_BACKUP_MB * BYTES_PER_MB) return;
  throw new Refusal(
    `The file is ${Math.ceil(bytes / BYTES_PER_MB)} MB, and a backup holds up to ${MAX_BACKUP_MB} MB.`
  );
}

export function decodeBackup(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'The file is not JSON in UTF-8. It may be cut short, or saved in another encoding.'
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!/\S/.test(text)) throw new Refusal('The file is empty.');
    throw new Refusal(
      /^\s*\{/.test(text)
        ? 'The file is not valid JSON: it is cut short or damaged.'
        : 'The file is not JSON, so it is not a backup.'
    );
  }
}

function parseEnvelope(json: unknown): { exportedAt: string; tables: UncheckedTables } {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version && version > BACKUP_VERSION) {
    throw new Refusal(
      'The backup is from a newer version of this app. Update the app, then import it.'
    );
  }
  const envelope = envelopeSchema.safeParse(json);
  if (version && envelope.success) return envelope.data;
  const fault = version ? envelope.error?.issues[0]?.path[0] : 'schemaVersion';
  throw new Refusal(
    `The file is JSON, but not a backup from this app: it has no valid “${String(fault)}”.`
  );
}

function refuseRow(table: string, index: number, field: string, fault: string): never {
  throw new Refusal(`In “${table}”, row ${index + 1}${field && `, field “${field}”`}: ${fault}`);
}

function checkTies(tables: Record<string, Row[]>): void {
  for (const [name, { unique, references = {}, singleRow }] of tableList) {
    const rows = tables[name] ?? [];
    if (singleRow && rows.length !== 1)
      throw new Refusal(`“${name}” must have exactly one row, and has ${rows.length}.`);
    for (const fields of unique) {
      const seen = new Set<string>();
      rows.forEach((row, index) => {
        const values = fields.map((field) => row[field]);
        if (values.includes(null)) return;
        const key = values.join('\n');
        if (seen.has(key))
          refuseRow(name, index, fields.join('” and “'), 'An earlier row has the same value.');
        seen.add(key);
      });
    }
    for (const [field, parent] of Object.entries(references)) {
      const ids = new Set([null, ...(tables[parent] ?? []).map(({ id }) => id)]);
      const index = rows.findIndex((row) => !ids.has(row[field]));
      if (index >= 0)
        refuseRow(name, index, field, `A broken reference: “${parent}” has no such row.`);
    }
  }
}

function checkCaps({ habits, prompts }: BackupTables): void {
  const habitCount = habits.filter(({ archived }) => !archived).length;
  if (habitCount > MAX_HABITS)
    throw new Refusal(`The backup has ${habitCount} active habits, and the app allows five.`);
  for (const session of sessionSchema.options) {
    const count = prompts.filter((prompt) => prompt.active && prompt.session === session).length;
    if (count < 1 || count > MAX_PROMPTS)
      throw new Refusal(
        `The backup has ${count} ${session} prompts, and the app needs 1 to ${MAX_PROMPTS}.`
      );
  }
}

async function checkRows(
  unchecked: UncheckedTables,
  onProgress?: OnProgress
): Promise<BackupTables> {
  const tables: Record<string, Row[]> = {};
  for (const [name] of tableList) {
    const rows = unchecked[name];
    if (!Array.isArray(rows)) throw new Refusal(`The backup is missing its “${name}” table.`);
    tables[name] = rows;
  }
  const total = Object.values(tables).reduce((sum, rows) => sum + rows.length, 0);
  let checked = 0;
  for (const [name, { schema }] of tableList) {
    const rows = tables[name] ?? [];
    for (let index = 0; index < rows.length; index++) {
      const { data, error } = schema.safeParse(rows[index]);
      if (error)
        refuseRow(
          name,
          index,
          error.issues[0]?.path.join('.') ?? '',
          error.issues[0]?.message ?? ''
        );
      // In place, so that a large backup is never held twice.
      rows[index] = data;
      if (++checked % ROWS_PER_BATCH === 0) await onProgress?.(checked / total);
    }
  }
  checkTies(tables);
  checkCaps(tables as BackupTables);
  return tables as BackupTables;
}

/** Checks everything that an import relies on. A refusal names its cause. */
export async function parseBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  const { exportedAt, tables } = parseEnvelope(parseJson(text));
  return { schemaVersion: BACKUP_VERSION, exportedAt, tables: await checkRows(tables, onProgress) };
}
