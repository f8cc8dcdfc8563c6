import { z } from 'zod';

import { Refusal } from '@/lib/errors';
import { MAX_BACKUP_MB } from '@/lib/limits';
import { instant } from '@/lib/records/fields';
import { BACKUP_VERSION, tableList } from '@/lib/records/tables';

import { BadFile } from './badFile';
import { parseValues, splitJson } from './splitJson';
import { upgradeToVersion2, VERSION_1_TABLES } from './version2';
import type { UncheckedTables } from './version2/upgrade';

export const OPENING_BYTES = 64_000;

const BYTES_PER_MB = 1_000_000;
const NOT_A_BACKUP = 'The file is not a backup from this app.';
const NOT_UTF_8 = 'The file is not in UTF-8, so it has been changed or damaged.';
const TABLE_NAMES = tableList.map(([name]) => name);

const envelopeSchema = z.object({ schemaVersion: z.int().positive(), exportedAt: instant });
const knownKeys = new Set([
  ...Object.keys(envelopeSchema.shape),
  ...VERSION_1_TABLES,
  ...TABLE_NAMES
]);

/** Refuses what the size and first bytes of a file rule out, before the rest is read. */
export function checkOpening(opening: Uint8Array, size: number): void {
  if (size > MAX_BACKUP_MB * BYTES_PER_MB)
    throw new BadFile(
      `The file is ${Math.ceil(size / BYTES_PER_MB)} MB, and a backup holds up to ${MAX_BACKUP_MB} MB.`
    );
  const text = new TextDecoder().decode(opening).trim();
  if (!text) throw new BadFile('The file is empty.');
  // UTF-16 has a zero byte beside each ASCII character.
  if (text.slice(0, 5).includes('{\0')) throw new BadFile(NOT_UTF_8);
  if (!/^[{[]/.test(text)) throw new BadFile('The file is not JSON, so it is not a backup.');
  const lacksOurKeys = size > opening.length && !/"(schemaVersion|exportedAt|tables)"/.test(text);
  if (text.startsWith('[') || lacksOurKeys) throw new BadFile(NOT_A_BACKUP);
}

/** Runs a step of reading JSON, and words its failure for the user. */
function readJson<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if ((error as Error).name !== 'SyntaxError') throw new BadFile(NOT_UTF_8);
    throw new BadFile('The file is not valid JSON: it is cut short or damaged.');
  }
}

/** A file's date, and its tables in the current format. No row has been read yet. */
export function openEnvelope(
  bytes: Uint8Array,
  today: string
): { exportedAt: string; tables: UncheckedTables } {
  const { fields, tables: lists } = readJson(() => splitJson(bytes, knownKeys));
  const values = readJson(() =>
    Object.entries(fields).map(([key, stretch]) => [key, parseValues(stretch)[0]])
  );
  if (!lists) throw new BadFile(NOT_A_BACKUP);
  const { data, error } = envelopeSchema.safeParse(Object.fromEntries(values));
  if (error)
    throw new BadFile(`${NOT_A_BACKUP} It has no valid “${error.issues[0]?.path.join()}”.`);
  const { schemaVersion, exportedAt } = data;
  if (schemaVersion > BACKUP_VERSION)
    throw new Refusal(
      'The backup is from a newer version of this app. Update the app, then import it.'
    );

  const tables: UncheckedTables = {};
  for (const name of schemaVersion === 1 ? VERSION_1_TABLES : TABLE_NAMES) {
    const batches = lists[name];
    if (!batches) throw new BadFile(`The backup is missing its “${name}” table.`);
    tables[name] = batches.map((batch) => () => readJson(() => parseValues(batch)));
  }
  return {
    exportedAt,
    tables: schemaVersion === 1 ? upgradeToVersion2(tables, { exportedAt, today }) : tables
  };
}
