// A tap shows its result at once, a moment before it is on disk.
let count = 0;

export function trackWrite<Result>(write: Promise<Result>): Promise<Result> {
  count += 1;
  return write.finally(() => (count -= 1));
}

export function hasWritesUnderWay(): boolean {
  return count > 0;
}
