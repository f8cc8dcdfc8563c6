import type { Comparison } from '@/lib/records/backup';
import { countOf } from '@/utils/words';

export type ExportOutcome = {
  /** Why an import would refuse the file. */
  fault: string | null;
  lacksDrafts: boolean;
  waitingChanges: number;
};

function describeWaiting(count: number): string {
  return `${countOf(count, 'calendar change is', 'calendar changes are')} still waiting to reach the phone’s calendar`;
}

export function listExportWarnings({
  fault,
  lacksDrafts,
  waitingChanges
}: ExportOutcome): string[] {
  return [
    fault &&
      `The file was made, but an import would refuse it. ${fault} Keep it, and keep your earlier backups too.`,
    lacksDrafts && 'The file lacks the writing that couldn’t be saved.',
    waitingChanges > 0 && `${describeWaiting(waitingChanges)}, and won’t be sent from this backup.`
  ].filter((warning) => typeof warning === 'string');
}

export function listImportWarnings({ newerWriting, waitingChanges }: Comparison): string[] {
  const { journalEntries, freeWrites, reviews } = newerWriting;
  const newer = [
    journalEntries && countOf(journalEntries, 'journal entry', 'journal entries'),
    freeWrites && countOf(freeWrites, 'free write'),
    reviews && countOf(reviews, 'review')
  ].filter(Boolean);
  return [
    newer.length > 0 &&
      `The app holds writing that is newer than this backup, or missing from it: ${newer.join(', ')}.`,
    waitingChanges > 0 &&
      `${describeWaiting(waitingChanges)}, and won’t be sent if you replace your data.`
  ].filter((warning) => typeof warning === 'string');
}
