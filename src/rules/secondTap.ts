export type Press = { control: unknown; name: string; x: number; y: number; at: number };

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_POINTS = 20;

let last: Press | undefined;
let isStray = false;

/** Runs a press's handler, during which `isSecondTap` answers for it. */
export function dispatchPress(press: Press, handle: () => void): void {
  // A keyboard or a screen reader presses no spot.
  isStray =
    !!last &&
    press.x + press.y > 0 &&
    press.at - last.at <= DOUBLE_TAP_MS &&
    Math.hypot(press.x - last.x, press.y - last.y) <= SAME_SPOT_POINTS &&
    (press.control !== last.control || press.name !== last.name);
  last = press;
  try {
    handle();
  } finally {
    isStray = false;
  }
}

/**
 * Whether the tap being handled is the second half of a double tap, and landed on a control that
 * took the first one's place. Whatever writes asks this before its first `await`, and does nothing.
 */
export function isSecondTap(): boolean {
  return isStray;
}
