import type { Session } from '@/lib/records/journal';

/** A part that is left out hides nothing. An empty `label` lists every labelled day. */
export type HistoryFilter = { q?: string; label?: string; from?: string; to?: string };

export type JournalRoutes = {
  Entry: { date: string; session: Session };
  FreeWrite: { id?: string; resumes?: boolean } | undefined;
  PastDay: { date: string } & HistoryFilter;
  Prompts: undefined;
  Prompt: { session: Session; id?: string };
};
