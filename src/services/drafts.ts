import debounce from 'lodash.debounce';

import { getErrorMessage, isRefusal } from '@/lib/errors';
import { Superseded } from '@/storage/database';

/** Text that was typed and is not stored yet. It outlives its screen until a save succeeds. */
type Draft = {
  value: unknown;
  save: () => Promise<unknown>;
  failure: string | null;
  saving?: Promise<void>;
};

const PAUSE_MS = 1000;
const LONGEST_WAIT_MS = 5000;

const drafts = new Map<string, Draft>();
const listeners = new Set<() => void>();
const saveSoon = debounce(() => void saveDrafts(), PAUSE_MS, { maxWait: LONGEST_WAIT_MS });

function notify(): void {
  listeners.forEach((listener) => listener());
}

async function attemptSave(key: string, draft: Draft): Promise<void> {
  let failure: string | null = null;
  try {
    await draft.save();
  } catch (error) {
    const cause = getErrorMessage(error);
    if (isRefusal(error)) failure = cause;
    else if (!(error instanceof Superseded))
      failure = `Couldn’t save (${cause}). Your words are still here.`;
  }
  draft.saving = undefined;
  const latest = drafts.get(key);
  if (latest === draft && !failure) drafts.delete(key);
  else if (latest) latest.failure = failure;
  notify();
}

export function putDraft(key: string, value: unknown, save: Draft['save']): void {
  drafts.set(key, { value, save, failure: getDraftFailure(key) });
  saveSoon();
  notify();
}

export function getDraft<Value>(key: string): Value | undefined {
  return drafts.get(key)?.value as Value | undefined;
}

/** Why this draft, or with no key any draft, could not be saved. */
export function getDraftFailure(key?: string): string | null {
  const candidates = key ? [drafts.get(key)] : [...drafts.values()];
  return candidates.find((draft) => draft?.failure)?.failure ?? null;
}

export function hasDrafts(): boolean {
  return drafts.size > 0;
}

export function subscribeToDrafts(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Never rejects: a draft that fails stays, with its reason. */
export async function saveDrafts(): Promise<void> {
  saveSoon.cancel();
  await Promise.all([...drafts].map(([key, draft]) => (draft.saving ??= attemptSave(key, draft))));
}

export function discardDrafts(): void {
  saveSoon.cancel();
  drafts.clear();
  notify();
}
