import { generateId } from '@/device/ids';
import { useSnapshot } from '@/hooks/useRead';
import type { FreeWrite } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import type { Drafts } from '@/services/drafts';
import { getFreeWrite } from '@/storage/journal/freeWrites';
import { getUnusedPrompt } from '@/storage/journal/prompts';
import type { Db } from '@/storage/schema';
import { getLocalDate } from '@/utils/dates';

export type FreeWriteOpening = { session: FreeWrite; isNew: boolean };

export const FREE_WRITE_DRAFT = 'freeWrite';

/** A session that is still waiting to be saved comes first, then one that was left unfinished. */
async function getOpening(db: Db, drafts: Drafts, id?: string): Promise<FreeWriteOpening> {
  const waiting = drafts.get<FreeWrite>(FREE_WRITE_DRAFT);
  const known = waiting && (!id || waiting.id === id) ? waiting : await getFreeWrite(db, id);
  if (known) return { session: known, isNew: false };
  const now = new Date();
  const session = {
    id: generateId(),
    date: getLocalDate(now),
    promptText: await getUnusedPrompt(db),
    body: '',
    startedAt: now.toISOString(),
    durationSec: 0,
    completed: false,
    draft: true
  };
  return { session, isNew: true };
}

export function useFreeWriteOpening(id?: string): FreeWriteOpening | undefined {
  const drafts = useDrafts();
  return useSnapshot((db) => getOpening(db, drafts, id));
}
