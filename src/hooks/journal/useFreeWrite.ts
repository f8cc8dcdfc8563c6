import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { onLeaving } from '@/device/lifecycle';
import { useAutosave } from '@/hooks/useAutosave';
import { useAction } from '@/hooks/useWrite';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import type { FreeWrite } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import { isBlank } from '@/rules/journal/entryText';
import { getElapsedMs, type Stopwatch } from '@/rules/journal/freeWriteClock';
import { getExcess } from '@/rules/journal/longText';
import { isSecondTap } from '@/rules/secondTap';
import { saveFreeWrite } from '@/storage/journal/freeWrites';
import { getUnusedPrompt, markPromptUsed } from '@/storage/journal/prompts';
import { getLocalDate } from '@/utils/dates';

import { useFreeWriteActions } from './useFreeWriteActions';
import { FREE_WRITE_DRAFT, type FreeWriteOpening } from './useFreeWriteOpening';

type BodyState = 'untouched' | 'blank' | 'written' | 'tooLong';

export type FreeWriteControls = {
  phase: 'running' | 'paused' | 'finished';
  stopwatch: Stopwatch;
  promptText: string;
  bodyState: BodyState;
  onType: (body: string) => void;
  onNewPrompt: () => void;
  onPause: () => void;
  onResume: () => void;
  onFinish: () => void;
  onDelete: () => void;
};

const FULL_MS = FREE_WRITE_SECONDS * 1000;
const NOTE_TIME_EVERY_MS = 4000;

function getBodyState(body: string): BodyState {
  if (getExcess(body)) return 'tooLong';
  return isBlank(body) ? 'blank' : 'written';
}

/** Calls back every few seconds while the stopwatch runs, and at the moment that time is up. */
function useTicks(stopwatch: Stopwatch, onTick: (isTimeUp: boolean) => void): void {
  const tick = useEffectEvent(onTick);
  useEffect(() => {
    if (stopwatch.since === null) return;
    const getMsLeft = (): number => FULL_MS - getElapsedMs(stopwatch, performance.now());
    let timer: ReturnType<typeof setTimeout>;
    function wait(): void {
      timer = setTimeout(
        () => {
          tick(getMsLeft() === 0);
          wait();
        },
        Math.max(10, Math.min(NOTE_TIME_EVERY_MS, getMsLeft()))
      );
    }
    wait();
    return () => clearTimeout(timer);
  }, [stopwatch]);
}

/** Calls back when the user leaves the screen or the app. */
function useOnLeaving(onLeave: () => void): void {
  const screen = useNavigation();
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    const stops = [
      onLeaving(() => leave()),
      screen.addListener('blur', () => leave()),
      screen.addListener('beforeRemove', () => leave())
    ];
    return () => stops.forEach((stopListening) => stopListening());
  }, [screen]);
}

export function useFreeWrite(
  { session: opened, isNew }: FreeWriteOpening,
  resumes: boolean
): FreeWriteControls {
  const act = useAction();
  const drafts = useDrafts();
  const screen = useNavigation();
  const { confirmFinish, remove } = useFreeWriteActions();
  const autosave = useAutosave<FreeWrite>(FREE_WRITE_DRAFT, saveFreeWrite);
  const [stopwatch, setStopwatch] = useState<Stopwatch>(() => ({
    bankedMs: opened.durationSec * 1000,
    since: opened.draft && (isNew || resumes) ? performance.now() : null
  }));
  const [isFinished, setIsFinished] = useState(!opened.draft);
  const [promptText, setPromptText] = useState(opened.promptText);
  const [bodyState, setBodyState] = useState(opened.body ? getBodyState(opened.body) : 'untouched');
  // In a ref, so that a keystroke draws nothing, and one that arrives at 0:00 is still saved.
  const session = useRef(opened);

  const isRunning = stopwatch.since !== null;

  function note(changes: Partial<FreeWrite>): void {
    const timing = session.current.draft && {
      durationSec: Math.floor(getElapsedMs(stopwatch, performance.now()) / 1000)
    };
    session.current = { ...session.current, ...timing, ...changes };
    autosave(session.current);
  }

  /** Stopping the clock at 0:00 also ends the session. */
  function pause(): void {
    if (!isRunning || !session.current.draft) return;
    const bankedMs = getElapsedMs(stopwatch, performance.now());
    const completed = bankedMs >= FULL_MS;
    note({ completed, draft: !completed });
    void drafts.saveAll();
    setStopwatch({ bankedMs, since: null });
    setIsFinished(completed);
  }

  function resume(): void {
    const since = performance.now();
    if (session.current.draft) setStopwatch(({ bankedMs }) => ({ bankedMs, since }));
  }

  /** The clock waits while the question is open. */
  async function finish(): Promise<void> {
    pause();
    const { durationSec } = session.current;
    if (!(await confirmFinish())) return isRunning ? resume() : undefined;
    note({ durationSec, draft: false });
    void drafts.saveAll();
    setIsFinished(true);
  }

  useTicks(stopwatch, (isTimeUp) => {
    if (isTimeUp) pause();
    else if (session.current.body) note({});
  });
  useOnLeaving(pause);

  // A session belongs to the day on which it was started or last resumed.
  const fileUnderToday = useEffectEvent(() => {
    const date = getLocalDate(new Date());
    if (date !== session.current.date) note({ date });
  });
  useEffect(() => {
    if (stopwatch.since !== null) fileUnderToday();
  }, [stopwatch]);

  const markUsed = useEffectEvent((text: string) => void act((db) => markPromptUsed(db, text)));
  useEffect(() => {
    if (isNew) markUsed(promptText);
  }, [isNew, promptText]);

  return {
    phase: isFinished ? 'finished' : isRunning ? 'running' : 'paused',
    stopwatch,
    promptText,
    bodyState,
    onType(body) {
      setBodyState(getBodyState(body));
      note({ body });
    },
    onNewPrompt: () =>
      void act(async (db) => {
        const text = await getUnusedPrompt(db);
        if (session.current.body) return;
        session.current = { ...session.current, promptText: text };
        setPromptText(text);
        setStopwatch({ bankedMs: 0, since: performance.now() });
      }),
    onPause: () => isSecondTap() || pause(),
    onResume: () => isSecondTap() || resume(),
    onFinish: () => isSecondTap() || void finish(),
    async onDelete() {
      if ((await remove(session.current)) && screen.isFocused()) screen.goBack();
    }
  };
}
