import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest handler, so that whatever is given it needn't redraw. */
export function useStableHandler<Args extends unknown[]>(
  handler: (...args: Args) => void
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
