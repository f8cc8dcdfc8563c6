import type { Session } from '@/lib/records/journal';

export type JournalRoutes = {
  Entry: { date: string; session: Session };
  FreeWrite: { id?: string; resumes?: boolean } | undefined;
  PastDay: { date: string };
  Prompts: undefined;
  Prompt: { session: Session; id?: string };
};
