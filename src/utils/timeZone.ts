// Hermes keeps the zone that it started in, and React Native never resets it. Intl does ask the
// phone afresh, so once the zone has changed the clock is read through Intl and not through Date.
// A "wall time" is what the phone's clock shows, counted in milliseconds as if it were UTC.
export const DAY_MS = 86_400_000;

// No clock changes between two quarter hours.
const QUARTER_HOUR_MS = 900_000;

let zone = getPhoneZone();
let readOffset = readEngineOffset;

export function getPhoneZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function readEngineOffset(time: number): number {
  const at = new Date(time);
  const midnight = Date.UTC(at.getFullYear(), at.getMonth(), at.getDate());
  return new Date(midnight).setUTCHours(at.getHours(), at.getMinutes(), at.getSeconds()) - time;
}

/** Remembers its answers, because each one crosses into native code. */
function createIntlOffsetReader(): (time: number) => number {
  const offsets = new Map<number, number>();
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric'
  });

  function read(time: number): number {
    const text = formatter.format(time);
    const [month = 1, day, year = 0, hour = 0, minute, second] = text.split(/\D+/).map(Number);
    // iOS may put the user's 12- or 24-hour setting before any that is asked for.
    const hours = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
    const offset = Date.UTC(year, month - 1, day, hours, minute, second) - time;
    offsets.set(time, offset);
    return offset;
  }

  return (time) => offsets.get(time) ?? read(time);
}

/** Takes up the phone's present zone, and answers with its name. */
export function followPhoneZone(): string {
  const present = getPhoneZone();
  if (present !== zone) [zone, readOffset] = [present, createIntlOffsetReader()];
  return zone;
}

function getOffset(time: number): number {
  return readOffset(Math.floor(time / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

export function toWallTime(time: number): number {
  return time + getOffset(time);
}

/** A time that a clock change skips or repeats is counted from before the change, as Date does. */
export function fromWallTime(wall: number): number {
  const [before, after] = [wall - getOffset(wall - DAY_MS), wall - getOffset(wall + DAY_MS)];
  return before === after || toWallTime(before) === wall || toWallTime(after) !== wall
    ? before
    : after;
}
