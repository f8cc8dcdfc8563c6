import { type ReactNode, useEffect, useState } from 'react';

import AppText from '@/components/text/AppText';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import { formatSeconds, getElapsedMs, type Stopwatch } from '@/rules/journal/freeWriteClock';

const LOOK_EVERY_MS = 250;

export default function Countdown({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const [now, setNow] = useState(0);

  useEffect(() => {
    if (stopwatch.since === null) return;
    const timer = setInterval(() => setNow(performance.now()), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [stopwatch]);

  return (
    <AppText
      variant="heading"
      tone="quiet"
      role="timer"
      maxScale={1.3}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatSeconds(FREE_WRITE_SECONDS - Math.floor(getElapsedMs(stopwatch, now) / 1000))}
    </AppText>
  );
}
