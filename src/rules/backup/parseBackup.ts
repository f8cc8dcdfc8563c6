import { z } from 'zod';

import { MAX_HABITS, MAX_PROMPTS } from '@/lib/limits';
import type { Backup } from '@/lib/records/backup';
import { sessionSchema } from '@/lib/records/journal';
import { tableList } from '@/lib/records/tables';

import { BadFile } from './badFile';
import { openEnvelope } from './envelope';
import { createRowChecker, type Row } from './rowChecker';
import { addWriting, createWriting } from './writing';

/** Awaited between batches, so that a screen can draw its progress. */
export type OnProgress = (fraction: number) => Promise<void> | void;

type ParseOptions = { source: Backup['source']; today: string; onProgress?: OnProgress };

const FEW_ROWS = 100;

function checkCounts(tables: Backup['tables']): void {
  for (const [name, { singleRow }] of tableList) {
    if (singleRow && tables[name].count !== 1)
      throw new BadFile(`“${name}” must have exactly one row, and has ${tables[name].count}.`);
  }
  const habits = tables.habits.batches
    .flatMap((read) => read())
    .filter(({ archived }) => !archived);
  if (habits.length > MAX_HABITS)
    throw new BadFile(`The backup has ${habits.length} active habits, and the app allows five.`);
  const prompts = tables.prompts.batches.flatMap((read) => read()).filter(({ active }) => active);
  for (const session of sessionSchema.options) {
    const count = prompts.filter((prompt) => prompt.session === session).length;
    if (count < 1 || count > MAX_PROMPTS)
      throw new BadFile(
        `The backup has ${count} ${session} prompts, and the app needs 1 to ${MAX_PROMPTS}.`
      );
  }
}

// These two closures are made outside the loop, where they would keep every batch's rows alive.
function hold(rows: Row[]): () => Row[] {
  return () => rows;
}

function rereadLater(read: () => unknown[], toRecord: (row: unknown) => Row): () => Row[] {
  return () => read().map(toRecord);
}

/**
 * Checks everything in a file that an import relies on, and stops at the first fault. A safety
 * copy's rows are taken as they are, since the app held them before and has no other copy.
 */
export async function parseBackup(
  bytes: Uint8Array,
  { source, today, onProgress }: ParseOptions
): Promise<Backup> {
  const { exportedAt, tables: unchecked } = openEnvelope(bytes, today);
  const total = Object.values(unchecked).flat().length;
  const tables: Record<string, { count: number; batches: (() => Row[])[] }> = {};
  const ids = new Map<string, Set<unknown>>();
  const writing = createWriting();
  let checked = 0;
  for (const [name, rules] of tableList) {
    // Without a JIT, uncompiled checks cost about as much as storing the rows.
    const schema = z.compile(rules.schema);
    const checkRow = createRowChecker(name, { ...rules, schema }, ids);
    const toRecord = (row: unknown): Row => schema.safeParse(row).data ?? (row as Row);
    const table: (typeof tables)[string] = (tables[name] = { count: 0, batches: [] });
    for (const read of unchecked[name] ?? []) {
      const rows = read().map((row, index) =>
        source === 'file' ? checkRow(row, table.count + index) : toRecord(row)
      );
      table.count += rows.length;
      addWriting(writing, { [name]: rows });
      // Long rows are costly to hold and cheap to read again; short ones are the reverse.
      table.batches.push(rows.length > FEW_ROWS ? hold(rows) : rereadLater(read, toRecord));
      await onProgress?.(++checked / total);
    }
  }
  const backup = { source, exportedAt, tables: tables as Backup['tables'], writing };
  if (source === 'file') checkCounts(backup.tables);
  return backup;
}
