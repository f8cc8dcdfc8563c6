import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { generateId } from '@/device/ids';
import { onLeaving } from '@/device/lifecycle';
import { useAutosave } from '@/hooks/useAutosave';
import { useSnapshot } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { FREE_WRITE_SECONDS, MAX_LONG_TEXT } from '@/lib/limits';
import type { FreeWrite } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import { getElapsedMs, type Stopwatch } from '@/rules/journal/freeWriteClock';
import type { Drafts } from '@/services/drafts';
import { getFreeWrite, saveFreeWrite } from '@/storage/journal/freeWrites';
import { getUnusedPrompt, markPromptUsed } from '@/storage/journal/prompts';
import type { Db } from '@/storage/schema';
import { getLocalDate } from '@/utils/dates';

export type FreeWriteOpening = { session: FreeWrite; isNew: boolean };

type FreeWriteControls = {
  phase: 'running' | 'paused' | 'finished';
  stopwatch: Stopwatch;
  promptText: string;
  hasTyped: boolean;
  /** Text that is too long to save stays editable, so that it can be shortened. */
  isTooLong: boolean;
  onType: (body: string) => void;
  onNewPrompt: () => void;
  onPause: () => void;
  onResume: () => void;
  onFinish: () => void;
};

const FULL_MS = FREE_WRITE_SECONDS * 1000;
const NOTE_TIME_EVERY_MS = 4000;

export const FREE_WRITE_DRAFT = 'freeWrite';

/** A session that is still waiting to be saved comes first, then one that was left unfinished. */
async function getOpening(db: Db, drafts: Drafts, id?: string): Promise<FreeWriteOpening> {
  const waiting = drafts.get<FreeWrite>(FREE_WRITE_DRAFT);
  const known = waiting && (!id || waiting.id === id) ? waiting : await getFreeWrite(db, id);
  if (known) return { session: known, isNew: false };
  const now = new Date();
  const promptText = await getUnusedPrompt(db);
  const session = {
    id: generateId(),
    date: getLocalDate(now),
    promptText,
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

export function useFreeWrite(
  { session: opened, isNew }: FreeWriteOpening,
  resumes: boolean
): FreeWriteControls {
  const act = useAction();
  const drafts = useDrafts();
  const screen = useNavigation();
  const autosave = useAutosave<FreeWrite>(FREE_WRITE_DRAFT, saveFreeWrite);
  const [stopwatch, setStopwatch] = useState<Stopwatch>(() => ({
    bankedMs: opened.durationSec * 1000,
    since: opened.draft && (isNew || resumes) ? Date.now() : null
  }));
  const [isFinished, setIsFinished] = useState(!opened.draft);
  const [promptText, setPromptText] = useState(opened.promptText);
  const [hasTyped, setHasTyped] = useState(!!opened.body);
  const [isTooLong, setIsTooLong] = useState(opened.body.length > MAX_LONG_TEXT);
  // In a ref, so that a keystroke draws nothing, and one that races the bell is still saved whole.
  const session = useRef(opened);

  function note(changes: Partial<FreeWrite>): void {
    const timing = session.current.draft && {
      durationSec: Math.floor(getElapsedMs(stopwatch, Date.now()) / 1000)
    };
    session.current = { ...session.current, ...timing, ...changes };
    autosave(session.current);
  }

  function stop(isFinal: boolean): void {
    if (!session.current.draft) return;
    const bankedMs = getElapsedMs(stopwatch, Date.now());
    const completed = bankedMs >= FULL_MS;
    note({ completed, draft: !isFinal && !completed });
    void drafts.saveAll();
    setStopwatch({ bankedMs, since: null });
    setIsFinished(isFinal || completed);
  }

  const pause = useEffectEvent(() => stopwatch.since !== null && stop(false));
  const tick = useEffectEvent(() => {
    if (getElapsedMs(stopwatch, Date.now()) >= FULL_MS) stop(true);
    else if (session.current.body) note({});
  });

  useEffect(() => {
    if (stopwatch.since === null) return;
    let timer: ReturnType<typeof setTimeout>;
    function wait(): void {
      timer = setTimeout(
        () => {
          tick();
          wait();
        },
        Math.max(10, Math.min(NOTE_TIME_EVERY_MS, FULL_MS - getElapsedMs(stopwatch, Date.now())))
      );
    }
    wait();
    return () => clearTimeout(timer);
  }, [stopwatch]);

  useEffect(() => {
    const stops = [
      onLeaving(() => pause()),
      screen.addListener('blur', () => pause()),
      screen.addListener('beforeRemove', () => pause())
    ];
    return () => stops.forEach((stopListening) => stopListening());
  }, [screen]);

  useEffect(() => {
    if (isNew) void act((db) => markPromptUsed(db, promptText));
  }, [act, isNew, promptText]);

  return {
    phase: isFinished ? 'finished' : stopwatch.since === null ? 'paused' : 'running',
    stopwatch,
    promptText,
    hasTyped,
    isTooLong,
    onType(body) {
      setHasTyped(true);
      setIsTooLong(body.length > MAX_LONG_TEXT);
      note({ body });
    },
    onNewPrompt: () =>
      void act(async (db) => {
        const text = await getUnusedPrompt(db);
        if (session.current.body) return;
        session.current = { ...session.current, promptText: text };
        setPromptText(text);
        setStopwatch({ bankedMs: 0, since: Date.now() });
      }),
    onPause: () => stop(false),
    onResume: () => setStopwatch({ ...stopwatch, since: Date.now() }),
    onFinish: () => stop(true)
  };
}
