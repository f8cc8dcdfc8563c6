import debounce from 'lodash.debounce';

import { getSaveMessage, isRefusal } from '@/lib/errors';
import { Superseded } from '@/storage/database';
import { createSignal } from '@/utils/signal';

type Draft = {
  value: unknown;
  save: () => Promise<unknown>;
  failure: string | null;
  saving?: Promise<void>;
};

/** Text that was typed and is not stored yet. It outlives its screen until a save succeeds. */
export type Drafts = {
  put: (key: string, value: unknown, save: Draft['save']) => void;
  get: <Value>(key: string) => Value | undefined;
  /** Why this draft, or with no key any draft, could not be saved. */
  getFailure: (key?: string) => string | null;
  hasAny: () => boolean;
  subscribe: (listener: () => void) => () => void;
  /** Never rejects: a draft that fails stays, with its reason. */
  saveAll: () => Promise<void>;
  discard: (key: string) => void;
  discardAll: () => void;
};

const PAUSE_MS = 1000;
const LONGEST_WAIT_MS = 5000;

export function createDrafts(): Drafts {
  const drafts = new Map<string, Draft>();
  const changed = createSignal();
  const saveSoon = debounce(() => void saveAll(), PAUSE_MS, { maxWait: LONGEST_WAIT_MS });

  async function attemptSave(key: string, draft: Draft): Promise<void> {
    let failure: string | null = null;
    try {
      await draft.save();
    } catch (error) {
      if (isRefusal(error)) failure = getSaveMessage(error);
      else if (!(error instanceof Superseded))
        failure = `${getSaveMessage(error)} Your words are still here.`;
    }
    draft.saving = undefined;
    const latest = drafts.get(key);
    if (latest === draft && !failure) drafts.delete(key);
    else if (latest) latest.failure = failure;
    changed.emit();
  }

  function getFailure(key?: string): string | null {
    const candidates = key ? [drafts.get(key)] : [...drafts.values()];
    return candidates.find((draft) => draft?.failure)?.failure ?? null;
  }

  async function saveAll(): Promise<void> {
    saveSoon.cancel();
    await Promise.all(
      [...drafts].map(([key, draft]) => (draft.saving ??= attemptSave(key, draft)))
    );
  }

  return {
    put(key, value, save) {
      drafts.set(key, { value, save, failure: getFailure(key) });
      saveSoon();
      changed.emit();
    },
    get: <Value>(key: string) => drafts.get(key)?.value as Value | undefined,
    getFailure,
    hasAny: () => drafts.size > 0,
    subscribe: changed.subscribe,
    saveAll,
    discard(key) {
      drafts.delete(key);
      changed.emit();
    },
    discardAll() {
      saveSoon.cancel();
      drafts.clear();
      changed.emit();
    }
  };
}
