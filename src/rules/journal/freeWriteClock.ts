import { FREE_WRITE_SECONDS } from '@/lib/limits';
import type { FreeWriteOutline } from '@/lib/records/journal';
import { joinParts } from '@/utils/words';

/**
 * `since` is a reading of `performance.now()`, which setting the phone's clock does not move. It is
 * null while the stopwatch is stopped.
 */
export type Stopwatch = { bankedMs: number; since: number | null };

export function getElapsedMs({ bankedMs, since }: Stopwatch, now: number): number {
  return Math.min(FREE_WRITE_SECONDS * 1000, bankedMs + Math.max(0, now - (since ?? now)));
}

export function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function describeFreeWrite({ durationSec, draft }: FreeWriteOutline): string {
  return joinParts('Free write', formatSeconds(durationSec), draft && 'paused');
}
