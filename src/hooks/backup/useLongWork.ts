import { useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/errors';
import type { OnProgress } from '@/rules/backup/parseBackup';
import { isSecondTap } from '@/rules/secondTap';

export type Progress = { label: string; fraction: number };

type LongWork<Result> = {
  progress: Progress | null;
  result: Result | null;
  failure: string | null;
  setResult: (result: Result | null) => void;
  /** `ifFailed` opens the message that a failure is reported with. */
  run: (
    label: string,
    work: (onProgress: OnProgress) => Promise<Result | null>,
    ifFailed?: string
  ) => void;
};

const DRAW_EVERY_MS = 150;

/** Hands the thread back now and then, so that the screen can draw. */
function pace(draw: (fraction: number) => void): OnProgress {
  let drawnAt = performance.now();
  return async (fraction) => {
    if (performance.now() - drawnAt < DRAW_EVERY_MS) return;
    draw(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    drawnAt = performance.now();
  };
}

/** Runs one export or import at a time, and keeps how the last one ended. */
export function useLongWork<Result>(firstResult: Result | null): LongWork<Result> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [result, setResult] = useState(firstResult);
  const [failure, setFailure] = useState<string | null>(null);
  const isWorking = useRef(false);

  return {
    progress,
    result,
    failure,
    setResult,
    run(label, work, ifFailed = 'Nothing was changed.') {
      if (isWorking.current || isSecondTap()) return;
      isWorking.current = true;
      setProgress({ label, fraction: 0 });
      setResult(null);
      setFailure(null);
      void work(pace((fraction) => setProgress({ label, fraction })))
        .then(setResult, (error: unknown) => setFailure(`${ifFailed} ${getErrorMessage(error)}`))
        .finally(() => {
          isWorking.current = false;
          setProgress(null);
        });
    }
  };
}
