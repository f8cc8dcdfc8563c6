import { NoAnswer } from '@/lib/deviceErrors';

type Work<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

export type InTime = <Result>(call: Promise<Result>, kind?: 'read' | 'write') => Promise<Result>;

/** Runs work one piece at a time: Android's calls share a date formatter that is not thread-safe. */
export function createTurns(): <Args extends unknown[], Result>(
  work: Work<Args, Result>
) => Work<Args, Result> {
  let queue: Promise<unknown> = Promise.resolve();
  return (work) =>
    (...args) => {
      const result = queue.then(() => work(...args));
      queue = result.catch(() => undefined);
      return result;
    };
}

/** Gives up on a native call that takes too long, so that it does not hold up all later ones. */
export function createTimeLimit(timeoutMs: number | null): InTime {
  if (timeoutMs === null) return (call) => call;
  return (call, kind = 'read') =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new NoAnswer(kind === 'write' ? call : null)),
        timeoutMs
      );
      void call.then(resolve, reject).then(() => clearTimeout(timer));
    });
}
